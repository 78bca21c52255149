import type { Point, Size } from '@/types/geometry'
import { getNormalAtFraction, getPointAtFraction, movePoint } from '@/utils/polyline'
import { PointIndex } from '../geometry/PointIndex'
import { getOuterSide, type Track } from '../geometry/track'
import type { SlotPredicate } from './slotPredicate'

/** A row of slots along a normal of the line. */
export interface Stack {
  /** The centre of the first slot. */
  base: Point
  direction: Point
  slotCount: number
  eventCount: number
  isBlocked: boolean
}

export interface StackOptions {
  /** The distance between slots, along the line and along the normal. */
  pitch: number
  /** 1 for dots; more for bars. */
  eventsPerSlot: number
  /** The distances of the first slot and of the last possible one from the line. */
  baseOffset: number
  maxOffset: number
}

export interface StackSet extends StackOptions {
  /** In the order of the line. Events fill them in order of start. */
  stacks: Stack[]
  slotIndex: PointIndex
  /** The number of events for which no slot was found. */
  overflowCount: number
}

/** The diameter of a stacked dot and the width of a bar, as a fraction of the pitch. */
export const FILL_RATIO = 0.76

/** The least distance between slots of converging stacks, as a fraction of the pitch. */
const MIN_SEPARATION_RATIO = 0.8

/** Stacks follow the direction of the line over this distance, so they fan out at a corner. */
const NORMAL_REACH = 14

/** Events spill this many columns along the outside before they cross to the inside. */
const INNER_SIDE_PENALTY = 2

/**
 * Stacks events outside the line, in the columns of their `fractions`. Slots keep clear of each
 * other and of blocked positions; what a column cannot hold spills into the nearest that can.
 */
export const buildStacks = (
  track: Track,
  viewport: Size,
  isSlotBlocked: SlotPredicate,
  fractions: Float64Array,
  options: StackOptions,
): StackSet => {
  const { pitch, eventsPerSlot, baseOffset } = options
  const columnCount = Math.max(1, Math.floor(track.length / pitch))
  const maxSlotCount = Math.max(1, Math.floor((options.maxOffset - baseOffset) / pitch))
  const separation = MIN_SEPARATION_RATIO * pitch
  const slotIndex = new PointIndex(viewport, separation)
  // The outer and the inner stack of each column, created on first use.
  const stacks = new Array<Stack | null>(2 * columnCount).fill(null)

  const createStack = (column: number, isInner: boolean): Stack => {
    const fraction = (column + 0.5) / columnCount
    const normal = getNormalAtFraction(track.line, fraction, NORMAL_REACH / track.length)
    const side = getOuterSide(track, fraction) * (isInner ? -1 : 1)
    const direction = { x: side * normal.x, y: side * normal.y }
    const base = movePoint(getPointAtFraction(track.line, fraction), direction, baseOffset)
    return { base, direction, slotCount: 0, eventCount: 0, isBlocked: false }
  }

  /** Adds up to `eventCount` events to a stack, and returns how many it took. */
  const growStack = (column: number, isInner: boolean, eventCount: number): number => {
    if (column < 0 || column >= columnCount || eventCount === 0) return 0
    const stack = (stacks[2 * column + (isInner ? 1 : 0)] ??= createStack(column, isInner))
    const { base, direction } = stack
    const requiredSlotCount = (stack.eventCount + eventCount) / eventsPerSlot
    while (!stack.isBlocked && stack.slotCount < requiredSlotCount) {
      const x = base.x + direction.x * stack.slotCount * pitch
      const y = base.y + direction.y * stack.slotCount * pitch
      if (isSlotBlocked(x, y) || slotIndex.hasPointWithin(x, y, separation)) {
        stack.isBlocked = true
      } else {
        slotIndex.addPoint(x, y)
        stack.isBlocked = ++stack.slotCount === maxSlotCount
      }
    }
    const takenCount = Math.min(eventCount, stack.slotCount * eventsPerSlot - stack.eventCount)
    stack.eventCount += takenCount
    return takenCount
  }

  const spillEvents = (column: number, eventCount: number): number => {
    let remainingCount = eventCount
    for (let step = 1; remainingCount > 0 && step < columnCount + INNER_SIDE_PENALTY; step++) {
      remainingCount -= growStack(column - step, false, Math.ceil(remainingCount / 2))
      remainingCount -= growStack(column + step, false, remainingCount)
      remainingCount -= growStack(column - step, false, remainingCount)
      const innerStep = step - INNER_SIDE_PENALTY
      if (innerStep < 0) continue
      remainingCount -= growStack(column - innerStep, true, remainingCount)
      remainingCount -= growStack(column + innerStep, true, remainingCount)
    }
    return remainingCount
  }

  const pendingCounts = new Int32Array(columnCount)
  for (let index = 0; index < fractions.length; index++) {
    const column = Math.floor(fractions[index] * columnCount)
    pendingCounts[column < columnCount ? column : columnCount - 1]++
  }
  for (let column = 0; column < columnCount; column++) {
    pendingCounts[column] -= growStack(column, false, pendingCounts[column])
  }
  let overflowCount = 0
  for (let column = 0; column < columnCount; column++) {
    // After the first overflow every stack is full.
    const eventCount = pendingCounts[column]
    overflowCount += overflowCount > 0 ? eventCount : spillEvents(column, eventCount)
  }
  const usedStacks = stacks.filter((stack): stack is Stack => !!stack && stack.eventCount > 0)
  return { ...options, stacks: usedStacks, slotIndex, overflowCount }
}
