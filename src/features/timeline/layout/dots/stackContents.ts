import type { TimelineEvent } from '@/types/calendar'
import type { Point } from '@/types/geometry'
import type { Period } from '@/types/time'
import { movePoint } from '@/utils/polyline'
import type { PlacedBar, PlacedEvent } from '../types'
import { FILL_RATIO, type Stack, type StackSet } from './stacks'

export interface StackContents {
  /** One for each of the given events, in their order. */
  dots: PlacedEvent[]
  bars: PlacedBar[]
}

const NO_POINTS: readonly Point[] = []

/** Divides a stack among the colours of `dots`, and moves each dot to the middle of its bar. */
const createBars = (
  stack: Stack,
  dots: readonly PlacedEvent[],
  stackSet: StackSet,
): PlacedBar[] => {
  const groups = new Map<string, PlacedEvent[]>()
  for (let index = 0; index < dots.length; index++) {
    const group = groups.get(dots[index].event.color)
    if (group) group.push(dots[index])
    else groups.set(dots[index].event.color, [dots[index]])
  }
  const width = FILL_RATIO * stackSet.pitch
  const maxLength = (stack.slotCount - 1) * stackSet.pitch + width
  const length = Math.min(
    maxLength,
    Math.max(1, (dots.length / stackSet.eventsPerSlot) * stackSet.pitch),
  )
  let from = movePoint(stack.base, stack.direction, -width / 2)
  // The same order in every stack lines the colours up in bands.
  return [...groups]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([color, group]) => {
      const to = movePoint(from, stack.direction, (length * group.length) / dots.length)
      const bar = { from, to, color, width, end: -Infinity }
      const x = (from.x + to.x) / 2
      const y = (from.y + to.y) / 2
      for (let index = 0; index < group.length; index++) {
        const dot = group[index]
        dot.x = x
        dot.y = y
        if (dot.event.end > bar.end) bar.end = dot.event.end
      }
      from = to
      return bar
    })
}

/**
 * Assigns `events` to the stacks in order. An event in `lineDots` keeps its dot on the line, and the
 * rest of its stack closes up. With more than one event per slot, bars replace the dots.
 */
export const fillStacks = (
  stackSet: StackSet,
  period: Period,
  events: readonly TimelineEvent[],
  fractions: Float64Array,
  lineDots: readonly (PlacedEvent | undefined)[],
): StackContents => {
  const { stacks, pitch } = stackSet
  const hasBars = stackSet.eventsPerSlot > 1
  const radius = hasBars ? 0 : (FILL_RATIO * pitch) / 2
  const { start: periodStart, end: periodEnd } = period
  const duration = periodEnd - periodStart
  const dots: PlacedEvent[] = []
  const bars: PlacedBar[] = []
  for (const stack of stacks) {
    const stackDots: PlacedEvent[] = []
    const stepX = stack.direction.x * pitch
    const stepY = stack.direction.y * pitch
    let { x, y } = stack.base
    for (let index = dots.length, end = index + stack.eventCount; index < end; index++) {
      const lineDot = lineDots[index]
      if (lineDot) {
        dots.push(lineDot)
        continue
      }
      const event = events[index]
      const dot: PlacedEvent = {
        x,
        y,
        eventId: event.id,
        event,
        startFraction: fractions[index],
        endFraction: event.end < periodEnd ? (event.end - periodStart) / duration : 1,
        radius,
        outlineWidth: 0,
        tailPoints: NO_POINTS,
        labelSide: 'left',
      }
      dots.push(dot)
      if (hasBars) stackDots.push(dot)
      else {
        x += stepX
        y += stepY
      }
    }
    if (hasBars) bars.push(...createBars(stack, stackDots, stackSet))
  }
  return { dots, bars }
}
