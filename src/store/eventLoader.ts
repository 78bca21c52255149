import { colord } from 'colord'
import type { CalendarGateway } from '@/services/CalendarGateway'
import { DEFAULT_CALENDAR_COLOR } from '@/theme/colors'
import type { CalendarRef, TimelineEvent } from '@/types/calendar'
import type { TimeRange } from '@/types/time'
import { toTimelineEvents } from '@/utils/timelineEvents'

export const MAX_EVENT_COUNT = 50_000

export class TooManyEventsError extends Error {
  constructor(eventCount: number) {
    super(`eventCount ${eventCount} exceeds MAX_EVENT_COUNT ${MAX_EVENT_COUNT}`)
  }
}

const toValidColor = (color: string): string => {
  const parsed = colord(color)
  return parsed.isValid() ? parsed.alpha(1).toHex() : DEFAULT_CALENDAR_COLOR
}

export const loadCalendars = async (gateway: CalendarGateway): Promise<CalendarRef[]> => {
  const calendars = await gateway.listCalendars()
  return calendars.map(calendar => ({ ...calendar, color: toValidColor(calendar.color) }))
}

/** Rejects with `TooManyEventsError` above `MAX_EVENT_COUNT`. */
export const loadEvents = async (
  gateway: CalendarGateway,
  calendars: readonly CalendarRef[],
  range: TimeRange,
): Promise<TimelineEvent[]> => {
  const calendarIds = calendars.map(calendar => calendar.id)
  const events = await gateway.listEvents(calendarIds, new Date(range.start), new Date(range.end))
  if (events.length > MAX_EVENT_COUNT) throw new TooManyEventsError(events.length)
  return toTimelineEvents(events, calendars)
}
