import type { Rect } from '@/types/geometry'
import { formatClockTime } from '@/utils/dateFormat'
import { getNormalAtFraction, getPointAtFraction, movePoint } from '@/utils/polyline'
import { containsTime, getFraction } from '@/utils/timeRange'
import { fillRect, fillSegment } from './geometry/fillShapes'
import type { Track } from './geometry/track'
import { findBadgeRect, getBadgeSize } from './nowBadge'
import type { Obstacles } from './obstacles'
import type { TimelineLayoutInput } from './types'

/** The distance between the positions of the tick that are kept free. */
const TICK_SPACING = 10

/** Space for the badge is kept this far inside each end of the tick’s range, where labels are densest. */
const BADGE_INSET = 20

const getNextBoundary = ({ period, priorityTime, events }: TimelineLayoutInput): number => {
  let nextBoundary = period.end
  for (let index = 0; index < events.length && events[index].start < nextBoundary; index++) {
    const { start, end } = events[index]
    const boundary = start > priorityTime ? start : end
    if (boundary > priorityTime && boundary < nextBoundary) nextBoundary = boundary
  }
  return nextBoundary
}

const reserveBadge = (
  { style, formatOptions }: TimelineLayoutInput,
  track: Track,
  { forText, forLeaders }: Obstacles,
  fraction: number,
): Rect | null => {
  const size = getBadgeSize(formatClockTime(0, 44, formatOptions), style)
  const rect = findBadgeRect(track.line, fraction, style, size, ({ x, y, width, height }) =>
    forText.isBoxFree(x, y, x + width, y + height),
  )
  if (rect) {
    fillRect(forText, rect, 1, 1)
    fillRect(forLeaders, rect)
  }
  return rect
}

/**
 * Keeps text away from every position of the now tick between `priorityTime` and the next event
 * boundary, so that labels need not move with the minute. Returns the space kept for the badge.
 */
export const reserveNowMarker = (
  input: TimelineLayoutInput,
  track: Track,
  obstacles: Obstacles,
): Rect[] => {
  const { period, priorityTime, style } = input
  if (!containsTime(period, priorityTime)) return []
  const startFraction = getFraction(period, priorityTime)
  const span = getFraction(period, getNextBoundary(input)) - startFraction
  const spanLength = span * track.length
  const stepCount = Math.ceil(spanLength / TICK_SPACING) || 1
  const reach = style.tickLength / 2 - 1
  for (let step = 0; step <= stepCount; step++) {
    const fraction = startFraction + (span * step) / stepCount
    const center = getPointAtFraction(track.line, fraction)
    const normal = getNormalAtFraction(track.line, fraction)
    fillSegment(
      obstacles.forText,
      movePoint(center, normal, -reach),
      movePoint(center, normal, reach),
      1.5,
    )
  }
  if (!style.showsNowBadge) return []
  const inset = BADGE_INSET / track.length
  const offsets = span > 2.5 * inset ? [inset, span - inset] : [span / 2]
  return offsets.flatMap(
    offset => reserveBadge(input, track, obstacles, startFraction + offset) ?? [],
  )
}
