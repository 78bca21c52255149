import { DRAWING_POINT_COUNT } from '@/types/drawing'
import type { Point, Size } from '@/types/geometry'
import { clampValue } from '@/utils/number'
import { getPolylineLength, resamplePolyline } from '@/utils/polyline'

/** The shortest accepted stroke, as a fraction of the canvas diagonal. */
const MIN_LENGTH_RATIO = 0.15

/**
 * The stroke is resampled at this spacing (in points) before it is averaged, so that the window
 * covers the same distance at any finger speed and does not shrink a sparse, fast stroke.
 */
const SAMPLE_SPACING = 3
const MAX_SAMPLE_COUNT = 2000

/** Samples on each side of the centre of the moving average. */
const WINDOW_RADIUS = 3

const clampPoint = (point: Point, canvas: Size): Point => ({
  x: clampValue(point.x, 0, canvas.width),
  y: clampValue(point.y, 0, canvas.height),
})

/** Applies a centred moving average. The window narrows at the ends, which keeps both in place. */
const smoothPoints = (points: readonly Point[]): Point[] =>
  points.map((_, index) => {
    const radius = Math.min(WINDOW_RADIUS, index, points.length - 1 - index)
    let sumX = 0
    let sumY = 0
    for (let offset = -radius; offset <= radius; offset++) {
      sumX += points[index + offset].x
      sumY += points[index + offset].y
    }
    return { x: sumX / (2 * radius + 1), y: sumY / (2 * radius + 1) }
  })

/**
 * Converts touch positions to the points of a `Drawing`: smoothed, evenly spaced and divided by
 * the longer side of `canvas`. Returns null for a stroke under 15% of the canvas diagonal.
 */
export const processStroke = (touchPoints: readonly Point[], canvas: Size): Point[] | null => {
  const clampedPoints = touchPoints.map(point => clampPoint(point, canvas))
  const segmentCount = Math.ceil(getPolylineLength(clampedPoints) / SAMPLE_SPACING)
  if (segmentCount === 0) return null

  const samples = resamplePolyline(clampedPoints, Math.min(MAX_SAMPLE_COUNT, segmentCount + 1))
  // Two passes weight the window triangularly, which removes the ripple that one pass leaves.
  const smoothedPoints = smoothPoints(smoothPoints(samples))
  const minLength = MIN_LENGTH_RATIO * Math.hypot(canvas.width, canvas.height)
  if (getPolylineLength(smoothedPoints) < minLength) return null

  const longerSide = Math.max(canvas.width, canvas.height)
  return resamplePolyline(smoothedPoints, DRAWING_POINT_COUNT).map(point => ({
    x: Math.min(1, point.x / longerSide),
    y: Math.min(1, point.y / longerSide),
  }))
}
