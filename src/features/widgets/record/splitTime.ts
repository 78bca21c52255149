import type { TimelineEvent } from '@/types/calendar'
import type { WidgetLayouts } from '@/types/widget'
import { HOME_WIDGET_SIZES, UPCOMING_EVENT_COUNT } from '../widgetSizes'
import { getFocusEvents } from './selectEvents'
import type { Scene } from './types'

/**
 * Returns the first event boundary after `time` at which a Day snapshot stops being adequate: a
 * home size has no label for the current or next event, or the Lock Screen lacks one of its rows.
 * Returns Infinity if there is none. `dayEvents` holds all events of the day, sorted by start.
 */
export const findSplitTime = (
  dayEvents: readonly TimelineEvent[],
  scene: Scene,
  layouts: WidgetLayouts,
  time: number,
): number => {
  const timedEvents = dayEvents.filter(event => !event.allDay)
  const labelledEvents = scene.events.filter((_, index) =>
    HOME_WIDGET_SIZES.every(size => layouts[size].labels.some(label => label.event === index)),
  )
  const getMissingEvents = (boundary: number): TimelineEvent[] => [
    ...getFocusEvents(timedEvents, boundary).filter(event => !labelledEvents.includes(event)),
    ...timedEvents
      .filter(event => event.end > boundary)
      .slice(0, UPCOMING_EVENT_COUNT)
      .filter(event => !scene.events.includes(event)),
  ]
  const boundaries = new Set(timedEvents.flatMap(event => [event.start, event.end]))
  const splitTime = [...boundaries]
    .filter(boundary => boundary > time)
    .sort((first, second) => first - second)
    .find(boundary => getMissingEvents(boundary).length > 0)
  return splitTime ?? Infinity
}
