import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native'

export type CalendarRow = {
  id: string
  title: string | null
  /** sRGB in the low 24 bits. Android rows also carry alpha, and may be negative. */
  color: number | null
  accountName: string | null
  /** Android: `ACCOUNT_TYPE`. iOS: null. */
  accountType: string | null
  isWritable: boolean
  /** Android: `SYNC_EVENTS`. iOS: true. */
  isSynced: boolean
}

export type EventRow = {
  /** Shared by all occurrences of a series. */
  eventId: string
  calendarId: string
  title: string | null
  location: string | null
  /** Epoch milliseconds as the platform reports them; UTC midnights for Android all-day rows. */
  startTime: number
  endTime: number
  isAllDay: boolean
  /** iOS all-day rows: the dates of `startTime` and `endTime` in the device zone. Otherwise null. */
  startDate: string | null
  endDate: string | null
  /** Raw `EKEventStatus` or `Events.STATUS`. */
  status: number | null
  /** Raw `EKParticipantStatus` of the current user, or `SELF_ATTENDEE_STATUS`. */
  selfAttendeeStatus: number | null
}

export type NewEventRow = {
  calendarId: string
  title: string
  location: string | null
  notes: string | null
  /** Epoch milliseconds, already in the platform's all-day convention. */
  startTime: number
  endTime: number
  isAllDay: boolean
  /** IANA name for Android's `EVENT_TIMEZONE`. iOS uses the device zone. */
  timeZone: string
}

export interface Spec extends TurboModule {
  /** Never prompts. One of fullAccess, writeOnly, denied, restricted, notDetermined. */
  getAuthorizationStatus(): Promise<string>
  /** Prompts if the system allows it, and resolves with the resulting authorization status. */
  requestFullAccess(): Promise<string>
  queryCalendars(): Promise<Array<CalendarRow>>
  /** Omits deleted rows that await a sync. Resolves with no rows when `calendarIds` matches no calendar. */
  queryEvents(
    calendarIds: Array<string>,
    startTime: number,
    endTime: number,
  ): Promise<Array<EventRow>>
  /** Resolves with the new `eventId`. */
  insertEvent(row: NewEventRow): Promise<string>
  /** Opens the system calendar at one occurrence. Rejects when no app handles the request. */
  showEvent(eventId: string, startTime: number, endTime: number): Promise<void>
  /** Starts emitting `onStoreChanged`. Idempotent; call it only while access is granted. */
  startObserving(): void
  readonly onStoreChanged: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('MeanderCalendar')
