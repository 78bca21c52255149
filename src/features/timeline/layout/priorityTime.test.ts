import { HOUR_MS } from '@/utils/timeRange'
import { createWorkloadEvent, getWorkloadPeriod } from '../../../../test/workloads/events'
import { getPriorityTime } from './priorityTime'

const PERIOD = getWorkloadPeriod('day')
const getTime = (hour: number) => PERIOD.extent.start + hour * HOUR_MS
const EVENTS = [
  createWorkloadEvent({ id: 'workshop', start: getTime(9), end: getTime(13) }),
  createWorkloadEvent({ id: 'call', start: getTime(10), end: getTime(11) }),
]

describe('getPriorityTime', () => {
  it.each([
    [8, 7],
    [9, 9],
    [10.9, 10],
    [11, 11],
    [12.9, 11],
    [22, 13],
  ])('at hour %d returns the boundary at hour %d', (hour, expectedHour) => {
    expect(getPriorityTime(EVENTS, PERIOD, getTime(hour))).toBe(getTime(expectedHour))
  })

  it.each([-100, 6])('is constant before the period, at hour %d', hour => {
    expect(getPriorityTime(EVENTS, PERIOD, getTime(hour))).toBe(PERIOD.start - 1)
  })

  it.each([23, 100])('is constant after the period, at hour %d', hour => {
    expect(getPriorityTime(EVENTS, PERIOD, getTime(hour))).toBe(PERIOD.end)
  })
})
