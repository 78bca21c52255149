import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import type { TimelineEvent } from '@/types/calendar'
import type { Period, TimeRange } from '@/types/time'
import { formatDate, formatTime, type FormatOptions } from '@/utils/dateFormat'
import { containsTime, MINUTE_MS, overlapsRange } from '@/utils/timeRange'

const SLOT_DURATIONS_MS = { day: 5 * MINUTE_MS, week: 30 * MINUTE_MS }

/**
 * Divides `period` into the slots that the scrubber reads out: minutes in Day and Week, days in
 * Month and Year. Returns their ascending bounds, including `period.end`.
 */
export const getSlotBounds = ({ mode, start, end }: Period): number[] => {
  if (mode === 'month' || mode === 'year') {
    return eachDayOfInterval({ start, end }).map(day => day.getTime())
  }
  const slotCount = Math.ceil((end - start) / SLOT_DURATIONS_MS[mode])
  return Array.from(
    { length: slotCount + 1 },
    (_, index) => start + index * SLOT_DURATIONS_MS[mode],
  )
}

export const findSlotIndex = (bounds: readonly number[], fraction: number): number => {
  'worklet'
  const time = bounds[0] + fraction * (bounds[bounds.length - 1] - bounds[0])
  const nextIndex = bounds.findIndex(bound => bound > time)
  return nextIndex === -1 ? bounds.length - 2 : nextIndex - 1
}

export const formatSlot = (period: Period, slot: TimeRange, options: FormatOptions): string => {
  const time = formatTime(slot.start, options)
  if (period.mode === 'day') return time
  const date = formatDate(slot.start, 'shortWeekdayDayMonth', options)
  return period.mode === 'week' ? `${date}, ${time}` : date
}

export const getSlotEvents = (events: readonly TimelineEvent[], slot: TimeRange): TimelineEvent[] =>
  events.filter(event => overlapsRange(event, slot))

/** True when a move from slot `from` to slot `to` reaches or passes the start of an event. */
export const passesEventStart = (
  events: readonly TimelineEvent[],
  from: TimeRange,
  to: TimeRange,
): boolean => {
  const entered =
    to.start > from.start ? { start: from.end, end: to.end } : { start: to.start, end: from.start }
  return events.some(event => containsTime(entered, event.start))
}
