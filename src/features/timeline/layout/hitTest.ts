import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import type { TimelineEvent } from '@/types/calendar'
import type { Point, Rect } from '@/types/geometry'
import { getDistance } from '@/utils/polyline'
import type { TimelineLayout } from './types'

const TAP_RADIUS = MIN_TOUCH_SIZE / 2

/** Dots whose distances from a tap differ by less than this are equally near. */
const TIE_DISTANCE = 3

const containsPoint = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height

/**
 * Returns the event whose label contains `point`; otherwise the event of the nearest dot within
 * 22 pt, or all that are equally near, in time order.
 */
export const findEventsAtPoint = (layout: TimelineLayout, point: Point): TimelineEvent[] => {
  const label = layout.labels.find(candidate => containsPoint(candidate, point))
  if (label) return [label.event]

  const nearbyDots = layout.events.filter(dot => getDistance(dot, point) <= TAP_RADIUS)
  const minDistance = nearbyDots.reduce(
    (distance, dot) => Math.min(distance, getDistance(dot, point)),
    Infinity,
  )
  return nearbyDots
    .filter(dot => getDistance(dot, point) < minDistance + TIE_DISTANCE)
    .map(dot => dot.event)
}
