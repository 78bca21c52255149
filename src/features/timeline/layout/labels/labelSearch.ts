import type { Point, Rect } from '@/types/geometry'
import { CELL_SIZE, type OccupancyGrid } from '../geometry/OccupancyGrid'
import { TEXT_GAP } from '../obstacles'
import { COARSE_TURNS, FINE_TURNS, type Ray, type Turn } from './rays'

/** Lengths, `centerX` and `centerY` are whole points. */
export interface LabelRequest {
  dot: Point
  centerX: number
  centerY: number
  /** The distance from the centre to the outside of the dot's outline. */
  dotReach: number
  /** The first ray points to the side that the label should take. */
  fan: readonly Ray[]
  /** The cost of taking the other side. */
  sideCost: number
  minLeaderLength: number
  /** The cost of being narrower than `width` at all. */
  truncationCost: number
  /** The label is as wide as there is space, between `minWidth` and `width`. */
  minWidth: number
  width: number
  height: number
  /** The width of the whole title. */
  titleWidth: number
  textObstacles: OccupancyGrid
  /** True when a label at `rect` would be read as the name of another dot, despite its leader. */
  isBesideOtherDot: (rect: Rect) => boolean
}

export interface LabelPosition extends Rect {
  ray: Ray
  /** The distance from the centre of the dot to the end of the ray. */
  distance: number
  hasLeader: boolean
  cost: number
}

/** Distances from the outline of the dot, for labels without and with a leader. */
const ADJACENT_GAP = 5
const LEADER_GAPS = [11, 18, 27, 36, 46, 58, 70, 84, 100, 116, 132, 148, 164, 180]

/** Costs are in points of distance. */
const LEADER_COST = 8
const CROSSING_COST = 18
const OTHER_DOT_COST = 40

const TRUNCATION_COST_PER_POINT = 0.5

/** Only a position that is clearly cheaper than the best so far is worth searching for. */
const getCostLimit = (best: LabelPosition | null): number =>
  best === null ? Infinity : Math.round(0.75 * best.cost) - 2

/** Returns the label at `distance` along `ray`, as wide as the free span there allows. */
const fitLabel = (
  request: LabelRequest,
  ray: Ray,
  distance: number,
  baseCost: number,
): LabelPosition | null => {
  const { height, width: maxWidth } = request
  const { growth } = ray
  const endX = request.centerX + ray.offsetsX[distance]
  const top = request.centerY + ray.offsetsY[distance] - ray.offsetsByHeight[height]
  if (top < 0) return null
  // Aligning to the grid, away from the dot, lets labels stack without a gap.
  const y = ray.y > 0 ? top + (top % CELL_SIZE) : top - (top % CELL_SIZE)
  const span = request.textObstacles.findSpan(
    endX,
    y,
    y + height - 1,
    growth > 0 ? 0 : maxWidth,
    growth < 0 ? 0 : maxWidth,
  )
  if (span === null) return null

  let left = span.left + TEXT_GAP
  let right = span.right - TEXT_GAP
  if (growth > 0 && endX > left) left = endX
  else if (growth < 0 && endX < right) right = endX
  if (right - left < request.minWidth || endX < left - 2 || endX > right + 2) return null

  const width = right - left < maxWidth ? right - left : maxWidth
  const preferredX = endX - Math.round(ray.anchorX * width)
  const x = preferredX < left ? left : preferredX > right - width ? right - width : preferredX
  const cost =
    width < maxWidth
      ? baseCost +
        request.truncationCost +
        Math.round(TRUNCATION_COST_PER_POINT * (maxWidth - width))
      : baseCost
  return { x, y, width, height, ray, distance, hasLeader: false, cost }
}

/** Returns the cheapest position beside the dot that `isUnambiguous` accepts. */
export const findAdjacentPosition = (
  request: LabelRequest,
  isUnambiguous: (rect: Rect) => boolean,
): LabelPosition | null => {
  const { fan, dotReach, sideCost } = request
  let best: LabelPosition | null = null
  let costLimit = Infinity
  for (let turnIndex = 0; turnIndex < COARSE_TURNS.length; turnIndex++) {
    const turn = COARSE_TURNS[turnIndex]
    const baseCost = turn.cost + (turn.isOpposite ? sideCost : 0) + ADJACENT_GAP
    if (baseCost >= costLimit) continue
    const ray = fan[turn.indexOffset]
    const position = fitLabel(request, ray, dotReach + ADJACENT_GAP, baseCost)
    if (position !== null && position.cost < costLimit && isUnambiguous(position)) {
      best = position
      costLimit = getCostLimit(best)
    }
  }
  return best
}

const searchRays = (
  request: LabelRequest,
  turns: readonly Turn[],
  leaderObstacles: OccupancyGrid,
  reach: number,
  alternative: LabelPosition | null,
): LabelPosition | null => {
  const { dot, fan, dotReach, sideCost, textObstacles } = request
  let best = alternative
  let costLimit = getCostLimit(best)
  for (let turnIndex = 0; turnIndex < turns.length; turnIndex++) {
    const turn = turns[turnIndex]
    const rayCost = LEADER_COST + turn.cost + (turn.isOpposite ? sideCost : 0)
    if (rayCost + LEADER_GAPS[0] >= costLimit) continue
    const ray = fan[turn.indexOffset]
    const maxGap = costLimit - rayCost < reach ? costLimit - rayCost : reach
    const freeGap = leaderObstacles.castRay(dot, ray, dotReach + 1, dotReach + maxGap) - dotReach
    for (let gapIndex = 0; LEADER_GAPS[gapIndex] < freeGap; gapIndex++) {
      const gap = LEADER_GAPS[gapIndex]
      if (rayCost + gap >= costLimit) break
      if (gap < request.minLeaderLength) continue
      const distance = dotReach + gap
      const position = fitLabel(request, ray, distance, rayCost + gap)
      if (position === null || position.cost >= costLimit) continue
      if (textObstacles.castRay(dot, ray, dotReach + 5, distance) < distance) {
        position.cost += CROSSING_COST
      }
      if (request.isBesideOtherDot(position)) position.cost += OTHER_DOT_COST
      if (position.cost >= costLimit) continue
      position.hasLeader = true
      best = position
      costLimit = getCostLimit(best)
    }
  }
  return best
}

/**
 * Returns the cheapest position within `reach` whose leader crosses none of `leaderObstacles`, or
 * `alternative` if none is clearly cheaper.
 */
export const findLeaderPosition = (
  request: LabelRequest,
  leaderObstacles: OccupancyGrid,
  reach: number,
  alternative: LabelPosition | null,
): LabelPosition | null =>
  searchRays(request, COARSE_TURNS, leaderObstacles, reach, alternative) ??
  searchRays(request, FINE_TURNS, leaderObstacles, reach, null)
