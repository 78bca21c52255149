import type {
  AccessResult,
  AccessStatus,
  CalendarRef,
  EventDraft,
  EventRef,
} from '@/types/calendar'

export interface CalendarGateway {
  /** Never prompts. */
  getAccessStatus(): Promise<AccessStatus>
  requestAccess(): Promise<AccessResult>
  /** Resolves with an empty list without full access. */
  listCalendars(): Promise<CalendarRef[]>
  /**
   * Lists the occurrences in `calendarIds` that overlap `[from, to)`, except cancelled, deleted and
   * declined ones. Resolves with an empty list without full access, or if `calendarIds` is empty.
   */
  listEvents(calendarIds: string[], from: Date, to: Date): Promise<EventRef[]>
  /** Resolves with the `EventRef.id` of the new event. */
  createEvent(draft: EventDraft): Promise<string>
  /** Hands the occurrence over to the system calendar. */
  openEvent(id: string): Promise<void>
  /** Changes arrive in bursts. Returns a function that removes `listener`. */
  onChange(listener: () => void): () => void
}
