import { format } from 'date-fns/format'
import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import {
  formatDate,
  formatDateRange,
  type FormatOptions,
  formatTime,
  getShortWeekdayName,
} from '@/utils/dateFormat'
import { getNoon } from '@/utils/dateKey'
import { containsTime, DAY_MS } from '@/utils/timeRange'
import type { Scene } from './types'

export const OPEN_TO_DRAW = 'Open to draw'
export const OPEN_TO_REFRESH = 'Open to refresh'
export const OPEN_TO_ALLOW_ACCESS = 'Open to allow access'

/** Within this time a weekday name identifies a date. */
const WEEKDAY_RANGE_MS = 6 * DAY_MS

/** "Wed 10", "8–14 Feb", "February" or "2027". */
export const formatPeriodName = (period: Period, options: FormatOptions): string => {
  const date = getNoon(period.date)
  switch (period.mode) {
    case 'day':
      return `${getShortWeekdayName(date)} ${date.getDate()}`
    case 'week':
      return formatDateRange(period.start, period.end - 1, options, '–')
    case 'month':
      return format(date, 'MMMM')
    case 'year':
      return String(date.getFullYear())
  }
}

/** Applies when no event is left to show. Longer modes ignore the days that have passed. */
export const getEmptyNote = (period: Period, dayStart: number): string =>
  period.mode === 'day' || dayStart === period.start ? 'Nothing planned' : 'Nothing ahead'

export const formatSummary = ({ period, note, formatOptions }: Scene): string => {
  const periodName =
    period.mode === 'day'
      ? formatDate(getNoon(period.date), 'weekdayDayMonth', formatOptions)
      : formatPeriodName(period, formatOptions)
  return note === null ? periodName : `${periodName}. ${note}`
}

/** The shortest text that tells when `event` starts, for the Lock Screen's time column. */
export const formatTimeText = (event: TimelineEvent, scene: Scene): string => {
  const { day, period, formatOptions } = scene
  if (event.allDay && period.mode === 'day') return 'All day'
  if (event.start < day.start) return 'Now'
  if (containsTime(day, event.start)) {
    if (event.allDay) return 'Today'
    return formatTime(event.start, formatOptions).replace(' AM', 'a').replace(' PM', 'p')
  }
  return event.start - day.start < WEEKDAY_RANGE_MS
    ? getShortWeekdayName(event.start)
    : formatDate(event.start, 'shortDayMonth', formatOptions)
}

/** A time outside the day on which the snapshot is shown is preceded by its date. */
export const formatSpokenTime = (event: TimelineEvent, scene: Scene): string => {
  const { day, period, formatOptions } = scene
  const formatDay = (time: number) => formatDate(time, 'dayMonth', formatOptions)
  if (event.allDay) {
    if (period.mode === 'day' || containsTime(event, day.start)) return 'all day'
    return `${formatDay(event.start)}, all day`
  }
  const formatBound = (time: number, includesDate: boolean) =>
    `${includesDate ? `${formatDay(time)}, ` : ''}${formatTime(time, formatOptions)}`
  const start = formatBound(event.start, !containsTime(day, event.start))
  if (event.end === event.start) return start
  return `${start} to ${formatBound(event.end, event.end - event.start >= DAY_MS)}`
}
