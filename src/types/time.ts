import type { Mode } from './mode'

/** A local calendar date, `YYYY-MM-DD`. */
export type DateKey = string

/** A half-open interval in epoch milliseconds: `start` is included, `end` is not. */
export interface TimeRange {
  start: number
  end: number
}

/** `start` and `end` bound the window that the line represents. */
export interface Period extends TimeRange {
  mode: Mode
  /** The date on which the period starts. */
  date: DateKey
  /**
   * The window plus the hours that Day mode hides; equal to the window in the other modes.
   * Extents of consecutive periods tile time.
   */
  extent: TimeRange
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6

export interface RegionalSettings {
  timeZone: string
  uses24HourClock: boolean
  /** True for "February 10", false for "10 February". */
  isMonthFirst: boolean
  firstWeekday: Weekday
}
