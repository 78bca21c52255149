import type { TimelineEvent } from '@/types/calendar'
import type { Point } from '@/types/geometry'
import type { Mode } from '@/types/mode'
import type { PeriodSettings } from '@/types/settings'
import type { Period, TimeRange } from '@/types/time'
import type { FormatOptions } from '@/utils/dateFormat'

export interface WidgetRecordInput {
  mode: Mode
  /** The points of the mode's drawing; empty if it has none. */
  points: Point[]
  settings: PeriodSettings
  formatOptions: FormatOptions
  hasAccess: boolean
  /** Sorted by start. */
  events: readonly TimelineEvent[]
  now: number
  /** The end of the time for which `events` is complete. No snapshot is valid after it. */
  coverageEnd: number
}

/** The events of one snapshot. */
export interface EventSelection {
  /** Sorted by start. */
  events: TimelineEvent[]
  /** Those of `events` that every home size must name. */
  focusEvents: TimelineEvent[]
  /** The number of unfinished events that exceeded the snapshot's limit. */
  omittedCount: number
}

/** What the layouts of one snapshot are computed from. */
export interface Scene extends EventSelection {
  points: Point[]
  period: Period
  /** The day on which the snapshot is shown. */
  day: TimeRange
  priorityTime: number
  formatOptions: FormatOptions
  /** The date or period name. Null for the fallback. */
  header: string | null
  /** Explains why no event is shown. */
  note: string | null
}
