import { toDateKey } from '@/utils/dateKey'
import { getPeriod } from '@/utils/period'
import { MINUTE_MS } from '@/utils/timeRange'
import {
  createTimelineEvent,
  DEFAULT_NOW,
  DEFAULT_PERIOD_SETTINGS,
} from '../../../../test/builders'
import { countPastItems, listByDate, listWithGaps } from './agendaItems'

const describeItem = item => {
  if (item.kind === 'gap') return (item.range.end - item.range.start) / MINUTE_MS
  return item.kind === 'date' ? toDateKey(item.time) : item.event.title
}

const listDay = (...events) =>
  listWithGaps(events.map(event => createTimelineEvent(...event))).map(describeItem)

test('a day lists the free minutes between events', () => {
  expect(listDay(['A', '09:00', '10:00'], ['B', '11:30', '12:00'])).toEqual(['A', 90, 'B'])
})

test('time that a longer event covers is not free', () => {
  expect(
    listDay(['Block', '09:00', '13:00'], ['A', '09:00', '10:00'], ['B', '12:00', '12:30']),
  ).toEqual(['Block', 'A', 'B'])
})

test('a break under 15 minutes is not listed', () => {
  expect(listDay(['A', '09:00', '09:50'], ['B', '10:00', '11:00'])).toEqual(['A', 'B'])
})

describe('a week', () => {
  const items = listByDate(
    [
      createTimelineEvent('Trip', '2027-02-05', '2027-02-10'),
      createTimelineEvent('A', '2027-02-11T09:00', '2027-02-11T10:00'),
      createTimelineEvent('B', '2027-02-11T23:30', '2027-02-12T01:00'),
    ],
    getPeriod('week', '2027-02-10', DEFAULT_PERIOD_SETTINGS),
  )

  test('groups events under their first date within the period', () => {
    expect(items.map(describeItem)).toEqual(['2027-02-08', 'Trip', '2027-02-11', 'A', 'B'])
  })

  test('counts the items of past dates', () => {
    expect(countPastItems(items, Date.parse(DEFAULT_NOW))).toBe(2)
  })
})
