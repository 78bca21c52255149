import { format } from 'date-fns/format'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameYear } from 'date-fns/isSameYear'
import type { RangeEvents } from '@/store/useRangeEvents'
import type { Period } from '@/types/time'
import { formatDate, formatDateRange, type FormatOptions } from '@/utils/dateFormat'
import { formatCount } from '@/utils/text'

export interface PeriodTitle {
  title: string
  subtitle: string
}

const getDayTitle = ({ start, end }: Period, now: number, options: FormatOptions): PeriodTitle => {
  const title = format(start, 'EEEE')
  const isCurrentYear = isSameYear(start, now)
  if (isSameDay(start, end - 1)) {
    return {
      title,
      subtitle: formatDate(start, isCurrentYear ? 'dayMonth' : 'shortDayMonthYear', options),
    }
  }
  const dates = formatDateRange(start, end - 1, options)
  return { title, subtitle: isCurrentYear ? dates : `${dates} ${format(end - 1, 'yyyy')}` }
}

const STATUS_TEXTS = {
  loading: 'Loading…',
  failed: 'Couldn’t load',
  noAccess: 'No access',
  noCalendars: 'No calendars',
  tooMany: 'Too many events',
}

/** Returns the event count, or why there is none. Only a completed read says "Nothing planned". */
export const formatEventCount = ({ status, events }: RangeEvents): string => {
  if (events.length > 0) return formatCount(events.length, 'event')
  return status === 'ready' ? 'Nothing planned' : STATUS_TEXTS[status]
}

export const getPeriodTitle = (
  period: Period,
  rangeEvents: RangeEvents,
  now: number,
  options: FormatOptions,
): PeriodTitle => {
  const { start } = period
  const last = period.end - 1
  const year = format(start, 'yyyy')
  switch (period.mode) {
    case 'day':
      return getDayTitle(period, now, options)
    case 'week':
      return {
        title: formatDateRange(start, last, options),
        subtitle: isSameYear(start, last) ? year : `${year} – ${format(last, 'yyyy')}`,
      }
    case 'month':
      return { title: format(start, 'MMMM'), subtitle: year }
    case 'year':
      return {
        title: year,
        subtitle: rangeEvents.events.length > 0 ? formatEventCount(rangeEvents) : 'Choose a date',
      }
  }
}

/** Returns the spoken summary: "Wednesday, 10 February. 7 events". */
export const describePeriod = (
  period: Period,
  rangeEvents: RangeEvents,
  now: number,
  options: FormatOptions,
): string => {
  const { title, subtitle } = getPeriodTitle(period, rangeEvents, now, options)
  const name = period.mode === 'year' ? title : `${title}, ${subtitle}`
  return `${name}. ${formatEventCount(rangeEvents)}`
}
