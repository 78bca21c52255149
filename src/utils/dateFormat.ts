import { format } from 'date-fns/format'
import type { RegionalSettings, Weekday } from '@/types/time'
import { MINUTE_MS } from './timeRange'

export type FormatOptions = Pick<RegionalSettings, 'uses24HourClock' | 'isMonthFirst'>

/** date-fns patterns: day first, then month first. */
const DATE_PATTERNS = {
  dayMonth: ['d MMMM', 'MMMM d'],
  dayMonthYear: ['d MMMM yyyy', 'MMMM d, yyyy'],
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

export const formatDate = (time: number | Date, style: DateStyle, options: FormatOptions): string =>
  format(time, DATE_PATTERNS[style][options.isMonthFirst ? 1 : 0])

const padNumber = (value: number): string => String(value).padStart(2, '0')

/** Formats a wall-clock time. `hour` 24 reads "24:00" or "12:00 AM". */
export const formatClockTime = (hour: number, minute: number, options: FormatOptions): string =>
  options.uses24HourClock
    ? `${padNumber(hour)}:${padNumber(minute)}`
    : `${hour % 12 || 12}:${padNumber(minute)} ${hour % 24 < 12 ? 'AM' : 'PM'}`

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
