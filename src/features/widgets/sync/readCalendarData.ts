import type { CalendarGateway } from '@/services/CalendarGateway'
import { loadCalendars, loadEvents } from '@/store/eventLoader'
import type { CalendarRef, TimelineEvent } from '@/types/calendar'
import type { Settings } from '@/types/settings'
import { MAX_WIDGET_EVENT_COUNT } from '@/types/widget'
import { getSelectedCalendars } from '@/utils/calendarSelection'
import { addDaysToDateKey, parseDateKey, toDateKey } from '@/utils/dateKey'
import { getPeriodAt } from '@/utils/period'
import { getVisibleEvents } from '@/utils/timelineEvents'
import { DAY_MS } from '@/utils/timeRange'
import type { TimeSlicer } from './timeSlicer'

const COVERED_DAY_COUNT = 14

/** A Day period that includes a given time lies within this distance of it. */
const DAY_MARGIN_MS = 2 * DAY_MS

/** Short reads keep the validation of each one inside a time slice. */
const READ_DURATION_MS = 10 * DAY_MS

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

/**
 * Reads the covered days, then continues until the last snapshot of the longer modes is full or
 * its period ends. A busy calendar is therefore read for about three weeks, not for a year.
 */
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
  const readStart = parseDateKey(toDateKey(now)).getTime() - DAY_MARGIN_MS
  const minReadEnd = coverageEnd + DAY_MARGIN_MS
  const maxReadEnd = getPeriodAt('year', coverageEnd, settings).end + READ_DURATION_MS

  let events: TimelineEvent[] = []
  const isLastSnapshotFull = () => {
    const laterEvents = events.filter(event => event.start >= coverageEnd)
    const visibleEvents = getVisibleEvents(laterEvents, selectedCalendars, settings.hideDuplicates)
    return visibleEvents.length > MAX_WIDGET_EVENT_COUNT
  }
  for (let start = readStart; start < maxReadEnd; start += READ_DURATION_MS) {
    if (start >= minReadEnd && isLastSnapshotFull()) break
    await slicer.checkpoint()
    const range = { start, end: start + READ_DURATION_MS }
    const loaded = await loadEvents(gateway, selectedCalendars, range)
    // An event that spans two ranges is taken from the first.
    events = events.concat(loaded.filter(event => start === readStart || event.start >= start))
  }
  return { hasAccess: true, calendars, events, coverageEnd }
}
