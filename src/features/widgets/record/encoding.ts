import simplify from 'simplify-js'
import type { Point, Rect } from '@/types/geometry'
import type { Instant, WidgetCircle, WidgetPolyline, WidgetRect } from '@/types/widget'
import { clampValue } from '@/utils/number'

/** The native decoders accept four-digit years only. */
const MAX_INSTANT_TIME = Date.UTC(9999, 0, 1)

/** The maximum distance, in points, between a polyline and its stored form. */
const POLYLINE_TOLERANCE = 0.2

/** Replaces each unpaired surrogate, which would make Swift reject the whole record. */
export const encodeTitle = (title: string): string =>
  title.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, match =>
    match.length === 2 ? match : '\uFFFD',
  )

export const encodeInstant = (time: number): Instant =>
  `${new Date(clampValue(time, 0, MAX_INSTANT_TIME)).toISOString().slice(0, 19)}Z`

/** Rounds to 0.1 pt. Adding zero turns -0 into 0. */
export const encodeLength = (length: number): number => Math.round(length * 10) / 10 + 0

export const encodeCircle = ({ x, y }: Point, radius: number): WidgetCircle => [
  encodeLength(x),
  encodeLength(y),
  encodeLength(radius),
]

/** The width is rounded up, so that rounding never truncates text that was measured to fit. */
export const encodeRect = ({ x, y, width, height }: Rect): WidgetRect => [
  encodeLength(x),
  encodeLength(y),
  Math.ceil(width * 10) / 10,
  encodeLength(height),
]

export const decodeRect = ([x, y, width, height]: WidgetRect): Rect => ({ x, y, width, height })

export const encodePolyline = (points: readonly Point[]): WidgetPolyline =>
  simplify([...points], POLYLINE_TOLERANCE, true).flatMap(({ x, y }) => [
    encodeLength(x),
    encodeLength(y),
  ])
