import type { Track } from '../geometry/track'
import type { TimelineLayoutInput } from '../types'
import { getLabelMetrics, type LabelOptions } from './labelRequest'
import { countTierRows, isFlat } from './tiers'

/** Strategies, from the one with the widest labels to the one that fits the most names. */
const SPACIOUS: LabelOptions = {
  maxWidthInEms: 12,
  reachInEms: 8,
  sideCost: 4,
  includesTime: true,
  allowsCrossing: true,
}
const COMPACT: LabelOptions = {
  maxWidthInEms: 10,
  reachInEms: 8,
  sideCost: 4,
  allowsCrossing: true,
}
const CROWDED: LabelOptions = { maxWidthInEms: 7.5, reachInEms: 8, sideCost: 4 }
export const MINIMAL: LabelOptions = { maxWidthInEms: 0, reachInEms: 8, sideCost: 4 }
const DISTANT: LabelOptions = { ...MINIMAL, reachInEms: 12, allowsCrossing: true }

/** Like `DISTANT`, but the first label is no wider than the others. Compared by identity. */
export const PACKED: LabelOptions = { ...DISTANT }

const FIRST_LABEL_OPTIONS = { maxWidthInEms: 14, truncationCost: 200, allowsCrossing: true }

/** Places labels in tiers first; these options are for the rest. */
export const TIERED: LabelOptions = { ...MINIMAL, maxWidthInEms: 8 }
const MIN_TIER_ROW_COUNT = 5

/** Above this number of events, one attempt is made and no leader crosses another. */
export const MAX_RETRIED_COUNT = 22

/** The same in a tight viewport, where only a day's names are worth long leaders. */
const MAX_TIGHT_RETRIED_COUNT = 12

/** Shares of the viewport that the line and labels of `TYPICAL_WIDTH_IN_EMS` would cover. */
const COVERAGE = { moderate: 0.24, high: 0.35, full: 0.6 }
const TYPICAL_WIDTH_IN_EMS = 8

/** With less line per label than this, in font sizes, a flat line takes tiers. */
const TIER_SPACING_IN_EMS = 3

/** With less line per label than this, in line heights, labels with a time row cannot alternate. */
const TIME_SPACING_IN_LINES = 2

/** Returns the strategies to try in turn, without those that the number of labels rules out. */
export const getStrategies = (
  { period, style, viewport }: TimelineLayoutInput,
  track: Track,
  labelCount: number,
): LabelOptions[] => {
  const { fontSize, lineHeight } = getLabelMetrics(style.fontScale).title
  const spacing = track.length / labelCount
  const coveredArea = (labelCount * TYPICAL_WIDTH_IN_EMS * fontSize + track.length) * lineHeight
  const coverage = coveredArea / (viewport.width * viewport.height)
  const allowsTiers = isFlat(track) && countTierRows(viewport, lineHeight) >= MIN_TIER_ROW_COUNT
  const isTight = period.mode !== 'day' && coverage > COVERAGE.high
  const isRetried = labelCount <= (isTight ? MAX_TIGHT_RETRIED_COUNT : MAX_RETRIED_COUNT)

  if (allowsTiers && spacing < TIER_SPACING_IN_EMS * fontSize) {
    return isRetried ? [TIERED, DISTANT] : [TIERED]
  }
  if (!isRetried) {
    return [coverage > COVERAGE.high ? CROWDED : { ...COMPACT, allowsCrossing: false }]
  }
  if (coverage > COVERAGE.full) return [PACKED, PACKED]
  if (coverage > COVERAGE.high) return [DISTANT, DISTANT, PACKED]
  if (coverage > COVERAGE.moderate || spacing < TIME_SPACING_IN_LINES * lineHeight) {
    return [COMPACT, COMPACT, DISTANT, DISTANT, PACKED]
  }
  return allowsTiers
    ? [{ ...SPACIOUS, allowsCrossing: false }, TIERED, DISTANT]
    : [SPACIOUS, COMPACT, DISTANT, DISTANT, PACKED]
}

/** The current or next event is named if at all possible, and with its whole title. */
export const getFirstLabelOptions = (options: LabelOptions): LabelOptions =>
  options === PACKED ? options : { ...options, ...FIRST_LABEL_OPTIONS }
