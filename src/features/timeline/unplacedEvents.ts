import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { overlapsRange } from '@/utils/timeRange'

/** The events of a day that have no dot. */
export interface UnplacedEvents {
  allDay: TimelineEvent[]
  earlier: TimelineEvent[]
  later: TimelineEvent[]
}

export const getUnplacedEvents = (
  events: readonly TimelineEvent[],
  period: Period,
): UnplacedEvents => {
  const hidden = events.filter(event => !event.allDay && !overlapsRange(event, period))
  return {
    allDay: events.filter(event => event.allDay),
    earlier: hidden.filter(event => event.start < period.start),
    later: hidden.filter(event => event.start >= period.end),
  }
}

/** Returns "2 earlier, 1 later", or an empty string when the day's hours hide nothing. */
export const formatHiddenCounts = ({ earlier, later }: UnplacedEvents): string =>
  [earlier.length > 0 && `${earlier.length} earlier`, later.length > 0 && `${later.length} later`]
    .filter(Boolean)
    .join(', ')
