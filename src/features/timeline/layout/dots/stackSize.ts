import type { Size } from '@/types/geometry'
import { clampValue } from '@/utils/number'
import { getPointAtFraction } from '@/utils/polyline'
import type { Track } from '../geometry/track'
import type { SlotPredicate } from './slotPredicate'
import { buildStacks, FILL_RATIO, type StackSet } from './stacks'

/** Above this number of events, bars replace dots. */
const MAX_DOT_COUNT = 5000

const MAX_PITCH = 6.5
const MIN_PITCH = 0.5
const SHRINK_RATIO = 0.75
const BAR_PITCH = 4.5

/** The mean and the greatest height of a stack, as fractions of the viewport's shorter side. */
const MEAN_HEIGHT_RATIO = 0.062
const MAX_HEIGHT_RATIO = 0.15

export const getStackPitch = (track: Track, viewport: Size, eventCount: number): number => {
  if (eventCount > MAX_DOT_COUNT) return BAR_PITCH
  const meanHeight = MEAN_HEIGHT_RATIO * Math.min(viewport.width, viewport.height)
  // A short line has taller stacks rather than much smaller dots.
  const length = Math.sqrt(track.length * Math.max(track.length, 2 * viewport.width))
  return clampValue(Math.sqrt((meanHeight * length) / eventCount), MIN_PITCH, MAX_PITCH)
}

/** Returns the distance from the line at which the dots of a stack clear a line dot of `radius`. */
export const getStackBaseOffset = (radius: number, pitch: number): number =>
  radius + 1 + (FILL_RATIO * pitch) / 2

/** Builds stacks that hold every event: dots, shrunk until they fit, or else bars. */
export const fitStacks = (
  track: Track,
  viewport: Size,
  isSlotBlocked: SlotPredicate,
  fractions: Float64Array,
  initialPitch: number,
  baseOffset: number,
): StackSet => {
  const shorterSide = Math.min(viewport.width, viewport.height)
  const maxOffset = baseOffset + MAX_HEIGHT_RATIO * shorterSide
  const buildStackSet = (pitch: number, eventsPerSlot: number): StackSet =>
    buildStacks(track, viewport, isSlotBlocked, fractions, {
      pitch,
      eventsPerSlot,
      baseOffset,
      maxOffset,
    })

  if (fractions.length <= MAX_DOT_COUNT) {
    for (let pitch = initialPitch; pitch >= MIN_PITCH; pitch *= SHRINK_RATIO) {
      const stackSet = buildStackSet(pitch, 1)
      if (stackSet.overflowCount === 0) return stackSet
    }
  }

  const meanSlotCount = (MEAN_HEIGHT_RATIO * shorterSide * track.length) / initialPitch ** 2
  let stackSet = buildStackSet(
    initialPitch,
    Math.max(2, Math.ceil(fractions.length / Math.max(1, meanSlotCount))),
  )
  while (stackSet.overflowCount > 0 && stackSet.stacks.length > 0) {
    stackSet = buildStackSet(initialPitch, 2 * stackSet.eventsPerSlot)
  }
  if (stackSet.overflowCount === 0) return stackSet

  // The viewport has no space beside the line, so one bar on the line holds every event.
  const base = getPointAtFraction(track.line, 0.5)
  const stack = {
    base,
    direction: { x: 0, y: -1 },
    slotCount: 1,
    eventCount: fractions.length,
    isBlocked: true,
  }
  return { ...stackSet, stacks: [stack] }
}
