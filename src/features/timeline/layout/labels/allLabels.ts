import type { Track } from '../geometry/track'
import { cloneObstacles, type Obstacles } from '../obstacles'
import { getTextMetrics } from '../text/textWidth'
import type { PlacedEvent, PlacedLabel, TimelineLayoutInput } from '../types'
import { LabelPlacer, MAX_LABEL_WIDTH_IN_EMS, type LabelOptions } from './LabelPlacer'
import { isUpcoming } from './highlights'

const SHARED_OPTIONS = { sideCost: 4, requiresLeader: false }
const SPACIOUS: LabelOptions = {
  ...SHARED_OPTIONS,
  maxWidthInEms: MAX_LABEL_WIDTH_IN_EMS,
  includesTime: true,
}
const COMPACT: LabelOptions = { ...SHARED_OPTIONS, maxWidthInEms: 8, includesTime: false }
const MINIMAL: LabelOptions = { ...SHARED_OPTIONS, maxWidthInEms: 0, includesTime: false }

/** Bounds the time of one layout: no attempt starts after this many labels have been tried. */
const SEARCH_BUDGET = 44

/** Bounds the time spent on a period whose names cannot all fit. */
const MAX_FAILURE_COUNT = 24

interface Attempt {
  placer: LabelPlacer
  failedDots: PlacedEvent[]
  score: number
}

/** Current and upcoming events in order of start, then finished events from the latest back. */
const sortByPriority = (dots: readonly PlacedEvent[], priorityTime: number): PlacedEvent[] => [
  ...dots.filter(dot => isUpcoming(dot.event, priorityTime)),
  ...dots.filter(dot => !isUpcoming(dot.event, priorityTime)).reverse(),
]

/** Skips the options that the number of labels rules out. */
const getOptionSequence = (
  input: TimelineLayoutInput,
  track: Track,
  labelCount: number,
): LabelOptions[] => {
  const { fontSize, lineHeight } = getTextMetrics('label', input.style.fontScale)
  const areaRatio =
    (labelCount * 8 * fontSize * lineHeight) / (input.viewport.width * input.viewport.height)
  if (areaRatio > 0.3) return [MINIMAL, MINIMAL, MINIMAL]
  const isCrowded = areaRatio > 0.2 || track.length / labelCount < 2 * lineHeight
  return isCrowded ? [COMPACT, MINIMAL, MINIMAL, MINIMAL] : [SPACIOUS, COMPACT, MINIMAL, MINIMAL]
}

/**
 * Labels as many of `dots` as possible. While some fail, it starts again with narrower labels and
 * the failed ones first, and keeps the attempt that names the most upcoming events.
 */
export const placeAllLabels = (
  input: TimelineLayoutInput,
  track: Track,
  obstacles: Obstacles,
  dots: readonly PlacedEvent[],
): PlacedLabel[] => {
  const { priorityTime } = input
  const runAttempt = (order: readonly PlacedEvent[], options: LabelOptions): Attempt => {
    const placer = new LabelPlacer(input, track, cloneObstacles(obstacles), dots)
    const failedDots: PlacedEvent[] = []
    let score = 0
    for (const dot of order) {
      if (failedDots.length < MAX_FAILURE_COUNT && placer.placeLabel(dot, options)) {
        score += isUpcoming(dot.event, priorityTime) ? dots.length : 1
      } else failedDots.push(dot)
    }
    return { placer, failedDots, score }
  }

  const [firstOptions, ...retryOptions] = getOptionSequence(input, track, dots.length)
  let order = sortByPriority(dots, priorityTime)
  let latest = runAttempt(order, firstOptions)
  let best = latest
  for (const [retryIndex, options] of retryOptions.entries()) {
    const { failedDots } = latest
    if (failedDots.length === 0 || (retryIndex + 1) * dots.length > SEARCH_BUDGET) break
    // The current or next event stays first, so that it is always named.
    order = [...new Set([order[0], ...failedDots, ...order])]
    latest = runAttempt(order, options)
    if (latest.score > best.score) best = latest
  }
  return best.placer.finishLabels()
}
