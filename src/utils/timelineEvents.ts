import type { CalendarRef, EventRef, TimelineEvent } from '@/types/calendar'
import { getCalendarIds } from './calendarSelection'
import { parseDateKey } from './dateKey'
import { MISSING_TITLE, truncateText } from './text'

const MAX_TEXT_LENGTH = 500

const toTitle = (title: string): string =>
  truncateText(title, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim() || MISSING_TITLE

const parseBound = (bound: string, allDay: boolean): number =>
  allDay ? parseDateKey(bound).getTime() : Date.parse(bound)

/** A missing or reversed end is replaced by the shortest valid one. */
const getEnd = (event: EventRef, start: number): number => {
  const end = parseBound(event.end, event.allDay)
  if (end > start) return end
  return event.allDay ? parseDateKey(event.start, 24).getTime() : start
}

/** Validates `events` and sorts them by start, longest first. Skips those without a valid start. */
export const toTimelineEvents = (
  events: readonly EventRef[],
  calendars: readonly CalendarRef[],
): TimelineEvent[] => {
  const colorsByCalendarId = new Map(calendars.map(calendar => [calendar.id, calendar.color]))
  const timelineEvents: TimelineEvent[] = []
  for (const event of events) {
    const start = parseBound(event.start, event.allDay)
    const color = colorsByCalendarId.get(event.calendarId)
    if (Number.isNaN(start) || color === undefined) continue
    timelineEvents.push({
      id: event.id,
      calendarId: event.calendarId,
      title: toTitle(event.title),
      start,
      end: getEnd(event, start),
      allDay: event.allDay,
      location: event.location ? truncateText(event.location.trim(), MAX_TEXT_LENGTH) : null,
      color,
    })
  }
  return timelineEvents.sort((a, b) => a.start - b.start || b.end - a.end)
}

/** Keeps an event only in the first calendar that holds its title, start and end. */
const removeDuplicates = (events: readonly TimelineEvent[]): TimelineEvent[] => {
  const calendarIdsByKey = new Map<string, string>()
  return events.filter(event => {
    const key = `${event.start}/${event.end}/${event.title}`
    if (!calendarIdsByKey.has(key)) calendarIdsByKey.set(key, event.calendarId)
    return calendarIdsByKey.get(key) === event.calendarId
  })
}

export const getVisibleEvents = (
  events: readonly TimelineEvent[],
  selectedCalendars: readonly CalendarRef[],
  hideDuplicates: boolean,
): TimelineEvent[] => {
  const calendarIds = getCalendarIds(selectedCalendars)
  const selectedEvents = events.filter(event => calendarIds.has(event.calendarId))
  return hideDuplicates ? removeDuplicates(selectedEvents) : selectedEvents
}
