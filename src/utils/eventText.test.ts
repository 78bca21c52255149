import { createTimelineEvent, FORMAT_OPTIONS } from '../../test/builders'
import { formatEventDetail, formatEventTime } from './eventText'

test.each([
  ['a timed event', '16:00', '17:00', '16:00 – 17:00', 'Wednesday 10 February · 1 h'],
  ['an event of zero duration', '16:00', '16:00', '16:00', 'Wednesday 10 February'],
  [
    'an event that ends at midnight',
    '22:15',
    '2027-02-11T00:00',
    '22:15 – 00:00',
    'Wednesday 10 February · 1 h 45 min',
  ],
  [
    'an overnight event',
    '19:00',
    '2027-02-11T07:00',
    'Wed 10 Feb, 19:00 – Thu 11 Feb, 07:00',
    '12 h',
  ],
  ['one whole day', '2027-02-10', '2027-02-11', 'All day', 'Wednesday 10 February'],
  [
    'whole days across daylight saving',
    '2027-03-27',
    '2027-03-30',
    'All day',
    'Sat 27 Mar – Mon 29 Mar · 3 days',
  ],
  [
    'whole days across New Year',
    '2027-12-31',
    '2028-01-02',
    'All day',
    '31 Dec 2027 – 1 Jan 2028 · 2 days',
  ],
])('formats %s', (_, start, end, expectedTime, expectedDetail) => {
  const event = createTimelineEvent('Event', start, end)
  expect([
    formatEventTime(event, FORMAT_OPTIONS),
    formatEventDetail(event, FORMAT_OPTIONS),
  ]).toEqual([expectedTime, expectedDetail])
})

test('follows a 12-hour clock', () => {
  const event = createTimelineEvent('Call', '00:05', '12:30')
  expect(formatEventTime(event, { ...FORMAT_OPTIONS, uses24HourClock: false })).toBe(
    '12:05 AM – 12:30 PM',
  )
})

test('follows a month-first date order', () => {
  const event = createTimelineEvent('Holiday', '2027-02-10', '2027-02-11')
  expect(formatEventDetail(event, { ...FORMAT_OPTIONS, isMonthFirst: true })).toBe(
    'Wednesday, February 10',
  )
})
