import type { TimelineEvent } from '@/types/calendar'
import { MAX_WIDGET_EVENT_COUNT } from '@/types/widget'
import type { EventSelection } from './types'

/** Events that fill whole days keep at most this many slots from the other unfinished events. */
const RESERVED_BACKGROUND_EVENT_COUNT = 2

/**
 * Returns the events that a Day widget must name at `time`: the running event that started last,
 * the one that started first, and the next to start. `timedEvents` is sorted by start.
 */
export const getFocusEvents = (
  timedEvents: readonly TimelineEvent[],
  time: number,
): TimelineEvent[] => {
  const running = timedEvents.filter(event => event.start <= time && time < event.end)
  const next = timedEvents.find(event => event.start > time)
  return [...new Set([running[running.length - 1], running[0], next])].filter(
    event => event !== undefined,
  )
}

const selectByPriority = (
  candidates: readonly TimelineEvent[],
  time: number,
  requiredEvents: readonly TimelineEvent[],
  isBackground: (event: TimelineEvent) => boolean,
): EventSelection => {
  const unfinished = candidates.filter(event => event.end > time)
  const background = unfinished.filter(isBackground)
  const ranking = new Set([
    ...requiredEvents,
    ...background.slice(0, RESERVED_BACKGROUND_EVENT_COUNT),
    ...unfinished.filter(event => !isBackground(event)),
    ...background,
    ...candidates.filter(event => event.end <= time).reverse(),
  ])
  const selected = new Set([...ranking].slice(0, MAX_WIDGET_EVENT_COUNT))
  return {
    events: candidates.filter(event => selected.has(event)),
    omittedCount: unfinished.filter(event => !selected.has(event)).length,
  }
}

/** Selects from the events of one day. Finished events are dropped first, oldest first. */
export const selectDayEvents = (
  candidates: readonly TimelineEvent[],
  time: number,
): EventSelection => {
  const timedEvents = candidates.filter(event => !event.allDay)
  return selectByPriority(
    candidates,
    time,
    getFocusEvents(timedEvents, time),
    event => event.allDay,
  )
}

/** Selects from the events of a week, month or year that end after `dayStart`. */
export const selectPeriodEvents = (
  candidates: readonly TimelineEvent[],
  dayStart: number,
  time: number,
): EventSelection => selectByPriority(candidates, time, [], event => event.start < dayStart)
