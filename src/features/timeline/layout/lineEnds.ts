import type { Point } from '@/types/geometry'
import { getDistance } from '@/utils/polyline'
import type { LineEnds } from './types'

const BARB_ANGLE = (38 * Math.PI) / 180

const getBarbLength = (lineWidth: number): number => 2.4 * lineWidth + 1.5

/** Returns the ring at the start and the arrowhead at the end of `line`. */
export const getLineEnds = (line: readonly Point[], lineWidth: number): LineEnds => {
  const tip = line[line.length - 1]
  const barbLength = getBarbLength(lineWidth)
  // The arrow follows the chord of its own length, so a hook at the very end does not turn it.
  let baseIndex = line.length - 2
  while (baseIndex > 0 && getDistance(line[baseIndex], tip) < barbLength) baseIndex--
  const backAngle = Math.atan2(line[baseIndex].y - tip.y, line[baseIndex].x - tip.x)
  const getBarb = (angle: number): Point => ({
    x: tip.x + Math.cos(angle) * barbLength,
    y: tip.y + Math.sin(angle) * barbLength,
  })
  return {
    startRing: { ...line[0], radius: lineWidth + 1.25, strokeWidth: (2 * lineWidth) / 3 },
    arrowhead: [getBarb(backAngle - BARB_ANGLE), tip, getBarb(backAngle + BARB_ANGLE)],
  }
}
