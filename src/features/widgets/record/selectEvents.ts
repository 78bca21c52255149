import { labelHighlights } from '@/features/timeline/layout/labels/highlights'
import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { MAX_WIDGET_EVENT_COUNT } from '@/types/widget'
import type { Steps } from '@/utils/steps'
import { UPCOMING_EVENT_COUNT } from '../widgetSizes'
import type { EventSelection } from './types'

/** Events that fill whole days keep at most this many slots from the other unfinished events. */
const RESERVED_BACKGROUND_EVENT_COUNT = 2

/**
 * Returns the events that a Day widget must name at `time`: the first unfinished one and, because
 * that may last all day, the running one that started last. `timedEvents` is sorted by start.
 */
export const getFocusEvents = (
  timedEvents: readonly TimelineEvent[],
  time: number,
): TimelineEvent[] => {
  const unfinished = timedEvents.filter(event => event.end > time)
  const running = unfinished.filter(event => event.start <= time)
  return [...unfinished.slice(0, 1), ...running.slice(1).slice(-1)]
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
    focusEvents: [],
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
  const focusEvents = getFocusEvents(timedEvents, time)
  return { ...selectByPriority(candidates, time, focusEvents, event => event.allDay), focusEvents }
}

/** Returns the events that the Timeline would name, the most notable first. */
const getHighlights = (
  events: readonly TimelineEvent[],
  period: Period,
  time: number,
): TimelineEvent[] => {
  const highlights: TimelineEvent[] = []
  labelHighlights(events, period, time, index => {
    highlights.push(events[index])
    return true
  })
  return highlights
}

/**
 * Selects from the events of a week, month or year that end after `dayStart`. A week takes them in
 * order. In a month or year those would crowd on one point of the line, so the next three are
 * followed by highlights from the rest of the period.
 */
export function* selectPeriodEvents(
  candidates: readonly TimelineEvent[],
  period: Period,
  dayStart: number,
  time: number,
): Steps<EventSelection> {
  const isBackground = (event: TimelineEvent) => event.start < dayStart
  if (period.mode === 'week' || candidates.length <= MAX_WIDGET_EVENT_COUNT) {
    return selectByPriority(candidates, time, [], isBackground)
  }
  const nextEvents = candidates
    .filter(event => event.end > time && event.start > dayStart)
    .slice(0, UPCOMING_EVENT_COUNT)
  yield
  const highlights = getHighlights(candidates, { ...period, start: dayStart }, time)
  yield
  return selectByPriority(candidates, time, [...nextEvents, ...highlights], isBackground)
}
