import type { Point, Rect, Size } from '@/types/geometry'
import { clampValue } from '@/utils/number'
import type { Segment } from '../types'

/** Returns 0 for a point inside `rect`. */
export const getDistanceToRect = (point: Point, rect: Rect): number => {
  const deltaX = point.x - clampValue(point.x, rect.x, rect.x + rect.width)
  const deltaY = point.y - clampValue(point.y, rect.y, rect.y + rect.height)
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY)
}

export const getGapBetweenRects = (first: Rect, second: Rect): number =>
  Math.max(
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height,
  )

export const isInsideViewport = ({ x, y }: Point, viewport: Size, margin: number): boolean =>
  x >= margin && y >= margin && x <= viewport.width - margin && y <= viewport.height - margin

/** Returns the rectangle of `size` that lies beyond `anchor` in the unit vector `direction`. */
export const getRectBeyond = (anchor: Point, direction: Point, { width, height }: Size): Rect => ({
  x: anchor.x + ((clampValue(1.6 * direction.x, -1, 1) - 1) * width) / 2,
  y: anchor.y + ((clampValue(1.6 * direction.y, -1, 1) - 1) * height) / 2,
  width,
  height,
})

export const crossesRect = ({ from, to }: Segment, { x, y, width, height }: Rect): boolean => {
  if (Math.max(from.x, to.x) < x || Math.min(from.x, to.x) > x + width) return false
  if (Math.max(from.y, to.y) < y || Math.min(from.y, to.y) > y + height) return false
  // The segment's line passes through the rectangle if it is no further from the centre than a corner.
  const deltaX = to.x - from.x
  const deltaY = to.y - from.y
  const centerOffset = deltaX * (y + height / 2 - from.y) - deltaY * (x + width / 2 - from.x)
  return 2 * Math.abs(centerOffset) <= Math.abs(deltaX) * height + Math.abs(deltaY) * width
}
