import type { CalendarGateway } from '@/services/CalendarGateway'
import { loadCalendars, loadEvents } from '@/store/eventLoader'
import type { CalendarRef, TimelineEvent } from '@/types/calendar'
import { MODES } from '@/types/mode'
import type { Settings } from '@/types/settings'
import { getSelectedCalendars } from '@/utils/calendarSelection'
import { addDaysToDateKey, parseDateKey, toDateKey } from '@/utils/dateKey'
import { getPeriodAt } from '@/utils/period'
import { DAY_MS, HOUR_MS } from '@/utils/timeRange'
import type { TimeSlicer } from './timeSlicer'

const COVERED_DAY_COUNT = 14

/** A night shift that includes the current time started within this time before midnight. */
const NIGHT_SHIFT_MARGIN_MS = DAY_MS + HOUR_MS

/** Short reads keep the validation of each one inside a time slice. */
const READ_DURATION_MS = 14 * DAY_MS

export interface CalendarData {
  hasAccess: boolean
  /** Every calendar on the device. */
  calendars: readonly CalendarRef[]
  /** The events of the calendars that were selected, sorted by start, with duplicates. */
  events: readonly TimelineEvent[]
  coverageEnd: number
}

/** Returns the midnight that ends the 14th day after the date of `now`. */
export const getCoverageEnd = (now: number): number =>
  parseDateKey(addDaysToDateKey(toDateKey(now), COVERED_DAY_COUNT + 1)).getTime()

/** Reads from the current day to the end of the last period, of any mode, that is covered. */
export const readCalendarData = async (
  gateway: CalendarGateway,
  settings: Settings,
  now: number,
  slicer: TimeSlicer,
): Promise<CalendarData> => {
  const coverageEnd = getCoverageEnd(now)
  if ((await gateway.getAccessStatus()) !== 'full') {
    return { hasAccess: false, calendars: [], events: [], coverageEnd }
  }
  const calendars = await loadCalendars(gateway)
  const selectedCalendars = getSelectedCalendars(calendars, settings)
  const readStart = parseDateKey(toDateKey(now)).getTime() - NIGHT_SHIFT_MARGIN_MS
  const readEnd = Math.max(
    ...MODES.map(mode => getPeriodAt(mode, coverageEnd, settings).extent.end),
  )

  let events: TimelineEvent[] = []
  for (let start = readStart; start < readEnd; start += READ_DURATION_MS) {
    await slicer.pauseIfDue()
    const range = { start, end: start + READ_DURATION_MS }
    const loaded = await loadEvents(gateway, selectedCalendars, range)
    // An event that spans two ranges is taken from the first.
    events = events.concat(loaded.filter(event => start === readStart || event.start >= start))
  }
  return { hasAccess: true, calendars, events, coverageEnd }
}
