import { format } from 'date-fns/format'
import { isSameMonth } from 'date-fns/isSameMonth'
import type { RegionalSettings, Weekday } from '@/types/time'
import { MINUTE_MS } from './timeRange'

export type FormatOptions = Pick<RegionalSettings, 'uses24HourClock' | 'isMonthFirst'>

/** date-fns patterns: day first, then month first. */
const DATE_PATTERNS = {
  dayMonth: ['d MMMM', 'MMMM d'],
  shortDayMonth: ['d MMM', 'MMM d'],
  shortDayMonthYear: ['d MMM yyyy', 'MMM d, yyyy'],
  weekdayDayMonth: ['EEEE d MMMM', 'EEEE, MMMM d'],
  weekdayDayMonthYear: ['EEEE d MMMM yyyy', 'EEEE, MMMM d, yyyy'],
  shortWeekdayDayMonth: ['EEE d MMM', 'EEE, MMM d'],
}

export type DateStyle = keyof typeof DATE_PATTERNS

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
}

export const getWeekdayName = (time: number | Date): string =>
  WEEKDAY_NAMES[new Date(time).getDay() as Weekday]

/** Returns "Mon" to "Sun". */
export const getShortWeekdayName = (time: number | Date): string => getWeekdayName(time).slice(0, 3)

export const formatDate = (time: number | Date, style: DateStyle, options: FormatOptions): string =>
  format(time, DATE_PATTERNS[style][options.isMonthFirst ? 1 : 0])

/** Returns "8 – 14 Feb", "Feb 8 – 14" or "29 Mar – 4 Apr". `separator` applies within one month. */
export const formatDateRange = (
  first: number,
  last: number,
  options: FormatOptions,
  separator = ' – ',
): string => {
  const firstText = formatDate(first, 'shortDayMonth', options)
  const lastText = formatDate(last, 'shortDayMonth', options)
  if (!isSameMonth(first, last)) return `${firstText} – ${lastText}`
  return options.isMonthFirst
    ? `${firstText}${separator}${new Date(last).getDate()}`
    : `${new Date(first).getDate()}${separator}${lastText}`
}

const getMeridiem = (hour: number): string => (hour % 24 < 12 ? 'AM' : 'PM')

/** Returns "7 AM". `hour` 24 reads "12 AM". */
export const formatTwelveHour = (hour: number): string => `${hour % 12 || 12} ${getMeridiem(hour)}`

const padNumber = (value: number): string => String(value).padStart(2, '0')

/** Formats a wall-clock time. `hour` 24 reads "24:00" or "12:00 AM". */
export const formatClockTime = (hour: number, minute: number, options: FormatOptions): string =>
  options.uses24HourClock
    ? `${padNumber(hour)}:${padNumber(minute)}`
    : `${hour % 12 || 12}:${padNumber(minute)} ${getMeridiem(hour)}`

export const formatTime = (time: number | Date, options: FormatOptions): string => {
  const date = new Date(time)
  return formatClockTime(date.getHours(), date.getMinutes(), options)
}

/** Formats a duration with its two largest units: "45 min", "1 h 40 min", "2 d 3 h". */
export const formatDuration = (durationMs: number): string => {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS)
  const days = Math.floor(minuteCount / (24 * 60))
  const hours = Math.floor(minuteCount / 60) % 24
  const minutes = minuteCount % 60
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`
  return `${minutes} min`
}
