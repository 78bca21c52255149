import type { Point } from './geometry'
import type { Mode } from './mode'

export const DRAWING_POINT_COUNT = 200

export interface Drawing {
  mode: Mode
  /** Evenly spaced points, divided by the longer side of the canvas so that they lie in 0–1. */
  points: Point[]
  /** Arc length, in the unit of `points`. */
  length: number
  /** ISO 8601 instant. */
  updatedAt: string
}

export type DrawingsByMode = Partial<Record<Mode, Drawing>>
