import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import type { TimelineEvent } from '@/types/calendar'
import type { Period, TimeRange } from '@/types/time'
import { MINUTE_MS } from '@/utils/timeRange'

export type AgendaItem =
  | { kind: 'event'; key: string; event: TimelineEvent }
  | { kind: 'date'; key: string; time: number }
  | { kind: 'gap'; key: string; range: TimeRange }

const MIN_GAP_MS = 15 * MINUTE_MS

export const toEventItem = (event: TimelineEvent): AgendaItem => ({
  kind: 'event',
  key: event.id,
  event,
})

/** Lists all-day events first, then timed events with the free time between them. */
export const listWithGaps = (events: readonly TimelineEvent[]): AgendaItem[] => {
  const items = events.filter(event => event.allDay).map(toEventItem)
  let busyUntil: number | null = null
  for (const event of events.filter(({ allDay }) => !allDay)) {
    if (busyUntil !== null && event.start - busyUntil >= MIN_GAP_MS) {
      items.push({
        kind: 'gap',
        key: `gap/${busyUntil}`,
        range: { start: busyUntil, end: event.start },
      })
    }
    items.push(toEventItem(event))
    busyUntil = Math.max(busyUntil ?? event.end, event.end)
  }
  return items
}

/** Lists events under their start dates; those that began before `period` go under its first. */
export const listByDate = (events: readonly TimelineEvent[], period: Period): AgendaItem[] => {
  const items: AgendaItem[] = []
  let dateEnd = -Infinity
  for (const event of events) {
    const time = Math.max(event.start, period.extent.start)
    if (time >= dateEnd) {
      dateEnd = startOfDay(addDays(time, 1)).getTime()
      items.push({ kind: 'date', key: `date/${time}`, time })
    }
    items.push(toEventItem(event))
  }
  return items
}

/** Returns the number of items before the first date from today on; 0 if there is no such date. */
export const countPastItems = (items: readonly AgendaItem[], now: number): number => {
  const todayStart = startOfDay(now).getTime()
  return Math.max(
    0,
    items.findIndex(item => item.kind === 'date' && item.time >= todayStart),
  )
}
