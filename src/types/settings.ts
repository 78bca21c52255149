import type { Mode } from './mode'
import type { Weekday } from './time'

export interface DayHours {
  /** 0–23. */
  dayStartHour: number
  /** 1–24. */
  dayEndHour: number
  /** When true, `dayEndHour` is on the date after `dayStartHour`. */
  endsNextDay: boolean
}

export interface PeriodSettings extends DayHours {
  weekStart: Weekday
}

/** Identifies a calendar after a full sync has replaced its id. */
interface CalendarIdentity {
  id: string
  title: string
  sourceName: string
}

export interface CalendarSelection {
  /** Empty selects every calendar. */
  selectedCalendarIds: string[]
  selectedCalendarIdentities: CalendarIdentity[]
}

export interface Settings extends PeriodSettings, CalendarSelection {
  hideDuplicates: boolean
  /** The calendar that received the last created event. */
  lastCalendarId: string | null
  lastMode: Mode
  onboarded: boolean
}
