import type { Point, Rect, Size } from '@/types/geometry'
import type { OccupancyGrid } from './OccupancyGrid'

/** A diagonal stroke is covered with boxes whose shorter side is about this long. */
const MAX_BOX_THICKNESS = 6

/** Keeps an edge that lies exactly on a cell boundary out of the next cell. */
const EDGE_EPSILON = 0.001

export const fillRect = (grid: OccupancyGrid, rect: Rect, paddingX = 0, paddingY = 0): void =>
  grid.fillBox(
    rect.x - paddingX,
    rect.y - paddingY,
    rect.x + rect.width + paddingX - EDGE_EPSILON,
    rect.y + rect.height + paddingY - EDGE_EPSILON,
  )

export const fillSideMargins = (
  grid: OccupancyGrid,
  { width, height }: Size,
  margin: number,
): void => {
  if (margin === 0) return
  fillRect(grid, { x: 0, y: 0, width: margin, height })
  fillRect(grid, { x: width - margin, y: 0, width: margin, height })
}

/** Covers the circle with a wide and a tall box. */
export const fillCircle = (grid: OccupancyGrid, { x, y }: Point, radius: number): void => {
  const inset = radius * Math.SQRT1_2
  grid.fillBox(x - radius, y - inset, x + radius, y + inset)
  grid.fillBox(x - inset, y - radius, x + inset, y + radius)
}

export const fillSegment = (
  grid: OccupancyGrid,
  from: Point,
  to: Point,
  radius: number,
  maxBoxThickness = MAX_BOX_THICKNESS,
): void => {
  const deltaX = to.x - from.x
  const deltaY = to.y - from.y
  const boxCount = Math.ceil(Math.min(Math.abs(deltaX), Math.abs(deltaY)) / maxBoxThickness) || 1
  const stepX = deltaX / boxCount
  const stepY = deltaY / boxCount
  const width = Math.abs(stepX) + 2 * radius
  const height = Math.abs(stepY) + 2 * radius
  let left = (stepX < 0 ? from.x + stepX : from.x) - radius
  let top = (stepY < 0 ? from.y + stepY : from.y) - radius
  for (let index = 0; index < boxCount; index++, left += stepX, top += stepY) {
    grid.fillBox(left, top, left + width, top + height)
  }
}

/** Covers each run of nearly horizontal or vertical segments with one box. */
export const fillPolyline = (
  grid: OccupancyGrid,
  points: readonly Point[],
  radius: number,
  maxBoxThickness = MAX_BOX_THICKNESS,
): void => {
  let index = 0
  while (index < points.length - 1) {
    const startIndex = index
    let left = points[index].x
    let top = points[index].y
    let right = left
    let bottom = top
    for (; index < points.length - 1; index++) {
      const { x, y } = points[index + 1]
      const nextLeft = x < left ? x : left
      const nextRight = x > right ? x : right
      const nextTop = y < top ? y : top
      const nextBottom = y > bottom ? y : bottom
      if (nextRight - nextLeft > maxBoxThickness && nextBottom - nextTop > maxBoxThickness) {
        break
      }
      left = nextLeft
      right = nextRight
      top = nextTop
      bottom = nextBottom
    }
    if (index > startIndex) {
      grid.fillBox(left - radius, top - radius, right + radius, bottom + radius)
    } else fillSegment(grid, points[index], points[++index], radius, maxBoxThickness)
  }
}
