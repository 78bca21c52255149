import type { EventRow, NewEventRow } from '@/specs/NativeMeanderCalendar'
import type { EventDraft, EventRef } from '@/types/calendar'
import type { TimeRange } from '@/types/time'
import { toDateKey } from '@/utils/dateKey'
import { MISSING_TITLE } from '@/utils/text'
import { DAY_MS, overlapsRange } from '@/utils/timeRange'
import { createIsoFormatter } from './createIsoFormatter'
import { formatOccurrenceId } from './occurrenceId'
import { toUtcMidnight, type PlatformConventions } from './platformConventions'
import { isIdentifier, readText } from './rowFields'

/** Bounds are clamped to these times, which keeps their ISO 8601 year at four digits. */
const MIN_TIME = Date.UTC(1000, 0, 1)
const MAX_TIME = Date.UTC(9999, 0, 1)

const DATE_KEY_LENGTH = 'YYYY-MM-DD'.length

const isWellFormed = (row: EventRow): boolean =>
  isIdentifier(row?.eventId) &&
  isIdentifier(row.calendarId) &&
  Number.isFinite(row.startTime) &&
  Number.isFinite(row.endTime)

const isHidden = (row: EventRow, conventions: PlatformConventions): boolean =>
  row.status === conventions.cancelledStatus ||
  row.selfAttendeeStatus === conventions.declinedStatus

/** Returns the local dates that `range` touches, as UTC midnights. */
const getLocalDates = (range: TimeRange): TimeRange => ({
  start: toUtcMidnight(toDateKey(range.start)),
  end: toUtcMidnight(toDateKey(range.end - 1)) + DAY_MS,
})

/** An all-day event lasts at least one day, and no event ends before it starts. */
const getBounds = (row: EventRow, conventions: PlatformConventions): TimeRange => {
  const { start, end } = row.isAllDay
    ? conventions.readAllDayDates(row)
    : { start: row.startTime, end: row.endTime }
  const minEnd = row.isAllDay ? start + DAY_MS : start
  return { start: Math.max(start, MIN_TIME), end: Math.min(Math.max(end, minEnd), MAX_TIME) }
}

/**
 * Converts the rows that overlap `range`, and skips malformed, cancelled and declined ones.
 * All-day rows are compared by date, so no row needs a time zone lookup.
 */
export const toEventRefs = (
  rows: EventRow[],
  range: TimeRange,
  conventions: PlatformConventions,
): EventRef[] => {
  const localDates = getLocalDates(range)
  const formatInstant = createIsoFormatter()
  const formatDateKey = (time: number) => formatInstant(time).slice(0, DATE_KEY_LENGTH)
  const events: EventRef[] = []
  for (const row of rows) {
    if (!isWellFormed(row) || isHidden(row, conventions)) continue
    const bounds = getBounds(row, conventions)
    if (Number.isNaN(bounds.end)) continue
    if (!overlapsRange(bounds, row.isAllDay ? localDates : range)) continue
    const formatBound = row.isAllDay ? formatDateKey : formatInstant
    events.push({
      id: formatOccurrenceId(row),
      calendarId: row.calendarId,
      title: readText(row.title) ?? MISSING_TITLE,
      start: formatBound(bounds.start),
      end: formatBound(bounds.end),
      allDay: Boolean(row.isAllDay),
      location: readText(row.location),
    })
  }
  return events
}

export const toNewEventRow = (
  draft: EventDraft,
  deviceTimeZone: string,
  conventions: PlatformConventions,
): NewEventRow => {
  const { start: startTime, end: endTime } = draft.allDay
    ? conventions.writeAllDayTimes(draft.start, draft.end)
    : { start: Date.parse(draft.start), end: Date.parse(draft.end) }
  // The negated comparison also rejects NaN, which native code would store as 1970.
  if (!(startTime <= endTime)) {
    throw new RangeError('draft.start and draft.end must be valid and in ascending order')
  }
  return {
    calendarId: draft.calendarId,
    title: draft.title,
    location: draft.location,
    notes: draft.notes,
    startTime,
    endTime,
    isAllDay: draft.allDay,
    timeZone: draft.allDay ? 'UTC' : deviceTimeZone,
  }
}
