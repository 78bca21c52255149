import type { CalendarGateway } from '@/services/CalendarGateway'
import type {
  AccessResult,
  AccessStatus,
  CalendarRef,
  EventDraft,
  EventRef,
} from '@/types/calendar'
import { parseDateKey } from '@/utils/dateKey'
import { overlapsRange } from '@/utils/timeRange'

interface FakeCalendarOptions {
  access?: AccessStatus
  calendars?: CalendarRef[]
  events?: EventRef[]
}

const parseBound = (bound: string, allDay: boolean): number =>
  allDay ? parseDateKey(bound).getTime() : Date.parse(bound)

/** An in-memory calendar. Assign its public fields to change how it answers. */
export class FakeCalendarGateway implements CalendarGateway {
  access: AccessStatus
  calendars: CalendarRef[]
  events: EventRef[]
  /** The user's answer when `access` is `undetermined`. */
  promptResult: AccessResult = 'full'
  /** Delays `listEvents` and `createEvent`. A read returns the events at the time of the call. */
  delayMs = 0
  failsReads = false
  failsCreate = false
  failsOpen = false

  readonly createdDrafts: EventDraft[] = []
  readonly openedEventIds: string[] = []
  private readonly listeners = new Set<() => void>()

  constructor({ access = 'full', calendars = [], events = [] }: FakeCalendarOptions = {}) {
    this.access = access
    this.calendars = [...calendars]
    this.events = [...events]
  }

  async getAccessStatus(): Promise<AccessStatus> {
    return this.access
  }

  async requestAccess(): Promise<AccessResult> {
    if (this.access === 'undetermined') this.access = this.promptResult
    return this.access
  }

  async listCalendars(): Promise<CalendarRef[]> {
    if (this.failsReads) throw new Error('listCalendars failed because failsReads is true')
    return this.access === 'full' ? [...this.calendars] : []
  }

  async listEvents(calendarIds: string[], from: Date, to: Date): Promise<EventRef[]> {
    if (this.failsReads) throw new Error('listEvents failed because failsReads is true')
    if (this.access !== 'full') return []
    const range = { start: from.getTime(), end: to.getTime() }
    const events = this.events.filter(event => {
      const start = parseBound(event.start, event.allDay)
      const end = parseBound(event.end, event.allDay)
      // An event with an unparseable start matches every range, so that the app has to reject it.
      const isInRange = Number.isNaN(start) || overlapsRange({ start, end }, range)
      return isInRange && calendarIds.includes(event.calendarId)
    })
    await this.waitForDelay()
    return events
  }

  async createEvent(draft: EventDraft): Promise<string> {
    await this.waitForDelay()
    if (this.failsCreate) throw new Error('createEvent failed because failsCreate is true')
    const { calendarId, title, start, end, allDay, location } = draft
    const id = `created-${this.createdDrafts.push(draft)}`
    this.events.push({ id, calendarId, title, start, end, allDay, location })
    this.emitChange()
    return id
  }

  async openEvent(id: string): Promise<void> {
    if (this.failsOpen) throw new Error('openEvent failed because failsOpen is true')
    this.openedEventIds.push(id)
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  emitChange(): void {
    this.listeners.forEach(listener => listener())
  }

  private async waitForDelay(): Promise<void> {
    if (this.delayMs > 0) await new Promise(resolve => setTimeout(resolve, this.delayMs))
  }
}
