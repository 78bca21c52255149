import type { Point } from '@/types/geometry'
import type { StoredWidgetSnapshot, WidgetLayout } from '@/types/widget'
import { getDistance, getPointAtFraction, slicePolyline } from '@/utils/polyline'
import { containsTime, getFraction } from '@/utils/timeRange'

/** The line of one layout, divided at the current time. */
export interface LineProgress {
  fraction: number
  nowPoint: Point
  elapsed: Point[]
  remaining: Point[]
  /** The two ends of the now tick; empty outside the period. */
  tick: Point[]
}

const getTick = (line: Point[], fraction: number, length: number): Point[] => {
  const index = Math.min(Math.floor(fraction * (line.length - 1)), line.length - 2)
  const [from, to] = [line[index], line[index + 1]]
  const distance = getDistance(from, to)
  const [dx, dy] = distance > 0 ? [(to.x - from.x) / distance, (to.y - from.y) / distance] : [1, 0]
  const { x, y } = getPointAtFraction(line, fraction)
  return [-length / 2, length / 2].map(offset => ({ x: x - dy * offset, y: y + dx * offset }))
}

/** `snapshot` is null for the fallback, which has no elapsed part and no tick. */
export const getLineProgress = (
  points: readonly Point[],
  layout: WidgetLayout,
  snapshot: StoredWidgetSnapshot | null,
  now: number,
): LineProgress => {
  const { scale, x, y } = layout.line
  const line = points.map(point => ({ x: point.x * scale + x, y: point.y * scale + y }))
  const period = snapshot && {
    start: Date.parse(snapshot.periodStart),
    end: Date.parse(snapshot.periodEnd),
  }
  const fraction = period ? getFraction(period, now) : 0
  return {
    fraction,
    nowPoint: getPointAtFraction(line, fraction),
    elapsed: fraction > 0 ? slicePolyline(line, 0, fraction) : [],
    remaining: fraction < 1 ? slicePolyline(line, fraction, 1) : [],
    tick: period && containsTime(period, now) ? getTick(line, fraction, layout.tickLength) : [],
  }
}
