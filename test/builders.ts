import type { CalendarRef, EventRef, TimelineEvent } from '@/types/calendar'
import { DRAWING_POINT_COUNT, type Drawing } from '@/types/drawing'
import type { Point } from '@/types/geometry'
import type { Mode } from '@/types/mode'
import { DEFAULT_DAY_HOURS } from '@/utils/dayHours'
import { getPolylineLength, resamplePolyline } from '@/utils/polyline'
import { toTimelineEvents } from '@/utils/timelineEvents'

/** Wednesday 10 February 2027, 09:00 in Europe/Berlin. */
export const DEFAULT_NOW = '2027-02-10T09:00:00+01:00'

export const createCalendar = (
  title: string,
  overrides: Partial<CalendarRef> = {},
): CalendarRef => ({
  id: title.toLowerCase(),
  title,
  color: '#2196f3',
  sourceName: 'iCloud',
  allowsModifications: true,
  ...overrides,
})

export const HOME_CALENDAR = createCalendar('Home', { color: '#ff9500' })
export const WORK_CALENDAR = createCalendar('Work', { sourceName: 'Google' })

/** A bare `HH:mm` is on 10 February 2027. A bound without an offset is in the zone of the app. */
const expandBound = (bound: string): string => (bound.length === 5 ? `2027-02-10T${bound}` : bound)

/** Creates an event in `HOME_CALENDAR`; it is all-day when `start` is a bare date. */
export const createEvent = (
  title: string,
  start: string,
  end: string,
  overrides: Partial<EventRef> = {},
): EventRef => ({
  id: `${overrides.calendarId ?? HOME_CALENDAR.id}/${title}/${start}`,
  calendarId: HOME_CALENDAR.id,
  title,
  start: expandBound(start),
  end: expandBound(end),
  allDay: start.length === 10,
  location: null,
  ...overrides,
})

const HORIZONTAL_LINE: Point[] = [
  { x: 0.1, y: 0.5 },
  { x: 0.5, y: 0.5 },
]

export const CIRCLE: Point[] = Array.from({ length: 100 }, (_, index) => ({
  x: 0.3 + 0.2 * Math.sin((index / 100) * 2 * Math.PI),
  y: 0.5 - 0.2 * Math.cos((index / 100) * 2 * Math.PI),
}))

export const createDrawing = (mode: Mode, controlPoints: Point[] = HORIZONTAL_LINE): Drawing => {
  const points = resamplePolyline(controlPoints, DRAWING_POINT_COUNT)
  return { mode, points, length: getPolylineLength(points), updatedAt: DEFAULT_NOW }
}

export const DEFAULT_PERIOD_SETTINGS = { ...DEFAULT_DAY_HOURS, weekStart: 1 } as const

export const NIGHT_SHIFT_HOURS = { dayStartHour: 18, dayEndHour: 8, endsNextDay: true }
export const FORMAT_OPTIONS = { uses24HourClock: true, isMonthFirst: false }

/** Like `createEvent`, but validated and with numeric bounds. */
export const createTimelineEvent = (...parameters: Parameters<typeof createEvent>): TimelineEvent =>
  toTimelineEvents([createEvent(...parameters)], [HOME_CALENDAR, WORK_CALENDAR])[0]
