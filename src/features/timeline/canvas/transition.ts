import type { Point } from '@/types/geometry'
import { interpolatePoint } from '@/utils/polyline'

/** How a picture enters: over the same line, from another mode's line, or drawing itself in. */
export type Transition =
  { kind: 'fade' } | { kind: 'morph'; from: readonly Point[] } | { kind: 'draw' }

export const FADE: Transition = { kind: 'fade' }

/** `from` and `to` have the same number of points. */
export const interpolateLines = (
  from: readonly Point[],
  to: readonly Point[],
  progress: number,
): Point[] => {
  'worklet'
  return to.map((point, index) => interpolatePoint(from[index], point, progress))
}
