import type { TimeRange } from '@/types/time'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const containsTime = (range: TimeRange, time: number): boolean =>
  range.start <= time && time < range.end

/** An event of zero duration overlaps the range that contains its start. */
export const overlapsRange = (event: TimeRange, range: TimeRange): boolean =>
  event.start < range.end && (event.end > range.start || event.start >= range.start)

/** Returns the position of `time` in `range`, clamped to 0–1. */
export const getFraction = (range: TimeRange, time: number): number =>
  Math.min(1, Math.max(0, (time - range.start) / (range.end - range.start)))
