import type { Point, Rect } from '@/types/geometry'
import { formatTime } from '@/utils/dateFormat'
import { getNormalAtFraction, movePoint } from '@/utils/polyline'
import { getDistanceToRect } from '../geometry/rects'
import type { Track } from '../geometry/track'
import { addLabel, createFallbackObstacles, fillLabelForText, type Obstacles } from '../obstacles'
import { measureText } from '../text/textWidth'
import type { PlacedEvent, PlacedLabel, TimelineLayoutInput } from '../types'
import { getTallerRect, getWidenedRect } from './labelGrowth'
import { getAreaRatio } from './labelLimit'
import {
  addTimeRow,
  createLabelRequest,
  getLabelMetrics,
  type LabelMetrics,
  type LabelOptions,
} from './labelRequest'
import {
  findAdjacentPosition,
  findLeaderPosition,
  type LabelPosition,
  type LabelRequest,
} from './labelSearch'
import { findTierPosition, type TierSlot } from './tiers'

/** Without a leader, every other dot must be this much further from a label than its own. */
const AMBIGUITY_MARGIN = 3

/** A label this close to the edge of a dot reads as its name. */
const BESIDE_DISTANCE = 9

const FALLBACK_REACH_IN_EMS = 12

/** The gaps between a leader and its dot, and between it and its label. */
const LEADER_START_GAP = 1
const LEADER_END_GAP = 2.5

interface Entry {
  dot: PlacedEvent
  normal: Point
  titleWidth: number
  label: PlacedLabel
}

/** Places labels one at a time, adding each to `obstacles`. */
export class LabelPlacer {
  private readonly entries: Entry[] = []
  private readonly metrics: LabelMetrics

  /** `dots` are those that a label could be mistaken to belong to. */
  constructor(
    private readonly input: TimelineLayoutInput,
    private readonly track: Track,
    private readonly obstacles: Obstacles,
    private readonly dots: readonly PlacedEvent[],
  ) {
    this.metrics = getLabelMetrics(input.style.fontScale)
  }

  get labelCount(): number {
    return this.entries.length
  }

  /** Returns false when the label of `dot` fits nowhere, or not in the tiers of `slot`. */
  placeLabel(dot: PlacedEvent, options: LabelOptions, slot?: TierSlot): boolean {
    const { input, track, metrics, obstacles } = this
    const normal = getNormalAtFraction(track.line, dot.startFraction)
    const request = createLabelRequest(dot, normal, options, metrics.title, {
      textObstacles: obstacles.forText,
      isBesideOtherDot: rect => this.hasOtherDotWithin(dot, rect, dot.radius + BESIDE_DISTANCE),
    })
    const findNearPosition = (nearRequest: LabelRequest): LabelPosition | null => {
      if (slot) return findTierPosition(nearRequest, slot, track, input.viewport)
      return nearRequest.minLeaderLength > 0
        ? null
        : findAdjacentPosition(nearRequest, rect => this.isUnambiguous(dot, rect))
    }

    const timeText = options.includesTime ? this.getTimeText(dot) : null
    const timedPosition =
      timeText === null ? null : findNearPosition(addTimeRow(request, timeText, metrics))
    let position = timedPosition ?? findNearPosition(request)
    if (!timedPosition && !slot) position = this.findDistantPosition(request, options, position)
    if (!position) return false

    const origin = slot ? { x: slot.leaderX, y: request.centerY } : dot
    const label = this.createLabel(dot, origin, position, timedPosition ? timeText : null)
    addLabel(obstacles, label)
    this.entries.push({ dot, normal, titleWidth: request.titleWidth, label })
    return true
  }

  /** Widens the labels, adds start times where they fit, and records each dot's final side. */
  finishLabels(): PlacedLabel[] {
    for (const entry of this.entries) {
      if (entry.label.width < entry.titleWidth) this.widenLabel(entry)
    }
    return this.entries.map(({ dot, normal, titleWidth, label }) => {
      if (label.timeText === null) this.addTime(dot, label)
      label.isTruncated = label.width < titleWidth
      const { x, y } = label.leader?.to ?? {
        x: label.x + label.width / 2,
        y: label.y + label.height / 2,
      }
      dot.labelSide = (x - dot.x) * normal.x + (y - dot.y) * normal.y >= 0 ? 'left' : 'right'
      return label
    })
  }

