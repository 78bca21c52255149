import type { Rect } from '@/types/geometry'

/** Positions a view at `rect` in the canvas. */
export const toRectStyle = ({ x, y, width, height }: Rect) =>
  ({ position: 'absolute', left: x, top: y, width, height }) as const
