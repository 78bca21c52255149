import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { movePoint } from '@/utils/polyline'
import { getDotSize } from './dots/dotSize'
import { LaneAllocator } from './dots/LaneAllocator'
import { createSlotPredicate } from './dots/slotPredicate'
import { fillStacks } from './dots/stackContents'
import { FILL_RATIO, type StackSet } from './dots/stacks'
import { fitStacks, getStackBaseOffset, getStackPitch } from './dots/stackSize'
import { hasTail } from './dots/tails'
import { fillSegment } from './geometry/fillShapes'
import type { OccupancyGrid } from './geometry/OccupancyGrid'
import { getOuterSide, type Track } from './geometry/track'
import { labelHighlights } from './labels/highlights'
import { getLabelLimit } from './labels/labelLimit'
import { LabelPlacer } from './labels/LabelPlacer'
import type { LabelOptions } from './labels/labelRequest'
import { reserveNowMarker } from './nowMarkerReservation'
import { addDot, addLine, createObstacles } from './obstacles'
import { placeScaleMarks } from './scale/scaleMarks'
import type { LayoutContent, PlacedEvent, TimelineLayoutInput } from './types'

/** The size of the dots on the line, relative to `maxDotRadius`. */
const LINE_DOT_RATIO = 0.6
const LINE_WIDTH_RATIO = 0.7

/** Long events take the line or the first lane on the side without stacks. */
const LONG_EVENT_LANES = [0, -1]

/** The corners of the boxes that cover a stack may be this far from it. */
const MAX_STACK_BOX_THICKNESS = 7

/**
 * A dot joins the line only once its label is placed, so an earlier label could seem to be its own
 * without a leader. Labels of a year take longer leaders, which clear the month scale.
 */
const getLabelOptions = ({ mode }: Period): LabelOptions => ({
  maxWidthInEms: mode === 'year' ? 11 : 9,
  reachInEms: 9,
  sideCost: 45,
  minLeaderLength: mode === 'year' ? 24 : 1,
})

const getStartFractions = (events: readonly TimelineEvent[], period: Period): Float64Array => {
  const { start: periodStart } = period
  const duration = period.end - periodStart
  const fractions = new Float64Array(events.length)
  for (let index = 0; index < events.length; index++) {
    const elapsed = events[index].start - periodStart
    if (elapsed > 0) fractions[index] = elapsed / duration
  }
  return fractions
}

/** Places the events whose tails are long enough to see. The result is indexed like `events`. */
const placeLongEvents = (
  events: readonly TimelineEvent[],
  allocator: LaneAllocator,
  minDuration: number,
): (PlacedEvent | undefined)[] => {
  const lineDots = new Array<PlacedEvent | undefined>(events.length)
  for (let index = 0; index < events.length; index++) {
    const event = events[index]
    if (event.end - event.start < minDuration || !hasTail(event)) continue
    lineDots[index] = allocator.placeEvent(event, LONG_EVENT_LANES) ?? undefined
  }
  return lineDots
}

const addStacks = (grid: OccupancyGrid, { stacks, pitch }: StackSet): void => {
  for (const { base, direction, slotCount } of stacks) {
    const top = movePoint(base, direction, (slotCount - 1) * pitch)
    fillSegment(grid, base, top, (FILL_RATIO * pitch) / 2, MAX_STACK_BOX_THICKNESS)
  }
}

/**
 * Lays out a dense period: small dots stacked outside the line, and the long and the labelled
 * events as larger dots on it.
 */
export const getStackContent = (
  input: TimelineLayoutInput,
  track: Track,
  events: readonly TimelineEvent[],
): LayoutContent => {
  const { period, viewport, style } = input
  const size = getDotSize(LINE_DOT_RATIO * style.maxDotRadius)
  const lineWidth = LINE_WIDTH_RATIO * style.lineWidth
  const allocator = new LaneAllocator(input, track, size)
  const lineDots = placeLongEvents(
    events,
    allocator,
    (size.pitch / track.length) * (period.end - period.start),
  )
  const longDots = lineDots.filter(dot => dot !== undefined)

  const fractions = getStartFractions(events, period)
  const pitch = getStackPitch(track, viewport, events.length)
  const isBlocked = createSlotPredicate(input, track, longDots, (FILL_RATIO * pitch) / 2)
  const baseOffset = getStackBaseOffset(size.radius, pitch)
  const stackSet = fitStacks(track, viewport, isBlocked, fractions, pitch, baseOffset)

  const obstacles = createObstacles(input)
  addStacks(obstacles.forText, stackSet)
  addLine(obstacles, track, lineWidth, size.radius)
  for (const dot of longDots) addDot(obstacles, track, dot, size.tailWidth)
  const scaleMarks = placeScaleMarks(input, track, obstacles, -1)
  const nowBadgeRects = reserveNowMarker(input, track, obstacles)

  const placer = new LabelPlacer(input, track, obstacles, [])
  const clearance = size.radius + (FILL_RATIO * stackSet.pitch) / 2
  const placeLabel = (index: number): boolean => {
    const isNew = !lineDots[index]
    const dot = lineDots[index] ?? allocator.createDot(events[index], 0, false)
    if (
      isNew &&
      (!allocator.isFree(dot) || stackSet.slotIndex.hasPointWithin(dot.x, dot.y, clearance))
    ) {
      return false
    }
    dot.labelSide = getOuterSide(track, dot.startFraction) === 1 ? 'right' : 'left'
    if (!placer.placeLabel(dot, getLabelOptions(period))) return false
    if (isNew) {
      lineDots[index] = dot
      allocator.addDot(dot)
      addDot(obstacles, track, dot, size.tailWidth)
    }
    return true
  }
  if (style.showsLabels) {
    labelHighlights(events, period, input.priorityTime, placeLabel, getLabelLimit(input))
  }

  const { dots, bars } = fillStacks(stackSet, period, events, fractions, lineDots)
  return {
    lineWidth,
    events: dots,
    bars,
    tailWidth: size.tailWidth,
    labels: placer.finishLabels(),
    scaleMarks,
    nowBadgeRects,
  }
}
