import type { TimeRange } from './time'

/** The outcome of a permission request. Partial and write-only access are `denied`. */
export type AccessResult = 'full' | 'denied' | 'restricted'

/** `undetermined` means that the system has not prompted yet. */
export type AccessStatus = AccessResult | 'undetermined'

export interface CalendarRef {
  id: string
  title: string
  /** `#RRGGBB`. */
  color: string
  sourceName: string
  allowsModifications: boolean
  /** Android only: the account does not sync this calendar's events to the device. */
  isSyncDisabled?: boolean
  /** Android only: the calendar belongs to a Google account. */
  isGoogle?: boolean
}

export interface EventRef {
  /** Identifies one occurrence. */
  id: string
  calendarId: string
  title: string
  /** An ISO 8601 instant, or a `DateKey` when `allDay` is true. */
  start: string
  /** Exclusive, in the format of `start`. */
  end: string
  allDay: boolean
  location: string | null
}

/** A validated `EventRef` with its bounds resolved in the current time zone. */
export interface TimelineEvent extends TimeRange {
  id: string
  calendarId: string
  /** Not empty, on one line, and of bounded length. */
  title: string
  allDay: boolean
  location: string | null
  /** The calendar's colour, `#rrggbb`. */
  color: string
}

export interface EventDraft {
  calendarId: string
  title: string
  /** An ISO 8601 instant, or a `DateKey` when `allDay` is true. */
  start: string
  /** Exclusive, in the format of `start`. */
  end: string
  allDay: boolean
  location: string | null
  notes: string | null
}
