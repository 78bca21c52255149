import { getPeriod } from '@/utils/period'
import { HOUR_MS } from '@/utils/timeRange'
import { createTimelineEvent, DEFAULT_PERIOD_SETTINGS } from '../../../../test/builders'
import { findSlotIndex, getSlotBounds, passesEventStart } from './slots'

const createSlot = (start, end) => createTimelineEvent('Slot', start, end)
const events = [createTimelineEvent('Call', '10:00', '11:00')]

test('the slots of a month are its local days, also across daylight saving', () => {
  const bounds = getSlotBounds(getPeriod('month', '2027-03-01', DEFAULT_PERIOD_SETTINGS))
  expect([bounds.length - 1, bounds[28] - bounds[27]]).toEqual([31, 23 * HOUR_MS])
})

test.each([
  [0, 0],
  [0.5, 2],
  [1, 3],
])('fraction %d is in slot %d of four', (fraction, expected) => {
  expect(findSlotIndex([0, 10, 20, 30, 40], fraction)).toBe(expected)
})

test.each([
  ['forward onto its start', ['09:55', '10:00'], ['10:00', '10:05'], true],
  ['forward over all of it', ['09:00', '09:05'], ['12:00', '12:05'], true],
  ['backward onto its start', ['10:05', '10:10'], ['10:00', '10:05'], true],
  ['within it', ['10:00', '10:05'], ['10:05', '10:10'], false],
])('a move %s passes an event: %j to %j is %s', (_, from, to, expected) => {
  expect(passesEventStart(events, createSlot(...from), createSlot(...to))).toBe(expected)
})
