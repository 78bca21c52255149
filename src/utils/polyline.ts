import type { Point, Rect, Size } from '@/types/geometry'

export const getDistance = (from: Point, to: Point): number => {
  const deltaX = to.x - from.x
  const deltaY = to.y - from.y
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY)
}

/** Moves `point` by `distance` along the unit vector `direction`. */
export const movePoint = (point: Point, direction: Point, distance: number): Point => ({
  x: point.x + direction.x * distance,
  y: point.y + direction.y * distance,
})

export const getPolylineLength = (points: readonly Point[]): number => {
  let length = 0
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index])
  }
  return length
}

export const interpolatePoint = (from: Point, to: Point, ratio: number): Point => {
  'worklet'
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio }
}

/** Returns `count` (2 or more) points at equal arc lengths, including both end points. */
export const resamplePolyline = (points: readonly Point[], count: number): Point[] => {
  if (points.length === 0) return []
  const spacing = getPolylineLength(points) / (count - 1)
  const samples = [points[0]]
  let segmentStart = 0
  for (let index = 1; index < points.length; index++) {
    const segmentLength = getDistance(points[index - 1], points[index])
    while (samples.length < count - 1 && samples.length * spacing < segmentStart + segmentLength) {
      const ratio = (samples.length * spacing - segmentStart) / segmentLength
      samples.push(interpolatePoint(points[index - 1], points[index], ratio))
    }
    segmentStart += segmentLength
  }
  while (samples.length < count) samples.push(points[points.length - 1])
  return samples
}

/** `evenPoints` holds two or more evenly spaced points. `fraction` is clamped to 0–1. */
export const getPointAtFraction = (evenPoints: readonly Point[], fraction: number): Point => {
  'worklet'
  const lastIndex = evenPoints.length - 1
  const position = fraction * lastIndex
  const index = Math.floor(position)
  if (index < 0) return evenPoints[0]
  if (index >= lastIndex) return evenPoints[lastIndex]
  return interpolatePoint(evenPoints[index], evenPoints[index + 1], position - index)
}

/**
 * Returns the unit normal on the left of the direction of travel: it points up on a line drawn
 * from left to right. Where the line reverses exactly, the incoming direction is used.
 * The direction is that of the chord from `fraction - step` to `fraction + step`.
 */
export const getNormalAtFraction = (
  evenPoints: readonly Point[],
  fraction: number,
  step = 1 / (evenPoints.length - 1),
): Point => {
  const from = getPointAtFraction(evenPoints, fraction - step)
  const to = getPointAtFraction(evenPoints, fraction + step)
  const length = getDistance(from, to)
  if (length > 1e-9) return { x: (to.y - from.y) / length, y: (from.x - to.x) / length }
  return fraction >= step && step > 1e-9
    ? getNormalAtFraction(evenPoints, fraction - step / 2, step / 2)
    : { x: 0, y: -1 }
}

/** Returns the part of the line between two fractions, with interpolated end points. */
export const slicePolyline = (
  evenPoints: readonly Point[],
  startFraction: number,
  endFraction: number,
): Point[] => {
  const lastIndex = evenPoints.length - 1
  return [
    getPointAtFraction(evenPoints, startFraction),
    ...evenPoints.slice(
      Math.floor(Math.max(0, startFraction) * lastIndex) + 1,
      Math.ceil(Math.max(0, endFraction) * lastIndex),
    ),
    getPointAtFraction(evenPoints, endFraction),
  ]
}

export const getBounds = (points: readonly Point[]): Rect => {
  let left = Infinity
  let top = Infinity
  let right = -Infinity
  let bottom = -Infinity
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index]
    if (x < left) left = x
    if (x > right) right = x
    if (y < top) top = y
    if (y > bottom) bottom = y
  }
  return { x: left, y: top, width: right - left, height: bottom - top }
}

/** Centres the bounding box of `points` in `rect`, at the largest uniform scale that fits. */
export const fitPolyline = (points: readonly Point[], rect: Rect): Point[] => {
  const bounds = getBounds(points)
  const maxScale = Math.min(
    bounds.width > 0 ? rect.width / bounds.width : Infinity,
    bounds.height > 0 ? rect.height / bounds.height : Infinity,
  )
  const scale = Number.isFinite(maxScale) ? maxScale : 0
  const offsetX = rect.x + rect.width / 2 - (bounds.x + bounds.width / 2) * scale
  const offsetY = rect.y + rect.height / 2 - (bounds.y + bounds.height / 2) * scale
  return points.map(point => ({ x: offsetX + point.x * scale, y: offsetY + point.y * scale }))
}

/** Returns the normalised points of a `Drawing` at the position where they were drawn on `canvas`. */
export const scaleToCanvas = (points: readonly Point[], canvas: Size): Point[] => {
  const scale = Math.max(canvas.width, canvas.height)
  return points.map(({ x, y }) => ({ x: x * scale, y: y * scale }))
}

/** Returns SVG path data, with coordinates rounded to two decimals. */
export const toSvgPath = (points: readonly Point[]): string => {
  'worklet'
  let path = ''
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index]
    path += `${index === 0 ? 'M' : 'L'}${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`
  }
  return path
}
