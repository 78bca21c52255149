import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { addYears } from 'date-fns/addYears'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'
import { startOfYear } from 'date-fns/startOfYear'
import type { Mode } from '@/types/mode'
import type { DayHours, PeriodSettings } from '@/types/settings'
import type { DateKey, Period, Weekday } from '@/types/time'
import { addDaysToDateKey, getNoon, parseDateKey, toDateKey } from './dateKey'
import { HOUR_MS } from './timeRange'

const ADD_PERIODS = { day: addDays, week: addWeeks, month: addMonths, year: addYears }

const getTime = (date: DateKey, hour = 0): number => parseDateKey(date, hour).getTime()

/** Moves `date` by `periodCount` days, weeks, months or years. */
export const shiftDate = (mode: Mode, date: DateKey, periodCount: number): DateKey =>
  toDateKey(ADD_PERIODS[mode](getNoon(date), periodCount))

const getFirstDate = (mode: Exclude<Mode, 'day'>, date: DateKey, weekStart: Weekday): DateKey => {
  const noon = getNoon(date)
  if (mode === 'week') return toDateKey(startOfWeek(noon, { weekStartsOn: weekStart }))
  return toDateKey(mode === 'month' ? startOfMonth(noon) : startOfYear(noon))
}

/** The hour at which one day hands over to the next: midnight, or the end of a night shift. */
const getRolloverHour = (hours: DayHours): number => (hours.endsNextDay ? hours.dayEndHour : 0)

const getDayPeriod = (date: DateKey, hours: DayHours): Period => {
  const rolloverHour = getRolloverHour(hours)
  const start = getTime(date, hours.dayStartHour)
  const end = getTime(date, hours.dayEndHour + (hours.endsNextDay ? 24 : 0))
  return {
    mode: 'day',
    date,
    start,
    // A one-hour window is empty on the date whose daylight-saving gap covers it.
    end: end > start ? end : start + HOUR_MS,
    extent: { start: getTime(date, rolloverHour), end: getTime(date, rolloverHour + 24) },
  }
}

/** Returns the period of `mode` that includes `date`. */
export const getPeriod = (mode: Mode, date: DateKey, settings: PeriodSettings): Period => {
  if (mode === 'day') return getDayPeriod(date, settings)
  const firstDate = getFirstDate(mode, date, settings.weekStart)
  const extent = { start: getTime(firstDate), end: getTime(shiftDate(mode, firstDate, 1)) }
  return { mode, date: firstDate, ...extent, extent }
}

/**
 * Returns the date whose period of `mode` contains `time`. In Day mode, the early hours of a night
 * shift belong to the previous date.
 */
export const getDateAt = (mode: Mode, time: number, hours: DayHours): DateKey => {
  const date = toDateKey(time)
  const isBeforeRollover = mode === 'day' && time < getTime(date, getRolloverHour(hours))
  return isBeforeRollover ? addDaysToDateKey(date, -1) : date
}

/** Returns the period of `mode` whose extent contains `time`. */
export const getPeriodAt = (mode: Mode, time: number, settings: PeriodSettings): Period =>
  getPeriod(mode, getDateAt(mode, time, settings), settings)

export const getAdjacentPeriod = (
  period: Period,
  offset: number,
  settings: PeriodSettings,
): Period => getPeriod(period.mode, shiftDate(period.mode, period.date, offset), settings)
