import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameYear } from 'date-fns/isSameYear'
import type { TimelineEvent } from '@/types/calendar'
import { formatDate, formatDuration, formatTime, type FormatOptions } from './dateFormat'
import { formatCount } from './text'

/** The last instant of `event`, so that an exclusive end at midnight stays on the previous date. */
const getLastInstant = (event: TimelineEvent): number => Math.max(event.start, event.end - 1)

export const isMultiDay = (event: TimelineEvent): boolean =>
  !isSameDay(event.start, getLastInstant(event))

const formatDateSpan = (
  event: TimelineEvent,
  formatBound: (time: number, dateText: string) => string,
  options: FormatOptions,
): string => {
  const end = event.allDay ? getLastInstant(event) : event.end
  const style = isSameYear(event.start, end) ? 'shortWeekdayDayMonth' : 'shortDayMonthYear'
  return [event.start, end]
    .map(time => formatBound(time, formatDate(time, style, options)))
    .join(' – ')
}

/** Returns "16:00 – 17:00" or "All day", with both dates for a timed event that passes midnight. */
export const formatEventTime = (event: TimelineEvent, options: FormatOptions): string => {
  if (event.allDay) return 'All day'
  if (event.end === event.start) return formatTime(event.start, options)
  if (!isMultiDay(event)) {
    return `${formatTime(event.start, options)} – ${formatTime(event.end, options)}`
  }
  return formatDateSpan(event, (time, date) => `${date}, ${formatTime(time, options)}`, options)
}

/** Returns the dates and the duration that `formatEventTime` leaves out. */
export const formatEventDetail = (event: TimelineEvent, options: FormatOptions): string => {
  const duration = formatDuration(event.end - event.start)
  if (!isMultiDay(event)) {
    const date = formatDate(event.start, 'weekdayDayMonth', options)
    return event.allDay || event.end === event.start ? date : `${date} · ${duration}`
  }
  if (!event.allDay) return duration
  const dayCount = differenceInCalendarDays(event.end, event.start)
  return `${formatDateSpan(event, (_, date) => date, options)} · ${formatCount(dayCount, 'day')}`
}

/** Returns the screen-reader label of `event`, which starts with its title. */
export const describeEvent = (event: TimelineEvent, options: FormatOptions): string =>
  [event.title, formatEventTime(event, options), formatEventDetail(event, options)].join(', ')
