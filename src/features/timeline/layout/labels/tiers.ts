import type { Size } from '@/types/geometry'
import type { OccupancyGrid } from '../geometry/OccupancyGrid'
import type { Track } from '../geometry/track'
import type { PlacedEvent } from '../types'
import type { LabelPosition, LabelRequest } from './labelSearch'
import { getFan } from './rays'

/** -1 is above the line and 1 below it. */
type TierSide = -1 | 1

/** A label at the end of a vertical leader. */
export interface TierSlot {
  dot: PlacedEvent
  side: TierSide
  leaderX: number
}

/** A drawing is flat when its height is under this fraction of its width. */
const MAX_FLAT_ASPECT = 0.3

/** Dots and scale labels lie within this distance of the line. */
const CLEAR_DISTANCE = 60

/** The first row lies this far from the middle of the drawing. */
const FIRST_ROW_OFFSET = 24

const MIN_LEADER_SPACING = 4
const MIN_LEADER_LENGTH = 8
const ROW_GAP = 2
const EDGE_MARGIN = 8

export const isFlat = ({ bounds }: Track): boolean => bounds.height < MAX_FLAT_ASPECT * bounds.width

/** Returns how many rows of `rowHeight` fit on each side of a flat line. */
export const countTierRows = (viewport: Size, rowHeight: number): number =>
  Math.floor((viewport.height / 2 - FIRST_ROW_OFFSET) / (rowHeight + ROW_GAP))

/**
 * On a flat line, a label beside its dot hides its neighbours from every leader. Tiers avoid that:
 * labels above the line extend to the right and are placed from right to left, each past the
 * leaders of the earlier ones, and labels below it do the opposite. The left half of `dots` prefers
 * the upper side, which leaves each label the most width.
 *
 * Returns the slots in the order of placement. A leader avoids the first of `leaderObstacles` that
 * it can; a dot without any way out gets no slot.
 */
export const arrangeInTiers = (
  dots: readonly PlacedEvent[],
  leaderObstacles: readonly OccupancyGrid[],
  viewport: Size,
  minLabelWidth: number,
): TierSlot[] => {
  const slots: TierSlot[] = []
  const isUsable = ({ dot, side, leaderX }: TierSlot, grid: OccupancyGrid): boolean =>
    (side < 0 ? viewport.width - leaderX : leaderX) >= minLabelWidth &&
    slots.every(
      slot => slot.side !== side || Math.abs(slot.leaderX - leaderX) >= MIN_LEADER_SPACING,
    ) &&
    grid.castRay(
      { x: leaderX, y: dot.y },
      { x: 0, y: side },
      Math.ceil(dot.radius) + 2,
      CLEAR_DISTANCE,
    ) === CLEAR_DISTANCE

  const findSlot = (dot: PlacedEvent, preferredSide: TierSide): TierSlot | null => {
    // A leader from the edge of a dot passes the dots in the lanes beyond it.
    for (const shift of [0, -dot.radius - 1, dot.radius + 1]) {
      for (const grid of leaderObstacles) {
        for (const side of [preferredSide, -preferredSide as TierSide]) {
          const slot = { dot, side, leaderX: Math.round(dot.x + shift) }
          if (isUsable(slot, grid)) return slot
        }
      }
    }
    return null
  }

  ;[...dots]
    .sort((first, second) => first.x - second.x)
    .forEach((dot, index) => {
      const slot = findSlot(dot, index < dots.length / 2 ? -1 : 1)
      if (slot) slots.push(slot)
    })
  return slots.sort(
    (first, second) => first.side - second.side || first.side * (first.leaderX - second.leaderX),
  )
}

/** Returns the position in the first free row of the slot's side. */
export const findTierPosition = (
  request: LabelRequest,
  { side, leaderX }: TierSlot,
  { bounds }: Track,
  viewport: Size,
): LabelPosition | null => {
  const { centerY, dotReach, height, textObstacles } = request
  const width = Math.min(
    request.width,
    (side < 0 ? viewport.width - leaderX : leaderX) - EDGE_MARGIN,
  )
  if (width < request.minWidth) return null
  const x = side < 0 ? leaderX : leaderX - width
  const rowPitch = 2 * Math.ceil((height + ROW_GAP) / 2)
  let edgeY = 2 * Math.round((bounds.y + bounds.height / 2 + side * FIRST_ROW_OFFSET) / 2)
  for (; edgeY > 0 && edgeY < viewport.height; edgeY += side * rowPitch) {
    const y = side < 0 ? edgeY - height : edgeY
    const distance = side * (edgeY - centerY)
    if (distance < dotReach + MIN_LEADER_LENGTH) continue
    if (textObstacles.isBoxFree(x - 1, y, x + width + 1, y + height - 1)) {
      return {
        x,
        y,
        width,
        height,
        ray: getFan({ x: 0, y: side })[0],
        distance,
        hasLeader: true,
        cost: 0,
      }
    }
  }
  return null
}
