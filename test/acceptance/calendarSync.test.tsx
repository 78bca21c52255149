import { screen } from '@testing-library/react-native'
import { CHANGE_DEBOUNCE_MS } from '@/store/startSystemSync'
import { MINUTE_MS } from '@/utils/timeRange'
import { createEvent } from '../builders'
import {
  advanceTime,
  getDotTitles,
  pressControl,
  renderApp,
  returnToForeground,
} from '../renderApp'
import { getDotFractions } from '../timelineQueries'

const call = createEvent('Call', '15:00', '15:30')
const dinner = createEvent('Dinner', '19:00', '20:00')

const changeCalendar = async (calendar, fields) => {
  Object.assign(calendar, fields).emitChange()
  await advanceTime(CHANGE_DEBOUNCE_MS)
  await advanceTime()
}

describe('calendar changes', () => {
  test('reload the events', async () => {
    const { calendar } = await renderApp({ events: [call] })
    await changeCalendar(calendar, { events: [call, dinner] })
    expect(getDotTitles()).toEqual(['Call', 'Dinner'])
  })

  test('in a burst cause one reload', async () => {
    const { calendar } = await renderApp()
    const listCalendars = jest.spyOn(calendar, 'listCalendars')
    for (let count = 0; count < 20; count++) calendar.emitChange()
    await advanceTime(CHANGE_DEBOUNCE_MS)
    expect(listCalendars).toHaveBeenCalledTimes(1)
  })
})

describe('a slow read', () => {
  test('keeps the last events', async () => {
    const { calendar } = await renderApp({ events: [call] })
    await changeCalendar(calendar, { events: [dinner], delayMs: 5000 })
    expect(getDotTitles()).toEqual(['Call'])
  })

  test('of a new period does not look free', async () => {
    const { calendar } = await renderApp()
    calendar.delayMs = 5000
    await pressControl('Year')
    expect(screen.getByTestId('now-and-next')).toHaveTextContent(/Loading…/)
  })

  test('does not delay paging, because adjacent periods are prefetched', async () => {
    const { calendar } = await renderApp({
      events: [createEvent('Market', '2027-02-11T10:00', '2027-02-11T11:00')],
    })
    calendar.delayMs = 5000
    await pressControl('Next day')
    expect(getDotTitles()).toEqual(['Market'])
  })
})

describe('a failed read', () => {
  test('keeps the last events and says so', async () => {
    const { calendar } = await renderApp({ events: [call] })
    await changeCalendar(calendar, { failsReads: true })
    expect(getDotTitles()).toEqual(['Call'])
    expect(screen.getByText('Couldn’t read your calendar')).toBeTruthy()
  })

  test('of the calendars is retried on the next minute', async () => {
    const { calendar } = await renderApp({ events: [call] })
    await changeCalendar(calendar, { failsReads: true })
    Object.assign(calendar, { failsReads: false, events: [dinner] })
    await advanceTime(MINUTE_MS)
    await advanceTime()
    expect(getDotTitles()).toEqual(['Dinner'])
  })

  test('of the events is retried on the next minute', async () => {
    const { calendar } = await renderApp({ events: [call] })
    calendar.failsReads = true
    await pressControl('Year')
    calendar.failsReads = false
    await advanceTime(MINUTE_MS)
    expect(getDotTitles()).toEqual(['Call'])
  })
})

test('more than 50,000 events in a period suggest fewer calendars', async () => {
  await renderApp({ events: Array(50_001).fill(call) })
  expect(screen.getByText('Show fewer calendars to see them.')).toBeTruthy()
})

test('the Timeline says when no selected calendar remains', async () => {
  await renderApp({ events: [call], settings: { selectedCalendarIds: ['deleted'] } })
  expect(getDotTitles()).toEqual([])
  expect(screen.getByText('Your chosen calendars are gone')).toBeTruthy()
})

describe('access', () => {
  test.each(['denied', 'restricted'])(
    'that becomes %s replaces the dots with the panel',
    async access => {
      const { calendar } = await renderApp({ events: [call] })
      calendar.access = access
      await returnToForeground()
      expect(getDotTitles()).toEqual([])
      expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy()
    },
  )

  test('that is revoked closes an open Event sheet', async () => {
    const { calendar } = await renderApp({ events: [call] })
    await pressControl(/^Call,/)
    calendar.access = 'denied'
    await returnToForeground()
    expect(screen.queryByText('Call')).toBeNull()
  })

  test('that is granted in the system settings takes effect on return', async () => {
    const { calendar, system } = await renderApp({ access: 'denied', events: [call] })
    system.openSettings.mockImplementation(async () => Object.assign(calendar, { access: 'full' }))
    await pressControl('Open Settings')
    await returnToForeground()
    expect(getDotTitles()).toEqual(['Call'])
  })

  test('that is granted at the prompt shows the dot without a restart', async () => {
    await renderApp({ access: 'undetermined', events: [call] })
    await pressControl('Allow access')
    expect(getDotFractions()).toEqual([expect.closeTo(0.5, 3)])
  })
})
