import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import type { TimelineEvent } from '@/types/calendar'
import type { DateKey, TimeRange } from '@/types/time'
import { addDaysToDateKey, getDateRange, parseDateKey } from '@/utils/dateKey'
import { overlapsRange } from '@/utils/timeRange'

const MAX_DOT_COUNT = 3

export interface DayMarker extends TimeRange {
  date: DateKey
  eventCount: number
  /** One colour for each event, up to `MAX_DOT_COUNT`. */
  dotColors: string[]
}

const createEmptyMarkers = (firstDate: DateKey): DayMarker[] =>
  Array.from({ length: getDaysInMonth(parseDateKey(firstDate)) }, (_, dayIndex) => {
    const date = addDaysToDateKey(firstDate, dayIndex)
    return { date, ...getDateRange(date), eventCount: 0, dotColors: [] }
  })

/** On a full day, a new colour replaces a repeated one, so that one calendar cannot hide the rest. */
const addDotColor = (dotColors: string[], color: string): void => {
  if (dotColors.length === MAX_DOT_COUNT) {
    if (dotColors.includes(color)) return
    const repeatedIndex = dotColors.findIndex((other, index) => dotColors.indexOf(other) < index)
    if (repeatedIndex === -1) return
    dotColors.splice(repeatedIndex, 1)
  }
  dotColors.push(color)
}

/**
 * Returns a marker for each date of the month that starts on `firstDate`. `events` must be sorted
 * by start, which allows one pass without a `Date` for each event.
 */
export const getDayMarkers = (
  firstDate: DateKey,
  events: readonly TimelineEvent[],
): DayMarker[] => {
  const markers = createEmptyMarkers(firstDate)
  let startIndex = 0
  for (const event of events) {
    while (startIndex < markers.length && markers[startIndex].end <= event.start) startIndex++
    for (let index = startIndex; index < markers.length; index++) {
      const marker = markers[index]
      if (!overlapsRange(event, marker)) break
      marker.eventCount++
      addDotColor(marker.dotColors, event.color)
    }
  }
  return markers
}
