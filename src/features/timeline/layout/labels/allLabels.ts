import { getDistance } from '@/utils/polyline'
import type { Steps } from '@/utils/steps'
import type { Track } from '../geometry/track'
import { cloneObstacles, createFallbackObstacles, type Obstacles } from '../obstacles'
import type { PlacedEvent, PlacedLabel, TimelineLayoutInput } from '../types'
import { getLabelLimit } from './labelLimit'
import { LabelPlacer } from './LabelPlacer'
import { getLabelMetrics, type LabelOptions } from './labelRequest'
import {
  getFirstLabelOptions,
  getStrategies,
  MAX_RETRIED_COUNT,
  MINIMAL,
  PACKED,
  TIERED,
} from './strategies'
import { arrangeInTiers, countTierRows } from './tiers'

const TIER_WIDTH_IN_EMS = 14
const MIN_TIER_WIDTH_IN_EMS = 6.8
const MAX_TIERED_COUNT = 22

/** An attempt ends after this many labels have failed. */
const MAX_FAILURE_COUNT = 80

/** The number of failed labels that the next attempt places first. */
const PROMOTED_COUNT = 3

/** This many events in progress may take a crossing leader rather than go unnamed. */
const MAX_RUNNING_COUNT = 4

/** A retry narrows only the labels of dots within this distance of one that failed. */
const CROWDED_RADIUS = 50

interface Attempt {
  placer: LabelPlacer
  failedDots: PlacedEvent[]
}

/** Current and upcoming events in order of start, then finished events from the latest back. */
const sortByPriority = (dots: readonly PlacedEvent[], priorityTime: number): PlacedEvent[] => [
  ...dots.filter(dot => dot.event.end > priorityTime),
  ...dots.filter(dot => dot.event.end <= priorityTime).reverse(),
]

/** Places as many of the first dots of `order` in tiers as there are rows, and returns the rest. */
const placeTiers = (
  input: TimelineLayoutInput,
  obstacles: Obstacles,
  placer: LabelPlacer,
  order: readonly PlacedEvent[],
): PlacedEvent[] => {
  const { title, time } = getLabelMetrics(input.style.fontScale)
  const slots = arrangeInTiers(
    order.slice(0, Math.min(MAX_TIERED_COUNT, 2 * countTierRows(input.viewport, title.lineHeight))),
    [obstacles.forLeaders, createFallbackObstacles(input, order, [])],
    input.viewport,
    MIN_TIER_WIDTH_IN_EMS * title.fontSize,
  )
  const upperCount = slots.filter(slot => slot.side < 0).length
  const includesTime =
    Math.max(upperCount, slots.length - upperCount) <
    countTierRows(input.viewport, title.lineHeight + time.lineHeight)
  const options = { ...TIERED, maxWidthInEms: TIER_WIDTH_IN_EMS, includesTime }
  const placedDots = new Set(
    slots.filter(slot => placer.placeLabel(slot.dot, options, slot)).map(slot => slot.dot),
  )
  return order.filter(dot => !placedDots.has(dot))
}

/**
 * Labels as many of `dots` as possible. While some fail, it starts again with the failed ones first
 * and narrower labels around them. It keeps the attempt with the fewest misses and the longest
 * unbroken run of names from the current or next event on.
 */
export function* placeAllLabels(
  input: TimelineLayoutInput,
  track: Track,
  obstacles: Obstacles,
  dots: readonly PlacedEvent[],
): Steps<PlacedLabel[]> {
  let order = sortByPriority(dots, input.priorityTime)
  const [firstDot] = order
  const labelLimit = dots.length > MAX_RETRIED_COUNT ? getLabelLimit(input) : Infinity
  const upcomingDots = order.filter(dot => dot.event.end > input.priorityTime)
  const runningDots = upcomingDots
    .slice(0, MAX_RUNNING_COUNT)
    .filter(dot => dot.event.start <= input.priorityTime)

  const [firstStrategy, ...retryStrategies] = getStrategies(input, track, dots.length)
  const crowdedDots: PlacedEvent[] = []
  const getDotOptions = (dot: PlacedEvent, strategy: LabelOptions): LabelOptions => {
    if (dot === firstDot) return getFirstLabelOptions(strategy)
    if (runningDots.includes(dot)) return { ...strategy, allowsCrossing: true }
    const isLocal = strategy !== PACKED && firstStrategy !== TIERED
    const isUnaffected =
      isLocal && crowdedDots.every(other => getDistance(dot, other) > CROWDED_RADIUS)
    return isUnaffected ? firstStrategy : strategy
  }

  const runAttempt = (options: LabelOptions): Attempt => {
    const placer = new LabelPlacer(input, track, cloneObstacles(obstacles), dots)
    const failedDots: PlacedEvent[] = []
    for (const dot of options === TIERED ? placeTiers(input, obstacles, placer, order) : order) {
      const isStopped = failedDots.length >= MAX_FAILURE_COUNT || placer.labelCount >= labelLimit
      if (isStopped || !placer.placeLabel(dot, getDotOptions(dot, options))) failedDots.push(dot)
    }
    return { placer, failedDots }
  }
  const getLoss = ({ failedDots }: Attempt): number => {
    const firstMissIndex = upcomingDots.findIndex(dot => failedDots.includes(dot))
    if (firstMissIndex === 0) return Infinity
    return failedDots.length + (firstMissIndex < 0 ? 0 : upcomingDots.length - firstMissIndex)
  }

  yield
  let latest = runAttempt(firstStrategy)
  let best = latest
  for (const strategy of retryStrategies) {
    if (latest.failedDots.length === 0) break
    yield
    crowdedDots.push(...latest.failedDots)
    order = [...new Set([firstDot, ...latest.failedDots.slice(0, PROMOTED_COUNT), ...order])]
    latest = runAttempt(strategy)
    if (getLoss(latest) < getLoss(best)) best = latest
  }
  // Tiers are placed by position, not by priority, so they can miss the first event.
  if (firstStrategy === TIERED && best.failedDots.includes(firstDot)) best = runAttempt(MINIMAL)
  return best.placer.finishLabels()
}
