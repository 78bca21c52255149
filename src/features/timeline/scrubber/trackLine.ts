import type { Point } from '@/types/geometry'

export interface LinePosition {
  fraction: number
  /** From the line to the queried point, in points. */
  distance: number
}

/** Arc length, in points, that is searched on each side of the marker of a resting finger. */
const MIN_SEARCH_LENGTH = 16
/** Around a bend, the arc to the finger is longer than the straight distance. */
const SEARCH_LENGTH_RATIO = 1.6

const projectOntoSegments = (
  line: readonly Point[],
  point: Point,
  firstIndex: number,
  lastIndex: number,
): LinePosition => {
  'worklet'
  const nearest = { fraction: 0, distance: Infinity }
  for (
    let index = Math.max(0, firstIndex);
    index <= Math.min(line.length - 2, lastIndex);
    index++
  ) {
    const { x, y } = line[index]
    const deltaX = line[index + 1].x - x
    const deltaY = line[index + 1].y - y
    const projection =
      ((point.x - x) * deltaX + (point.y - y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1)
    const ratio = Math.min(1, Math.max(0, projection))
    const distance = Math.hypot(x + deltaX * ratio - point.x, y + deltaY * ratio - point.y)
    if (distance < nearest.distance) {
      nearest.distance = distance
      nearest.fraction = (index + ratio) / (line.length - 1)
    }
  }
  return nearest
}

export const findNearestPosition = (line: readonly Point[], point: Point): LinePosition => {
  'worklet'
  return projectOntoSegments(line, point, 0, line.length)
}

/**
 * Moves a marker from `fraction` towards `point`. Only the neighbouring arc is searched, so the
 * marker stays on its own branch where the line crosses itself.
 */
export const followLine = (
  line: readonly Point[],
  lineLength: number,
  fraction: number,
  point: Point,
): number => {
  'worklet'
  const index = Math.round(fraction * (line.length - 1))
  const distance = Math.hypot(line[index].x - point.x, line[index].y - point.y)
  const searchLength = MIN_SEARCH_LENGTH + SEARCH_LENGTH_RATIO * distance
  const reach = Math.ceil((searchLength / lineLength) * line.length)
  return projectOntoSegments(line, point, index - reach, index + reach).fraction
}
