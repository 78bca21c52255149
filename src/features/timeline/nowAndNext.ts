import type { RangeEvents } from '@/store/useRangeEvents'
import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { formatDuration } from '@/utils/dateFormat'
import { containsTime, HOUR_MS } from '@/utils/timeRange'
import { formatEventCount } from './periodText'

export interface NowAndNext {
  caption: string
  title: string
  /** The calendar colour, when the card names an event. */
  color?: string
}

const MIN_BLOCK_DURATION_MS = 4 * HOUR_MS

const CURRENT_PERIOD_NAMES = {
  day: 'Today',
  week: 'This week',
  month: 'This month',
  year: 'This year',
}

const toCard = ({ title, color }: TimelineEvent, caption: string): NowAndNext => ({
  caption,
  title,
  color,
})

/** Returns the content of the card under the line. `events` are sorted by start. */
export const getNowAndNext = (
  period: Period,
  rangeEvents: RangeEvents,
  now: number,
): NowAndNext => {
  const { events } = rangeEvents
  if (!containsTime(period.extent, now)) {
    const caption = `${now < period.start ? 'Upcoming' : 'Past'} ${period.mode}`
    return { caption, title: formatEventCount(rangeEvents) }
  }

  // Of overlapping events, the one that started last is usually the one being attended.
  const running = events.filter(event => !event.allDay && containsTime(event, now)).at(-1)
  const next = events.find(event => event.start > now)
  // A shift or a trip must not hide the appointments inside it.
  const isLongBlock = running && running.end - running.start >= MIN_BLOCK_DURATION_MS
  if (running && !(isLongBlock && next && next.start < running.end)) {
    return toCard(running, `Now · ${formatDuration(running.end - now)} left`)
  }
  if (next) return toCard(next, `Next · in ${formatDuration(next.start - now)}`)

  const caption = CURRENT_PERIOD_NAMES[period.mode]
  const isDone = rangeEvents.status === 'ready' && events.some(event => event.end <= now)
  return { caption, title: isDone ? `Done for the ${period.mode}` : formatEventCount(rangeEvents) }
}
