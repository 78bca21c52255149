import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import type { TimelineEvent } from '@/types/calendar'
import type { Point } from '@/types/geometry'
import { getDistance } from '@/utils/polyline'
import { getDistanceToRect } from './geometry/rects'
import type { TimelineLayout } from './types'

const TAP_RADIUS = MIN_TOUCH_SIZE / 2

/** Targets whose distances from a tap differ by less than this are equally near. */
const TIE_DISTANCE = 3

/** Extends a one-line label to the minimum touch height, where no dot is near. */
const LABEL_TAP_MARGIN = 14

/** Returns the nearest of `items` within `maxDistance`, with those that are equally near. */
const findNearest = <Item>(
  items: readonly Item[],
  measureDistance: (item: Item) => number,
  maxDistance: number,
): Item[] => {
  const nearbyItems = items.filter(item => measureDistance(item) <= maxDistance)
  const minDistance = nearbyItems.reduce(
    (distance, item) => Math.min(distance, measureDistance(item)),
    Infinity,
  )
  return nearbyItems.filter(item => measureDistance(item) < minDistance + TIE_DISTANCE)
}

/**
 * Returns the event whose label contains `point`; otherwise the event of the nearest dot within
 * 22 pt, or all that are equally near, in time order; otherwise that of a label close by.
 */
export const findEventsAtPoint = (layout: TimelineLayout, point: Point): TimelineEvent[] => {
  const label = layout.labels.find(candidate => getDistanceToRect(point, candidate) === 0)
  if (label) return [label.event]
  const dots = findNearest(layout.events, dot => getDistance(dot, point), TAP_RADIUS)
  const targets =
    dots.length > 0
      ? dots
      : findNearest(layout.labels, rect => getDistanceToRect(point, rect), LABEL_TAP_MARGIN)
  return targets.map(target => target.event)
}
