import type { CalendarRow, EventRow } from '@/specs/NativeMeanderCalendar'

export const buildCalendarRow = (overrides: Partial<CalendarRow> = {}): CalendarRow => ({
  id: '1',
  title: 'Work',
  color: 0x0074b0,
  accountName: 'iCloud',
  accountType: null,
  isWritable: true,
  isSynced: true,
  ...overrides,
})

/** `start` and `end` are ISO 8601; without an offset they are local times. */
export const buildEventRow = (
  start: string,
  end: string,
  overrides: Partial<EventRow> = {},
): EventRow => ({
  eventId: '42',
  calendarId: '1',
  title: 'Planning',
  location: null,
  startTime: Date.parse(start),
  endTime: Date.parse(end),
  isAllDay: false,
  startDate: null,
  endDate: null,
  status: null,
  selfAttendeeStatus: null,
  ...overrides,
})

/** As CalendarContract reports it. `endDate` is exclusive. */
export const buildAndroidAllDayRow = (startDate: string, endDate: string): EventRow =>
  buildEventRow(`${startDate}T00:00Z`, `${endDate}T00:00Z`, { isAllDay: true })

/** As EventKit reports it. `lastDate` is inclusive. */
export const buildIosAllDayRow = (startDate: string, lastDate: string): EventRow =>
  buildEventRow(`${startDate}T00:00`, `${lastDate}T23:59:59`, {
    isAllDay: true,
    startDate,
    endDate: lastDate,
  })
