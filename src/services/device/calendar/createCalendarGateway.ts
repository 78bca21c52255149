import type { CalendarGateway } from '@/services/CalendarGateway'
import type { Spec as CalendarModule } from '@/specs/NativeMeanderCalendar'
import type { AccessStatus } from '@/types/calendar'
import { DAY_MS } from '@/utils/timeRange'
import { toCalendarRefs } from './calendarRows'
import { toEventRefs, toNewEventRow } from './eventRows'
import { formatOccurrenceId, parseOccurrenceId } from './occurrenceId'
import type { PlatformConventions } from './platformConventions'

/** `writeOnly` and unknown authorization statuses count as `denied`. */
const ACCESS_STATUSES: Partial<Record<string, AccessStatus>> = {
  fullAccess: 'full',
  restricted: 'restricted',
  notDetermined: 'undetermined',
}

/** Android matches all-day rows by their UTC times, which are up to 14 hours from local time. */
const QUERY_MARGIN_MS = DAY_MS

export const createCalendarGateway = (
  calendarModule: CalendarModule,
  conventions: PlatformConventions,
  getTimeZone: () => string,
): CalendarGateway => {
  /** Every status passes through here, so a grant in the system settings also starts observing. */
  const applyAuthorizationStatus = (authorizationStatus: string): AccessStatus => {
    const status = ACCESS_STATUSES[authorizationStatus] ?? 'denied'
    if (status === 'full') calendarModule.startObserving()
    return status
  }

  const getAccessStatus = async () =>
    applyAuthorizationStatus(await calendarModule.getAuthorizationStatus())

  const hasFullAccess = async () => (await getAccessStatus()) === 'full'

  return {
    getAccessStatus,

    async requestAccess() {
      const status = applyAuthorizationStatus(await calendarModule.requestFullAccess())
      return status === 'undetermined' ? 'denied' : status
    },

    async listCalendars() {
      return (await hasFullAccess()) ? toCalendarRefs(await calendarModule.queryCalendars()) : []
    },

    async listEvents(calendarIds, from, to) {
      if (calendarIds.length === 0 || !(await hasFullAccess())) return []
      const range = { start: from.getTime(), end: to.getTime() }
      const rows = await calendarModule.queryEvents(
        calendarIds,
        range.start - QUERY_MARGIN_MS,
        range.end + QUERY_MARGIN_MS,
      )
      return toEventRefs(rows, range, conventions)
    },

    async createEvent(draft) {
      const row = toNewEventRow(draft, getTimeZone(), conventions)
      const eventId = await calendarModule.insertEvent(row)
      return formatOccurrenceId({ ...row, eventId })
    },

    async openEvent(id) {
      const { eventId, startTime, endTime } = parseOccurrenceId(id)
      await calendarModule.showEvent(eventId, startTime, endTime)
    },

    onChange(listener) {
      const subscription = calendarModule.onStoreChanged(() => listener())
      return () => subscription.remove()
    },
  }
}
