import type { Point, Rect } from '@/types/geometry'
import { CELL_SIZE, type OccupancyGrid } from '../geometry/OccupancyGrid'
import { LABEL_PADDING, TEXT_GAP } from '../obstacles'
import { measureTruncatedText, type TextMetrics } from '../text/textWidth'
import type { PlacedLabel } from '../types'

const MAX_WIDTH_IN_EMS = 17

/** The share of a change of width that moves the left edge. */
const LEFT_SHARES = { left: 0, center: 0.5, right: 1 }

/** Returns the free widths beside a label that `grid` holds, on the sides away from its dot. */
const measureFreeWidths = (label: PlacedLabel, grid: OccupancyGrid, reach: number) => {
  const { x, y, width, height, align } = label
  const bottom = y + height - 1
  // Each span starts in the first cell beyond the label's own.
  const leftSpan =
    align !== 'left' && grid.findSpan(x - LABEL_PADDING - CELL_SIZE, y, bottom, reach, 0)
  const rightSpan =
    align !== 'right' && grid.findSpan(x + width + LABEL_PADDING + 1, y, bottom, 0, reach)
  return {
    leftFreeWidth: leftSpan ? Math.max(0, x - leftSpan.left - TEXT_GAP) : 0,
    rightFreeWidth: rightSpan ? Math.max(0, rightSpan.right - TEXT_GAP - x - width) : 0,
  }
}

/**
 * Returns the rectangle of a truncated `label`, widened into the free space. If the title still does
 * not fit, the rectangle ends at a whole character, so that no gap is left beside the dot.
 */
export const getWidenedRect = (
  label: PlacedLabel,
  titleWidth: number,
  metrics: TextMetrics,
  grid: OccupancyGrid,
): Rect => {
  const maxWidth = Math.min(titleWidth, Math.round(MAX_WIDTH_IN_EMS * metrics.fontSize))
  const { leftFreeWidth, rightFreeWidth } = measureFreeWidths(label, grid, maxWidth)
  const availableWidth = Math.min(maxWidth, label.width + leftFreeWidth + rightFreeWidth)
  const width =
    availableWidth < titleWidth
      ? measureTruncatedText(label.event.title, availableWidth, metrics)
      : titleWidth
  const growth = width - label.width
  const leftShare =
    growth > 0 ? leftFreeWidth / (leftFreeWidth + rightFreeWidth) : LEFT_SHARES[label.align]
  return { x: label.x - Math.round(growth * leftShare), y: label.y, width, height: label.height }
}

/** Returns the rectangle of `label` with one more row, away from `dot`; null if that is taken. */
export const getTallerRect = (
  label: PlacedLabel,
  dot: Point,
  rowHeight: number,
  grid: OccupancyGrid,
): Rect | null => {
  const { x, y, width, height } = label
  const isAbove = y + height < dot.y
  // One more free cell keeps the new row nearer to its own title than to the next label.
  const clearHeight = rowHeight + CELL_SIZE
  const top = isAbove ? y - clearHeight : Math.ceil((y + height) / CELL_SIZE) * CELL_SIZE
  const bottom = isAbove ? Math.floor(y / CELL_SIZE) * CELL_SIZE : top + clearHeight
  if (!grid.isBoxFree(x - 1, top, x + width + 1, bottom - 1)) return null
  return { x, y: isAbove ? y - rowHeight : y, width, height: height + rowHeight }
}
