import type { Point, Rect } from '@/types/geometry'
import { fitPolyline, getBounds, scaleToCanvas } from '@/utils/polyline'
import { getDistanceToRect } from './geometry/rects'
import { getTextMetrics } from './text/textWidth'
import type { TimelineLayoutInput } from './types'

/** Fractions of the viewport left around the drawing for names, lanes and stacks. */
const MARGIN_RATIO_X = 0.115
const MARGIN_RATIO_Y = 0.085

/** A viewport up to this width has no space for names on both sides of the drawing. */
const MAX_NARROW_WIDTH = 200

/** The width of a column of shortened names, in font sizes. */
const LABEL_COLUMN_IN_EMS = 5.6

/**
 * In a narrow viewport, returns an area at its left edge that leaves one column for names. A wide
 * drawing has space above and below it, and keeps `area`.
 */
const leaveLabelColumn = (input: TimelineLayoutInput, area: Rect, clearance: number): Rect => {
  const { points, viewport, style } = input
  const columnWidth = LABEL_COLUMN_IN_EMS * getTextMetrics('label', style.fontScale).fontSize
  if (!style.showsLabels || viewport.width > MAX_NARROW_WIDTH) return area
  const bounds = getBounds(points)
  if (bounds.width > 2 * bounds.height) return area
  const width = (area.height * bounds.width) / (bounds.height || 1)

  return {
    ...area,
    x: clearance,
    width: Math.min(width, Math.max(area.width / 2, viewport.width - columnWidth - 2 * clearance)),
  }
}

/** Moves the top or bottom edge of `area` past `obstacle`, whichever keeps more height. */
const excludeRect = (area: Rect, obstacle: Rect, clearance: number): Rect => {
  const topBelow = obstacle.y + obstacle.height + clearance
  const heightBelow = area.y + area.height - topBelow
  const heightAbove = obstacle.y - clearance - area.y
  if (Math.max(heightBelow, heightAbove) < area.height / 2) return area
  return heightBelow > heightAbove
    ? { ...area, y: Math.max(area.y, topBelow), height: Math.min(area.height, heightBelow) }
    : { ...area, height: Math.min(area.height, heightAbove) }
}

/**
 * Returns the drawing in viewport coordinates. The result does not depend on the events, so the
 * line stays in place from one period to the next.
 */
export const fitLine = (input: TimelineLayoutInput): Point[] => {
  const { points, viewport, style, reservedRects = [] } = input
  if (input.fit === 'canvas') return scaleToCanvas(points, viewport)

  const clearance = Math.max(style.tickLength / 2, style.maxDotRadius) + 1
  const getMargin = (extent: number, ratio: number): number =>
    Math.min(extent / 2, Math.max(clearance, style.showsLabels ? extent * ratio : 0))
  const x = getMargin(viewport.width, MARGIN_RATIO_X)
  const y = getMargin(viewport.height, MARGIN_RATIO_Y)
  let area = leaveLabelColumn(
    input,
    { x, y, width: viewport.width - 2 * x, height: viewport.height - 2 * y },
    clearance,
  )
  let line = fitPolyline(points, area)
  for (const rect of reservedRects) {
    if (!line.some(point => getDistanceToRect(point, rect) < clearance)) continue
    area = excludeRect(area, rect, clearance)
    line = fitPolyline(points, area)
  }
  return line
}
