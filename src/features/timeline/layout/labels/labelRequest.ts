import type { Point } from '@/types/geometry'
import { getTextMetrics, measurePrefix, measureText, type TextMetrics } from '../text/textWidth'
import type { PlacedEvent } from '../types'
import type { LabelRequest } from './labelSearch'
import { getFan } from './rays'

export interface LabelMetrics {
  title: TextMetrics
  time: TextMetrics
}

export interface LabelOptions {
  /** The width to claim at first, in font sizes. Labels widen later into the space that is left. */
  maxWidthInEms: number
  /** The greatest distance from the dot, in font sizes. */
  reachInEms: number
  /** The cost of the side opposite to the dot's `labelSide`, in points of distance. */
  sideCost: number
  /** Overrides the cost of cutting the title, in points of distance. */
  truncationCost?: number
  /** Claims space for the start time at once. Otherwise it is added later where it fits. */
  includesTime?: boolean
  /** Requires a leader of at least this length. */
  minLeaderLength?: number
  /** Lets a leader cross another leader or a scale label when it has no other way. */
  allowsCrossing?: boolean
}

/** High enough that a label takes a leader, even across the line, before its title is cut. */
const TRUNCATION_COST = 80

/** A title is never cut shorter than this. */
const MIN_CHARACTER_COUNT = 8

export const getLabelMetrics = (fontScale: number): LabelMetrics => ({
  title: getTextMetrics('label', fontScale),
  time: getTextMetrics('caption', fontScale),
})

/** Returns the request for the title alone. `normal` points to the left of the line. */
export const createLabelRequest = (
  dot: PlacedEvent,
  normal: Point,
  options: LabelOptions,
  metrics: TextMetrics,
  surroundings: Pick<LabelRequest, 'textObstacles' | 'isBesideOtherDot'>,
): LabelRequest => {
  const { title } = dot.event
  const titleWidth = measureText(title, metrics)
  const minWidth =
    title.length <= MIN_CHARACTER_COUNT
      ? titleWidth
      : Math.min(titleWidth, measurePrefix(title, MIN_CHARACTER_COUNT, metrics))
  const maxWidth = Math.round(options.maxWidthInEms * metrics.fontSize)
  return {
    centerX: Math.round(dot.x),
    centerY: Math.round(dot.y),
    dot,
    dotReach: Math.round(dot.radius + dot.outlineWidth),
    fan: getFan(dot.labelSide === 'left' ? normal : { x: -normal.x, y: -normal.y }),
    sideCost: options.sideCost,
    minLeaderLength: options.minLeaderLength ?? 0,
    // A title over `maxWidth` may be cut anyway, so its label is not moved far.
    truncationCost: options.truncationCost ?? (titleWidth <= maxWidth ? TRUNCATION_COST : 0),
    titleWidth,
    minWidth,
    width: Math.max(minWidth, Math.min(titleWidth, maxWidth)),
    height: Math.ceil(metrics.lineHeight),
    textObstacles: surroundings.textObstacles,
    isBesideOtherDot: surroundings.isBesideOtherDot,
  }
}

/** Returns `request` with a row for `timeText`. A title is not cut to make space for its time. */
export const addTimeRow = (
  request: LabelRequest,
  timeText: string,
  metrics: LabelMetrics,
): LabelRequest => {
  const width = Math.max(request.width, measureText(timeText, metrics.time))
  const height = Math.ceil(metrics.title.lineHeight + metrics.time.lineHeight)
  return { ...request, minWidth: width, width, height }
}
