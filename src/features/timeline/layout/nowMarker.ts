import { getNormalAtFraction, getPointAtFraction } from '@/utils/polyline'
import type { NowMarker, TimelineLayout } from './types'

export const placeNowMarker = (
  layout: TimelineLayout,
  fraction: number,
  timeText: string,
): NowMarker => {
  const { x, y } = getPointAtFraction(layout.line, fraction)
  const normal = getNormalAtFraction(layout.line, fraction)
  const reach = layout.style.tickLength / 2
  const width = timeText.length * 6.5 * layout.style.fontScale + 12
  const height = 13 * layout.style.fontScale + 6
  const centerX = x - normal.x * (reach + 4 + width / 2)
  const centerY = y - normal.y * (reach + 4 + height / 2)
  return {
    tick: {
      from: { x: x - normal.x * reach, y: y - normal.y * reach },
      to: { x: x + normal.x * reach, y: y + normal.y * reach },
    },
    badgeRect: { x: centerX - width / 2, y: centerY - height / 2, width, height },
  }
}
