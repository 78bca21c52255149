import type { Point, Rect, Size } from '@/types/geometry'
import { getNormalAtFraction, getPointAtFraction, movePoint } from '@/utils/polyline'
import { getRectBeyond } from './geometry/rects'
import { getTextMetrics, measureText } from './text/textWidth'
import type { LayoutStyle } from './types'

const PADDING_X = 6
const PADDING_Y = 3

/** Distances from the end of the tick, and turns from its direction in radians, best first. */
const GAPS = [3, 9, 17]
const TURNS = [0, 0.55, -0.55]

export const getBadgeSize = (timeText: string, style: LayoutStyle): Size => {
  const metrics = getTextMetrics('captionStrong', style.fontScale)
  return {
    width: measureText(timeText, metrics) + 2 * PADDING_X,
    height: metrics.lineHeight + 2 * PADDING_Y,
  }
}

/** Returns the first position for the badge, at either end of the tick, that `isFree` accepts. */
export const findBadgeRect = (
  line: readonly Point[],
  fraction: number,
  style: LayoutStyle,
  size: Size,
  isFree: (rect: Rect) => boolean,
): Rect | null => {
  const center = getPointAtFraction(line, fraction)
  const normal = getNormalAtFraction(line, fraction)
  for (const gap of GAPS) {
    for (const turn of TURNS) {
      for (const side of [-1, 1]) {
        const tickEnd = movePoint(center, normal, (side * style.tickLength) / 2)
        const angle = Math.atan2(side * normal.y, side * normal.x) + turn
        const direction = { x: Math.cos(angle), y: Math.sin(angle) }
        const rect = getRectBeyond(movePoint(tickEnd, direction, gap), direction, size)
        if (isFree(rect)) return rect
      }
    }
  }
  return null
}
