import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { Mode } from '@/types/mode'
import type { DayHours } from '@/types/settings'
import type { DateKey, TimeRange } from '@/types/time'
import { addDaysToDateKey, getNoon, parseDateKey, toDateKey } from '@/utils/dateKey'
import { getDateAt } from '@/utils/period'
import { HOUR_MS, MINUTE_MS } from '@/utils/timeRange'

/** `start` and `end` apply to a timed event; the dates apply while `allDay` is true. */
export interface Schedule extends TimeRange {
  allDay: boolean
  firstDate: DateKey
  /** Inclusive. */
  lastDate: DateKey
}

export type ScheduleBound = 'start' | 'end'

const countDays = (from: DateKey, to: DateKey): number =>
  differenceInCalendarDays(getNoon(to), getNoon(from))

/** An `end` at midnight does not touch the date that starts there. */
export const createSchedule = (start: number, end = start + HOUR_MS): Schedule => ({
  start,
  end,
  allDay: false,
  firstDate: toDateKey(start),
  lastDate: toDateKey(Math.max(start, end - 1)),
})

/** Returns the next full hour, moved to `selectedDate` unless that is the current date. */
export const getDefaultStart = (
  selectedDate: DateKey,
  mode: Mode,
  now: number,
  hours: DayHours,
): number => {
  const nextHour = now - new Date(now).getMinutes() * MINUTE_MS - (now % MINUTE_MS) + HOUR_MS
  if (selectedDate === getDateAt(mode, now, hours)) return nextHour
  const hour = new Date(nextHour).getHours()
  const start = parseDateKey(selectedDate, hour).getTime()
  // The early hours of a night shift fall on the date after `selectedDate`.
  const isOnSelectedDate = getDateAt(mode, start, hours) === selectedDate
  return isOnSelectedDate ? start : parseDateKey(selectedDate, hour + 24).getTime()
}

export const isEndBeforeStart = (schedule: Schedule): boolean =>
  schedule.allDay ? schedule.lastDate < schedule.firstDate : schedule.end < schedule.start

/** Returns the value that a picker shows for `bound`. */
export const getBound = (schedule: Schedule, bound: ScheduleBound): Date => {
  if (!schedule.allDay) return new Date(schedule[bound])
  return getNoon(bound === 'start' ? schedule.firstDate : schedule.lastDate)
}

/** Moving the start keeps the duration, unless the end is before it and awaits that correction. */
export const setBound = (schedule: Schedule, bound: ScheduleBound, value: Date): Schedule => {
  const keepsDuration = !isEndBeforeStart(schedule)
  if (schedule.allDay) {
    const date = toDateKey(value)
    if (bound === 'end') return { ...schedule, lastDate: date }
    const dayCount = keepsDuration ? countDays(schedule.firstDate, date) : 0
    return { ...schedule, firstDate: date, lastDate: addDaysToDateKey(schedule.lastDate, dayCount) }
  }
  const time = Math.floor(value.getTime() / MINUTE_MS) * MINUTE_MS
  if (bound === 'end') return createSchedule(schedule.start, time)
  return createSchedule(time, schedule.end + (keepsDuration ? time - schedule.start : 0))
}

/** Leaving all-day restores the previous clock times, on the dates that were chosen meanwhile. */
export const setAllDay = (schedule: Schedule, allDay: boolean): Schedule => {
  if (allDay) return { ...schedule, allDay }
  const timed = createSchedule(schedule.start, schedule.end)
  const start = addDays(timed.start, countDays(timed.firstDate, schedule.firstDate)).getTime()
  const end = addDays(timed.end, countDays(timed.lastDate, schedule.lastDate)).getTime()
  return end < start ? createSchedule(start) : createSchedule(start, end)
}
