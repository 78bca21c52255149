import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'

/**
 * Returns the latest event boundary at or before `now`, or `period.start` if there is none, so the
 * result changes only when an event starts or ends. It is `period.start - 1` before the period and
 * `period.end` after it: outside the window, where the layout keeps no space for a now tick.
 */
export const getPriorityTime = (
  events: readonly TimelineEvent[],
  period: Period,
  now: number,
): number => {
  if (now < period.start) return period.start - 1
  if (now >= period.end) return period.end
  let boundary = period.start
  for (const { start, end } of events) {
    const latestTime = end <= now ? end : start
    if (latestTime <= now && latestTime > boundary) boundary = latestTime
  }
  return boundary
}
