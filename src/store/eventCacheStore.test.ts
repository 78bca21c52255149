import { DAY_MS } from '@/utils/timeRange'
import { createEvent } from '../../test/builders'
import { createTestStores } from '../../test/createTestStores'
import { getRangeKey, MAX_CACHED_RANGE_COUNT } from './eventCacheStore'
import { MAX_EVENT_COUNT } from './eventLoader'

const TODAY = {
  start: Date.parse('2027-02-10T00:00+01:00'),
  end: Date.parse('2027-02-11T00:00+01:00'),
}

const setUpCache = async () => {
  const { services, stores } = await createTestStores({
    events: [createEvent('Old', '10:00', '11:00')],
  })
  return {
    calendar: services.calendar,
    refreshCalendars: stores.calendar.getState().refreshCalendars,
    loadRange: stores.eventCache.getState().loadRange,
    getEntries: () => stores.eventCache.getState().entries,
    getToday: () => stores.eventCache.getState().entries.get(getRangeKey(TODAY)),
  }
}

test('a current range is read once', async () => {
  const { calendar, loadRange } = await setUpCache()
  const listEvents = jest.spyOn(calendar, 'listEvents')
  await Promise.all([loadRange(TODAY), loadRange(TODAY)])
  await loadRange(TODAY)
  expect(listEvents).toHaveBeenCalledTimes(1)
})

test('a late reply does not replace a newer one', async () => {
  const { calendar, refreshCalendars, loadRange, getToday } = await setUpCache()
  calendar.delayMs = 5000
  loadRange(TODAY)
  Object.assign(calendar, { delayMs: 0, events: [createEvent('New', '10:00', '11:00')] })
  await refreshCalendars()
  await loadRange(TODAY)
  await jest.advanceTimersByTimeAsync(5000)
  expect(getToday().events).toMatchObject([{ title: 'New' }])
})

test('a reply that arrives after access was revoked is discarded', async () => {
  const { calendar, refreshCalendars, loadRange, getEntries } = await setUpCache()
  calendar.delayMs = 5000
  loadRange(TODAY)
  calendar.access = 'denied'
  await refreshCalendars()
  await jest.advanceTimersByTimeAsync(5000)
  expect(getEntries().size).toBe(0)
})

test('the number of cached ranges is bounded', async () => {
  const { loadRange, getEntries } = await setUpCache()
  for (let day = 0; day < 100; day++) {
    await loadRange({ start: day * DAY_MS, end: (day + 1) * DAY_MS })
  }
  expect(getEntries().size).toBe(MAX_CACHED_RANGE_COUNT)
})

test('a range in use outlasts ranges that were loaded after it', async () => {
  const { calendar, loadRange } = await setUpCache()
  const listEvents = jest.spyOn(calendar, 'listEvents')
  for (let day = 0; day < 100; day++) {
    await loadRange(TODAY)
    await loadRange({ start: day * DAY_MS, end: (day + 1) * DAY_MS })
  }
  expect(listEvents).toHaveBeenCalledTimes(101)
})

test('an oversized range holds no events', async () => {
  const { calendar, loadRange, getToday } = await setUpCache()
  calendar.events = Array(MAX_EVENT_COUNT + 1).fill(calendar.events[0])
  await loadRange(TODAY)
  expect(getToday()).toMatchObject({ status: 'tooMany', events: [] })
})
