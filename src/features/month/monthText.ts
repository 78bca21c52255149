import type { RangeStatus } from '@/store/useRangeEvents'
import { formatDate, type FormatOptions } from '@/utils/dateFormat'
import { formatCount } from '@/utils/text'
import type { DayMarker } from './dayMarkers'

const STATUS_MESSAGES: Record<Exclude<RangeStatus, 'ready'>, string> = {
  loading: 'Loading events…',
  failed: 'Couldn’t load events',
  tooMany: 'Too many events to show',
  noAccess: 'Calendar access is off',
  noCalendars: 'No calendars to show',
}

export const formatMonthSummary = (status: RangeStatus, eventCount: number): string => {
  if (status !== 'ready') return STATUS_MESSAGES[status]
  return eventCount > 0 ? formatCount(eventCount, 'event') : 'Nothing planned'
}

const formatEventCount = (eventCount: number, status: RangeStatus): string => {
  if (eventCount > 0) return formatCount(eventCount, 'event')
  return status === 'ready' ? 'no events' : 'events not loaded'
}

/** Returns what a screen reader says for a day, such as "Thursday 11 February 2027, 3 events". */
export const formatDayLabel = (
  marker: DayMarker,
  status: RangeStatus,
  options: FormatOptions,
): string => {
  const dateText = formatDate(marker.start, 'weekdayDayMonthYear', options)
  return `${dateText}, ${formatEventCount(marker.eventCount, status)}`
}
