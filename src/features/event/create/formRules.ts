import { countGraphemes } from 'unicode-segmenter/grapheme'
import type { CalendarRef, EventDraft } from '@/types/calendar'
import { addDaysToDateKey } from '@/utils/dateKey'
import { isEndBeforeStart, type Schedule } from './schedule'

export const MAX_TITLE_LENGTH = 200

export interface FormValues {
  title: string
  location: string
  notes: string
  schedule: Schedule
  /** The preferred calendar; see `getTargetCalendar`. */
  calendarId: string | null
}

/** Counts characters as the user sees them: a flag or a joined emoji is one. */
export const getTitleLength = (title: string): number => countGraphemes(title.trim())

/** Returns the message shown to the user, or null when `titleLength` is valid. */
export const getTitleError = (titleLength: number): string | null => {
  if (titleLength === 0) return 'Enter a title'
  return titleLength > MAX_TITLE_LENGTH ? `Use ${MAX_TITLE_LENGTH} characters or fewer` : null
}

/** Returns the message shown to the user, or null when `schedule` is valid. */
export const getScheduleError = (schedule: Schedule): string | null =>
  isEndBeforeStart(schedule) ? 'End can’t be before start' : null

/**
 * Returns the calendar with `preferredId` if it is writable. Otherwise returns the first writable
 * one, with priority for those whose events the Timeline shows.
 */
export const getTargetCalendar = (
  writableCalendars: readonly CalendarRef[],
  selectedCalendars: readonly CalendarRef[],
  preferredId: string | null,
): CalendarRef | undefined =>
  writableCalendars.find(calendar => calendar.id === preferredId) ??
  selectedCalendars.find(calendar => calendar.allowsModifications && !calendar.isSyncDisabled) ??
  writableCalendars[0]

/** Names the account only where it distinguishes two calendars with the same title. */
export const getCalendarLabel = (
  calendar: CalendarRef,
  calendars: readonly CalendarRef[],
): string =>
  calendars.some(other => other.id !== calendar.id && other.title === calendar.title)
    ? `${calendar.title} (${calendar.sourceName})`
    : calendar.title

const getDraftBounds = (schedule: Schedule): Pick<EventDraft, 'start' | 'end'> =>
  schedule.allDay
    ? { start: schedule.firstDate, end: addDaysToDateKey(schedule.lastDate, 1) }
    : { start: new Date(schedule.start).toISOString(), end: new Date(schedule.end).toISOString() }

export const createDraft = (values: FormValues, calendarId: string): EventDraft => ({
  calendarId,
  title: values.title.trim(),
  ...getDraftBounds(values.schedule),
  allDay: values.schedule.allDay,
  location: values.location.trim() || null,
  notes: values.notes.trim() || null,
})
