import type { Point, Rect } from '@/types/geometry'
import { EDGE_EPSILON } from '../geometry/fillShapes'
import { CELL_SIZE } from '../geometry/OccupancyGrid'
import { clampValue } from '../geometry/rects'
import { TEXT_GAP, type Obstacles } from '../obstacles'
import type { PlacedEvent } from '../types'

export interface LabelRequest {
  dot: PlacedEvent
  /** The unit normal on the side that the label should take. */
  normal: Point
  /** The cost of taking the other side. */
  sideCost: number
  /** The label is as wide as there is room, between `minWidth` and `width`. */
  minWidth: number
  width: number
  height: number
  /** The greatest distance from the dot. */
  reach: number
  /** Tells whether a label in `rect` can do without a leader. */
  isUnambiguous: (rect: Rect) => boolean
}

export interface LabelPosition {
  rect: Rect
  /** The unit vector from the dot to the label. */
  direction: Point
  /** The distance from the centre of the dot to the end of the leader; null without a leader. */
  leaderReach: number | null
}

const DIRECTION_COUNT = 20
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / DIRECTION_COUNT
  const x = Math.cos(angle)
  const y = Math.sin(angle)
  return {
    x,
    y,
    /** The fractions of the label's width and height that lie before the end of the ray. */
    anchorX: (1 - clampValue(3.3 * x, -1, 1)) / 2,
    anchorY: (1 - clampValue(1.3 * y, -1, 1)) / 2,
    /** A label at the end of a steep ray can slide sideways and still touch it. */
    isSteep: Math.abs(y) > 0.77,
  }
})

/** Distances from the outline of the dot. */
const ADJACENT_GAPS = [3.5, 7]
const MIN_LEADER_GAP = 12
const LEADER_STEP = 6

/** Costs are in points of distance. */
const ANGLE_COST = 14
const LEADER_COST = 8
const CROSSING_COST = 22
const TRUNCATION_COST = 0.6
const SLIDE_COST = 0.06

/** A label that slides keeps this much of its width on either side of the ray. */
const SLIDE_OVERLAP = 2

/** Returns the rectangle at the end of a ray, as wide as the free span there allows. */
const fitRect = (
  { forText }: Obstacles,
  request: LabelRequest,
  direction: (typeof DIRECTIONS)[number],
  distance: number,
): Rect | null => {
  const { dot, height } = request
  const anchorX = dot.x + direction.x * distance
  const top = dot.y + direction.y * distance - direction.anchorY * height
  const y = Math.round(top / CELL_SIZE) * CELL_SIZE
  const span = forText.findSpan(anchorX, y, y + height - EDGE_EPSILON, request.width + TEXT_GAP)
  if (span === null) return null

  let left = span.left + TEXT_GAP
  let right = span.right - TEXT_GAP
  if (anchorX < left - SLIDE_OVERLAP || anchorX > right + SLIDE_OVERLAP) return null
  if (!direction.isSteep && direction.x > 0 && anchorX > left) left = anchorX
  if (!direction.isSteep && direction.x < 0 && anchorX < right) right = anchorX
  if (right - left < request.minWidth) return null

  const width = right - left < request.width ? right - left : request.width
  return {
    x: clampValue(anchorX - direction.anchorX * width, left, right - width),
    y,
    width,
    height,
  }
}

/**
 * Returns the cheapest position on the rays around the dot. A ray ends at the first dot, text or
 * leader, so the leader along it crosses none of them.
 */
export const findLabelPosition = (
  obstacles: Obstacles,
  request: LabelRequest,
): LabelPosition | null => {
  const { dot, normal } = request
  const dotReach = dot.radius + dot.outlineWidth
  const directionCosts = DIRECTIONS.map(({ x, y }) => {
    const alignment = x * normal.x + y * normal.y
    return alignment >= 0
      ? ANGLE_COST * (1 - alignment)
      : ANGLE_COST * (1 + alignment) + request.sideCost
  })
  let best: LabelPosition | null = null
  let bestCost = Infinity

  const getFitCost = (rect: Rect, index: number, distance: number): number => {
    const { x, anchorX } = DIRECTIONS[index]
    const slide = Math.abs(rect.x + anchorX * rect.width - dot.x - x * distance)
    return TRUNCATION_COST * (request.width - rect.width) + SLIDE_COST * slide
  }

  // Starting at the normal finds a cheap position early, which prunes the other directions.
  const firstIndex = directionCosts.indexOf(Math.min(...directionCosts))
  const getIndex = (step: number): number =>
    (firstIndex + DIRECTION_COUNT + (step % 2 ? (step + 1) / 2 : -step / 2)) % DIRECTION_COUNT

  for (let step = 0; step < DIRECTION_COUNT; step++) {
    const index = getIndex(step)
    const direction = DIRECTIONS[index]
    const directionCost = directionCosts[index]
    if (directionCost + ADJACENT_GAPS[0] >= bestCost) continue
    const maxGap = Math.min(request.reach, bestCost - directionCost)
    const freeReach = obstacles.forLeaders.castRay(
      dot,
      direction,
      dot.radius + 2,
      dotReach + maxGap,
    )
    let crossingReach = -1
    for (
      let gap = ADJACENT_GAPS[0];
      gap <= maxGap && dotReach + gap < freeReach;
      gap =
        gap === ADJACENT_GAPS[0]
          ? ADJACENT_GAPS[1]
          : gap === ADJACENT_GAPS[1]
            ? MIN_LEADER_GAP
            : gap + LEADER_STEP
    ) {
      const hasLeader = gap >= MIN_LEADER_GAP
      let cost = directionCost + gap + (hasLeader ? LEADER_COST : 0)
      if (cost >= bestCost) break
      const distance = dotReach + gap
      const rect = fitRect(obstacles, request, direction, distance)
      if (rect === null) continue
      cost += getFitCost(rect, index, distance)
      if (cost >= bestCost) continue
      if (crossingReach < 0)
        crossingReach = obstacles.forText.castRay(dot, direction, dotReach + 5, dotReach + maxGap)
      if (crossingReach < distance) cost += CROSSING_COST
      if (cost >= bestCost || (!hasLeader && !request.isUnambiguous(rect))) continue
      bestCost = cost
      best = { rect, direction, leaderReach: hasLeader ? distance : null }
    }
  }
  return best
}
