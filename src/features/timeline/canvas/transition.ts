import type { Point } from '@/types/geometry'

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
  return to.map(({ x, y }, index) => ({
    x: from[index].x + (x - from[index].x) * progress,
    y: from[index].y + (y - from[index].y) * progress,
  }))
}
