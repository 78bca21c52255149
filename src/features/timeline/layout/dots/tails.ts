import type { TimelineEvent } from '@/types/calendar'
import type { Point, Size } from '@/types/geometry'
import { clampValue } from '@/utils/number'
import {
  getDistance,
  getNormalAtFraction,
  getPointAtFraction,
  movePoint,
  slicePolyline,
} from '@/utils/polyline'
import { DAY_MS } from '@/utils/timeRange'
import { isNearLine, type Track } from '../geometry/track'
import type { PlacedEvent } from '../types'

export const MIN_TAIL_LENGTH = 4

/** The distance between the vertices of a tail beside the line. */
const SAMPLE_SPACING = 11
const MAX_SUBDIVISION_DEPTH = 3

/** An all-day event has a tail from two days on. One day can last 25 hours. */
export const hasTail = (event: TimelineEvent): boolean =>
  event.end - event.start > (event.allDay ? 1.5 * DAY_MS : 0)

/** Lanes follow a normal that is averaged over their offset, which rounds the line's corners. */
export const getLanePoint = (track: Track, fraction: number, offset: number): Point => {
  const point = getPointAtFraction(track.line, fraction)
  if (offset === 0) return point
  const step = Math.max(1 / track.line.length, Math.abs(offset) / (2 * track.length))
  return movePoint(point, getNormalAtFraction(track.line, fraction, step), offset)
}

export const isOnLine = (track: Track, dot: PlacedEvent): boolean =>
  getDistance(dot, getPointAtFraction(track.line, dot.startFraction)) === 0

/** Outside a corner the curve is longer than the line, and needs more vertices to stay round. */
const sampleOffsetCurve = (track: Track, start: number, end: number, offset: number): Point[] => {
  const points = [getLanePoint(track, start, offset)]
  const addVertex = (fromFraction: number, fraction: number, depth: number): void => {
    const point = getLanePoint(track, fraction, offset)
    if (
      depth === MAX_SUBDIVISION_DEPTH ||
      getDistance(points[points.length - 1], point) < 1.25 * SAMPLE_SPACING
    ) {
      points.push(point)
      return
    }
    addVertex(fromFraction, (fromFraction + fraction) / 2, depth + 1)
    addVertex((fromFraction + fraction) / 2, fraction, depth + 1)
  }
  const stepCount = Math.ceil(((end - start) * track.length) / SAMPLE_SPACING) || 1
  const span = (end - start) / stepCount
  for (let step = 0; step < stepCount; step++) {
    addVertex(start + step * span, start + (step + 1) * span, 0)
  }
  return points
}

const hasSharpTurn = (points: readonly Point[]): boolean =>
  points.some((point, index) => {
    if (index < 2) return false
    const corner = points[index - 1]
    const previous = points[index - 2]
    return (
      (point.x - corner.x) * (corner.x - previous.x) +
        (point.y - corner.y) * (corner.y - previous.y) <=
      0
    )
  })

/**
 * Returns the curve at `offset` from the line. Inside a sharp corner that curve doubles back in a
 * loop; the vertices of the loop are too near the line, and leaving them out cuts the corner.
 */
const getOffsetCurve = (track: Track, start: number, end: number, offset: number): Point[] => {
  const points = sampleOffsetCurve(track, start, end, offset)
  if (!hasSharpTurn(points)) return points
  const clearance = 0.85 * Math.abs(offset)
  const reach = (4 * Math.abs(offset)) / track.length
  const clearPoints = points.filter(
    (point, index) =>
      index === 0 || !isNearLine(track, point, clearance, start - reach, end + reach),
  )
  return clearPoints.length > 1 ? clearPoints : points.slice(0, 2)
}

/** A short tail is a copy of the line, so that it keeps its length inside a bend. */
const getTranslatedCurve = (track: Track, start: number, end: number, offset: number): Point[] => {
  const from = getPointAtFraction(track.line, start)
  const shifted = getLanePoint(track, start, offset)
  return slicePolyline(track.line, start, end).map(({ x, y }) => ({
    x: x + shifted.x - from.x,
    y: y + shifted.y - from.y,
  }))
}

interface TailOptions {
  startFraction: number
  endFraction: number
  offset: number
  minLength: number
  width: number
}

/** A tail shorter than `minLength` is extended forward, or backward at the end of the line. */
export const getTailPoints = (track: Track, viewport: Size, options: TailOptions): Point[] => {
  const minSpan = Math.min(1, options.minLength / track.length)
  const start = Math.min(options.startFraction, 1 - minSpan)
  const end = Math.max(options.endFraction, start + minSpan)
  if (options.offset === 0) return slicePolyline(track.line, start, end)
  const getCurve =
    (end - start) * track.length <= SAMPLE_SPACING ? getTranslatedCurve : getOffsetCurve
  const margin = options.width / 2
  return getCurve(track, start, end, options.offset).map(({ x, y }) => ({
    x: clampValue(x, margin, viewport.width - margin),
    y: clampValue(y, margin, viewport.height - margin),
  }))
}
