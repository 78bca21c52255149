import type { EventRow } from '@/specs/NativeMeanderCalendar'

/** The times are the platform's own, which the system calendar needs to select an occurrence. */
export type Occurrence = Pick<EventRow, 'startTime' | 'endTime' | 'calendarId' | 'eventId'>

/** `eventId` comes last because it may contain the separator. */
const OCCURRENCE_ID_PATTERN = /^([^|]+)\|([^|]+)\|([^|]+)\|([^]+)$/

export const formatOccurrenceId = (occurrence: Occurrence): string =>
  `${occurrence.startTime}|${occurrence.endTime}|${occurrence.calendarId}|${occurrence.eventId}`

export const parseOccurrenceId = (id: string): Occurrence => {
  const match = OCCURRENCE_ID_PATTERN.exec(id)
  if (!match) throw new Error('id must have the form startTime|endTime|calendarId|eventId')
  const [, startTime, endTime, calendarId, eventId] = match
  return { startTime: Number(startTime), endTime: Number(endTime), calendarId, eventId }
}
