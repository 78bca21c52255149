import { DRAWING_POINT_COUNT } from '@/types/drawing'
import type { Point, Size } from '@/types/geometry'
import { fitPolyline } from '@/utils/polyline'

export interface Preset {
  name: string
  /** At an arbitrary scale and position. */
  points: Point[]
}

const TURN = 2 * Math.PI
/** The free border around a preset, as a fraction of the canvas's shorter side. */
const MARGIN_RATIO = 0.14

/** Samples `getPoint` for `t` from 0 to 1. */
const sampleCurve = (getPoint: (t: number) => Point): Point[] =>
  Array.from({ length: DRAWING_POINT_COUNT }, (_, index) =>
    getPoint(index / (DRAWING_POINT_COUNT - 1)),
  )

/** `turns` is measured clockwise from the top, as on a clock face. */
const getClockPoint = (turns: number, radius = 1): Point => ({
  x: radius * Math.sin(turns * TURN),
  y: -radius * Math.cos(turns * TURN),
})

/** The wave runs downward, which gives it the most length on a phone. */
const getWavePoint = (t: number): Point => {
  const phase = (0.08 + 1.3 * t) * TURN
  // The second harmonic rounds the bends.
  return { x: -0.32 * Math.cos(phase), y: t + 0.04 * Math.sin(2 * phase) }
}

export const PRESETS: readonly Preset[] = [
  { name: 'Line', points: sampleCurve(t => ({ x: t, y: 0 })) },
  { name: 'Wave', points: sampleCurve(getWavePoint) },
  { name: 'Ring', points: sampleCurve(t => getClockPoint(0.03 + 0.94 * t)) },
  { name: 'Spiral', points: sampleCurve(t => getClockPoint(1.85 * t, 1 - 0.78 * t)) },
  { name: 'Arch', points: sampleCurve(t => getClockPoint(0.5 * t - 0.25)) },
]

/** Returns the touch points of `preset` as if it had been drawn in the middle of `canvas`. */
export const toPresetStroke = (preset: Preset, canvas: Size): Point[] => {
  const margin = MARGIN_RATIO * Math.min(canvas.width, canvas.height)
  return fitPolyline(preset.points, {
    x: margin,
    y: margin,
    width: canvas.width - 2 * margin,
    height: canvas.height - 2 * margin,
  })
}
