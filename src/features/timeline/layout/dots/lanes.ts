import type { TimelineEvent } from '@/types/calendar'
import type { Track } from '../geometry/track'
import type { PlacedEvent, TimelineLayoutInput } from '../types'
import { getDotSize, getPreferredRadius, type DotSize } from './dotSize'
import { LaneAllocator } from './LaneAllocator'

export interface LaneDots {
  dots: PlacedEvent[]
  size: DotSize
}

const MIN_RADIUS = 1.2
const SHRINK_RATIO = 0.8

/** Lanes reach this fraction of the viewport's shorter side from the line, or `MIN_REACH`. */
const REACH_RATIO = 0.22
const MIN_REACH = 40

/** Returns 0, 1, -1, 2, -2 and so on. */
const getLaneOrder = (maxLane: number): number[] =>
  Array.from({ length: 2 * maxLane + 1 }, (_, index) => (index % 2 ? (index + 1) / 2 : -index / 2))

/** Gives each event a dot and a tail, shrinking them until all fit. Returns null if they cannot. */
export const placeDotsInLanes = (
  input: TimelineLayoutInput,
  track: Track,
  events: readonly TimelineEvent[],
): LaneDots | null => {
  const { width, height } = input.viewport
  const reach = Math.max(MIN_REACH, REACH_RATIO * Math.min(width, height))
  const preferredRadius = getPreferredRadius(input, track, events)
  for (let radius = preferredRadius; radius >= MIN_RADIUS; radius *= SHRINK_RATIO) {
    const size = getDotSize(radius)
    const allocator = new LaneAllocator(input, track, size)
    const lanes = getLaneOrder(Math.floor(reach / size.pitch))
    const dots: PlacedEvent[] = []
    for (const event of events) {
      const dot = allocator.placeEvent(event, lanes)
      if (!dot) break
      dots.push(dot)
    }
    if (dots.length === events.length) return { dots, size }
  }
  return null
}
