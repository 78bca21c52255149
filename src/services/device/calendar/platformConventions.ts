import type { EventRow } from '@/specs/NativeMeanderCalendar'
import type { DateKey, TimeRange } from '@/types/time'
import { parseDateKey } from '@/utils/dateKey'
import { DAY_MS, MINUTE_MS } from '@/utils/timeRange'

/** How one platform's calendar store encodes statuses and all-day events. */
export interface PlatformConventions {
  cancelledStatus: number
  declinedStatus: number
  /** Returns the first date and the exclusive end as UTC midnights; NaN for a malformed date. */
  readAllDayDates(row: EventRow): TimeRange
  /** `end` is exclusive. */
  writeAllDayTimes(start: DateKey, end: DateKey): TimeRange
}

const SECOND_MS = 1000
const QUARTER_HOUR_MS = 15 * MINUTE_MS

export const toUtcMidnight = (date: DateKey | null): number => Date.parse(`${date}T00:00:00Z`)

/** CalendarContract stores all-day events between UTC midnights, with an exclusive end. */
export const androidConventions: PlatformConventions = {
  cancelledStatus: 2, // Events.STATUS_CANCELED
  declinedStatus: 2, // Attendees.ATTENDEE_STATUS_DECLINED
  readAllDayDates: row => ({
    start: Math.floor(row.startTime / DAY_MS) * DAY_MS,
    end: Math.ceil(row.endTime / DAY_MS) * DAY_MS,
  }),
  writeAllDayTimes: (start, end) => ({ start: toUtcMidnight(start), end: toUtcMidnight(end) }),
}

/** EventKit stores all-day events in local time, ending at 23:59:59 on the last date. */
export const iosConventions: PlatformConventions = {
  cancelledStatus: 3, // EKEventStatus.canceled
  declinedStatus: 3, // EKParticipantStatus.declined
  readAllDayDates: row => {
    // An end at midnight is already exclusive. Midnight is on a quarter hour in every zone.
    const isEndExclusive = row.endTime % QUARTER_HOUR_MS === 0
    return {
      start: toUtcMidnight(row.startDate),
      end: toUtcMidnight(row.endDate) + (isEndExclusive ? 0 : DAY_MS),
    }
  },
  writeAllDayTimes: (start, end) => ({
    start: parseDateKey(start).getTime(),
    end: parseDateKey(end).getTime() - SECOND_MS,
  }),
}