  private findDistantPosition(
    request: LabelRequest,
    options: LabelOptions,
    alternative: LabelPosition | null,
  ): LabelPosition | null {
    const { fontSize } = this.metrics.title
    // A label that can be left out takes a shorter leader in a small viewport.
    const reachRatio = options.allowsCrossing ? 1 : Math.sqrt(getAreaRatio(this.input))
    const position = findLeaderPosition(
      request,
      this.obstacles.forLeaders,
      Math.round(options.reachInEms * fontSize * reachRatio),
      alternative,
    )
    if (position || !options.allowsCrossing) return position
    const grid = createFallbackObstacles(
      this.input,
      this.dots,
      this.entries.map(entry => entry.label),
    )
    return findLeaderPosition(
      { ...request, width: request.minWidth },
      grid,
      Math.round(FALLBACK_REACH_IN_EMS * fontSize),
      null,
    )
  }

  /** An event that began on an earlier day shows no start time. */
  private getTimeText({ event }: PlacedEvent): string | null {
    const { period, style, formatOptions } = this.input
    const showsTime =
      style.showsStartTimes && period.mode === 'day' && event.start >= period.extent.start
    return showsTime ? formatTime(event.start, formatOptions) : null
  }

  private isUnambiguous(dot: PlacedEvent, rect: Rect): boolean {
    return !this.hasOtherDotWithin(dot, rect, getDistanceToRect(dot, rect) + AMBIGUITY_MARGIN)
  }

  private hasOtherDotWithin(dot: PlacedEvent, rect: Rect, limit: number): boolean {
    const { dots } = this
    const top = rect.y - limit
    const bottom = rect.y + rect.height + limit
    for (let index = 0; index < dots.length; index++) {
      const other = dots[index]
      if (other.y < top || other.y > bottom || other === dot) continue
      if (getDistanceToRect(other, rect) < limit) return true
    }
    return false
  }

  /** The leader runs along the ray of `position` from `origin`, which may be the edge of the dot. */
  private createLabel(
    dot: PlacedEvent,
    origin: Point,
    position: LabelPosition,
    timeText: string | null,
  ): PlacedLabel {
    const { x, y, width, height, ray } = position
    const startDistance =
      Math.abs(origin.x - dot.x) < dot.radius / 2 ? dot.radius + LEADER_START_GAP : 0
    const leader = position.hasLeader
      ? {
          from: movePoint(origin, ray, startDistance),
          to: movePoint(origin, ray, position.distance - LEADER_END_GAP),
        }
      : null

    const anchorRatio = ((leader?.to ?? dot).x - x) / width
    const align = anchorRatio < 0.35 ? 'left' : anchorRatio > 0.65 ? 'right' : 'center'
    return { x, y, width, height, event: dot.event, isTruncated: false, timeText, align, leader }
  }

  /** Returns false, and leaves `label` as it is, if it would seem to belong to another dot. */
  private resizeLabel(dot: PlacedEvent, label: PlacedLabel, rect: Rect): boolean {
    if (!label.leader && !this.isUnambiguous(dot, rect)) return false
    Object.assign(label, rect)
    fillLabelForText(this.obstacles.forText, label)
    return true
  }

  private widenLabel({ dot, label, titleWidth }: Entry): void {
    const rect = getWidenedRect(label, titleWidth, this.metrics.title, this.obstacles.forText)
    if (rect.width !== label.width) this.resizeLabel(dot, label, rect)
  }

  private addTime(dot: PlacedEvent, label: PlacedLabel): void {
    const { time } = this.metrics
    const timeText = this.getTimeText(dot)
    if (timeText === null || measureText(timeText, time) > label.width) return
    const rect = getTallerRect(label, dot, Math.ceil(time.lineHeight), this.obstacles.forText)
    if (rect && this.resizeLabel(dot, label, rect)) label.timeText = timeText
  }
}
