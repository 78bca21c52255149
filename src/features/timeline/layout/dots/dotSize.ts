import type { TimelineEvent } from '@/types/calendar'
import { clampValue } from '@/utils/number'
import type { Track } from '../geometry/track'
import type { TimelineLayoutInput } from '../types'

export interface DotSize {
  radius: number
  outlineWidth: number
  tailWidth: number
  /** The distance between lanes, and the least distance between the centres of two dots. */
  pitch: number
}

const MIN_PREFERRED_RADIUS = 3

/** Dots shrink this far, at most, to keep consecutive events on the line. */
const MIN_CONSECUTIVE_RADIUS = 3.5

const OUTLINE_RATIO = 0.28
const PITCH_RATIO = 2 + OUTLINE_RATIO

export const getDotSize = (radius: number): DotSize => ({
  radius,
  outlineWidth: OUTLINE_RATIO * radius,
  tailWidth: Math.min(1.3 * radius, Math.max(radius, 5)),
  pitch: PITCH_RATIO * radius,
})

/** Returns the largest radius at which an event clears the one that ended before it. */
const getConsecutiveRadius = (events: readonly TimelineEvent[], pointsPerMs: number): number => {
  let minRadius = Infinity
  for (let index = 1; index < events.length; index++) {
    const previous = events[index - 1]
    // The chord between two dots is shorter than the arc.
    const radius = (0.96 * (events[index].start - previous.start) * pointsPerMs) / PITCH_RATIO
    if (events[index].start >= previous.end && radius >= MIN_CONSECUTIVE_RADIUS) {
      minRadius = Math.min(minRadius, radius)
    }
  }
  return minRadius
}

/** Returns 1 for an open drawing, and less for one whose turns lie close together. */
const getOpennessRatio = ({ bounds, length }: Track): number =>
  clampValue((3 * Math.max(bounds.width, bounds.height)) / length, 0.75, 1)

/** Dots shrink as the length of line per event falls, and are smaller outside Day mode. */
export const getPreferredRadius = (
  { period, style }: TimelineLayoutInput,
  track: Track,
  events: readonly TimelineEvent[],
): number => {
  const isDay = period.mode === 'day'
  const densityRadius = Math.min(
    style.maxDotRadius * getOpennessRatio(track),
    1.1 * Math.sqrt(track.length / events.length),
  )
  const radius = isDay
    ? Math.min(
        densityRadius,
        getConsecutiveRadius(events, track.length / (period.end - period.start)),
      )
    : 0.8 * densityRadius
  return clampValue(radius, Math.min(MIN_PREFERRED_RADIUS, style.maxDotRadius), style.maxDotRadius)
}
