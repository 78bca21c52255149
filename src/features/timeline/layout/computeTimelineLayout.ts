import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { runSteps, type Steps } from '@/utils/steps'
import { overlapsRange } from '@/utils/timeRange'
import { placeDotsInLanes } from './dots/lanes'
import { fitLine } from './fitLine'
import { createTrack } from './geometry/track'
import { getLaneContent } from './laneLayout'
import { getStackContent } from './stackLayout'
import type { TimelineLayout, TimelineLayoutInput } from './types'

/** Up to these counts every event has a full-size dot and a tail. Above them, dots are stacked. */
const MAX_LANE_EVENT_COUNTS = { day: 200, week: 200, month: 60, year: 60 }

const getEventsOnLine = (events: readonly TimelineEvent[], period: Period): TimelineEvent[] => {
  const hidesAllDay = period.mode === 'day'
  return events.filter(event => overlapsRange(event, period) && !(hidesAllDay && event.allDay))
}

/** `computeTimelineLayout` for background work: it pauses before each attempt at the labels. */
export function* computeTimelineLayoutInSteps(input: TimelineLayoutInput): Steps<TimelineLayout> {
  const { period, viewport, style, reservedRects = [] } = input
  const track = createTrack(fitLine(input))
  const events = getEventsOnLine(input.events, period)
  const laneDots =
    events.length <= MAX_LANE_EVENT_COUNTS[period.mode]
      ? placeDotsInLanes(input, track, events)
      : null
  const content = laneDots
    ? yield* getLaneContent(input, track, laneDots)
    : getStackContent(input, track, events)
  return { viewport, style, reservedRects, line: track.line, ...content }
}

/** Places the events of a period, their names and a scale along a drawing. */
export const computeTimelineLayout = (input: TimelineLayoutInput): TimelineLayout =>
  runSteps(computeTimelineLayoutInSteps(input))
