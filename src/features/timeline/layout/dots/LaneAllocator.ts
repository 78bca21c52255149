import type { TimelineEvent } from '@/types/calendar'
import type { Point } from '@/types/geometry'
import { getFraction } from '@/utils/timeRange'
import { PointIndex } from '../geometry/PointIndex'
import { getDistanceToRect, isInsideViewport } from '../geometry/rects'
import { getOuterSide, isNearLine, type Track } from '../geometry/track'
import type { PlacedEvent, TimelineLayoutInput } from '../types'
import type { DotSize } from './dotSize'
import { getLanePoint, getTailPoints, hasTail, MIN_TAIL_LENGTH } from './tails'

/** Dots in adjacent lanes are exactly one pitch apart, which must not count as a collision. */
const PITCH_TOLERANCE = 0.98

/** Assigns dots to lanes parallel to the line. Lane 0 is the line; positive lanes are outside. */
export class LaneAllocator {
  private readonly dotIndex: PointIndex
  /** The end time of the last event at each offset from the line. */
  private readonly endTimes = new Map<number, number>()

  constructor(
    private readonly input: TimelineLayoutInput,
    private readonly track: Track,
    private readonly size: DotSize,
  ) {
    this.dotIndex = new PointIndex(input.viewport, size.pitch)
  }

  /**
   * Places `event` in the first of `lanes` that is free, preferring one that is clear of the other
   * parts of the line. Events must arrive in order of start.
   */
  placeEvent(event: TimelineEvent, lanes: readonly number[]): PlacedEvent | null {
    const { track, size } = this
    const fraction = getFraction(this.input.period, event.start)
    const laneStep = getOuterSide(track, fraction) * size.pitch
    let bestOffset: number | null = null
    for (let index = 0; index < lanes.length; index++) {
      const offset = lanes[index] * laneStep
      if ((this.endTimes.get(offset) ?? -Infinity) > event.start) continue
      const point = getLanePoint(track, fraction, offset)
      if (!this.isFree(point) || (offset !== 0 && !this.isVisible(point))) continue
      const isClear = offset === 0 || !isNearLine(track, point, 0.8 * size.pitch)
      if (isClear || bestOffset === null) bestOffset = offset
      if (isClear || Math.abs(offset) > Math.abs(bestOffset) + 1.5 * size.pitch) break
    }
    if (bestOffset === null) return null
    this.endTimes.set(bestOffset, hasTail(event) ? event.end : event.start)
    const dot = this.createDot(event, bestOffset, hasTail(event))
    this.addDot(dot)
    return dot
  }

  createDot(event: TimelineEvent, offset: number, includesTail: boolean): PlacedEvent {
    const { period, viewport } = this.input
    const { radius, outlineWidth, tailWidth } = this.size
    const startFraction = getFraction(period, event.start)
    const endFraction = getFraction(period, event.end)
    const { x, y } = getLanePoint(this.track, startFraction, offset)
    // At this length the cap of the tail shows beyond the outline of the dot.
    const minLength = Math.max(MIN_TAIL_LENGTH, radius + outlineWidth)
    const tail = { startFraction, endFraction, offset, minLength, width: tailWidth }
    return {
      x,
      y,
      eventId: event.id,
      event,
      startFraction,
      endFraction,
      radius,
      outlineWidth,
      tailPoints: includesTail ? getTailPoints(this.track, viewport, tail) : [],
      labelSide: offset < 0 ? 'right' : 'left',
    }
  }

  addDot(dot: Point): void {
    this.dotIndex.addPoint(dot.x, dot.y)
  }

  isFree(point: Point): boolean {
    return !this.dotIndex.hasPointWithin(point.x, point.y, PITCH_TOLERANCE * this.size.pitch)
  }

  private isVisible(point: Point): boolean {
    const { viewport, reservedRects = [] } = this.input
    const { radius } = this.size
    return (
      isInsideViewport(point, viewport, radius + 1) &&
      reservedRects.every(rect => getDistanceToRect(point, rect) > radius)
    )
  }
}
