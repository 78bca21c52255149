import { DRAWING_POINT_COUNT } from '@/types/drawing'
import type { Point } from '@/types/geometry'
import { resamplePolyline } from '@/utils/polyline'

const { PI, sin, cos, abs } = Math
const SAMPLE_COUNT = 600

/** Each curve maps 0–1 to a position on a portrait canvas of 0.75 × 1. */
const CURVES = {
  horizontal: t => [0.05 + 0.65 * t, 0.5 + 0.004 * sin(5 * PI * t)],
  vertical: t => [0.375 + 0.004 * sin(5 * PI * t), 0.05 + 0.9 * t],
  diagonal: t => [0.08 + 0.6 * t, 0.08 + 0.84 * t],
  sCurve: t => [0.375 + 0.28 * cos(2.6 * PI * t + 0.2 * PI), 0.06 + 0.88 * t],
  circle: t => [
    0.375 + 0.3 * sin(1.9 * PI * t + 0.05 * PI),
    0.5 - 0.3 * cos(1.9 * PI * t + 0.05 * PI),
  ],
  spiral: t => [
    0.375 + (0.34 - 0.29 * t) * sin(5 * PI * t),
    0.5 - (0.44 - 0.37 * t) * cos(5 * PI * t),
  ],
  zigzag: t => [0.68 - 0.6 * abs(((5 * t) % 2) - 1), 0.08 + 0.84 * t],
  figureEight: t => [
    0.375 + 0.28 * sin(3.88 * PI * t + 0.06 * PI),
    0.5 - 0.42 * cos(1.94 * PI * t + 0.03 * PI),
  ],
  heart: t => {
    const angle = 2 * PI * (0.03 + 0.94 * t)
    const height = 13 * cos(angle) - 5 * cos(2 * angle) - 2 * cos(3 * angle) - cos(4 * angle)
    return [0.375 + 0.32 * sin(angle) ** 3, 0.45 - 0.02 * height]
  },
} satisfies Record<string, (t: number) => [number, number]>

export type DrawingName = keyof typeof CURVES

export const DRAWING_NAMES = Object.keys(CURVES) as DrawingName[]

/** Returns the `points` of a `Drawing`. */
export const createDrawingPoints = (name: DrawingName): Point[] => {
  const samples = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const [x, y] = CURVES[name](index / SAMPLE_COUNT)
    return { x, y }
  })
  return resamplePolyline(samples, DRAWING_POINT_COUNT)
}
