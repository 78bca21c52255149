import type { Point, Rect } from '@/types/geometry'
import { formatTime } from '@/utils/dateFormat'
import { getNormalAtFraction, getPointAtFraction, movePoint } from '@/utils/polyline'
import { EDGE_EPSILON, fillRect, fillSegment } from '../geometry/fillShapes'
import { CELL_SIZE } from '../geometry/OccupancyGrid'
import { getDistanceToRect } from '../geometry/rects'
import type { Track } from '../geometry/track'
import { TEXT_GAP, type Obstacles } from '../obstacles'
import {
  getTextMetrics,
  measurePrefix,
  measureText,
  measureTruncatedText,
  type TextMetrics,
} from '../text/textWidth'
import type { PlacedEvent, PlacedLabel, TimelineLayoutInput } from '../types'
import { findLabelPosition, type LabelPosition } from './labelSearch'

export interface LabelOptions {
  /** The width to claim at first, in font sizes; `finishLabels` widens labels into what is left. */
  maxWidthInEms: number
  includesTime: boolean
  /** The cost of the side opposite to the dot's `labelSide`, in points of distance. */
  sideCost: number
  requiresLeader: boolean
}

export const MAX_LABEL_WIDTH_IN_EMS = 17
const MIN_CHARACTER_COUNT = 8
const REACH_IN_EMS = 8

/** Added to `TEXT_GAP` between two labels, so that names on one row read separately. */
const LABEL_PADDING = 2

/** Without a leader, every other dot must be this much further from a label than its own. */
const AMBIGUITY_MARGIN = 3

/** The gap at each end of a leader. */
const LEADER_INSET = 1

/** Places labels one at a time, adding each to `obstacles`. */
export class LabelPlacer {
  private readonly entries: { dot: PlacedEvent; label: PlacedLabel; titleWidth: number }[] = []
  private readonly titleMetrics: TextMetrics
  private readonly timeMetrics: TextMetrics

  constructor(
    private readonly input: TimelineLayoutInput,
    private readonly track: Track,
    private readonly obstacles: Obstacles,
    private readonly dots: readonly PlacedEvent[],
  ) {
    this.titleMetrics = getTextMetrics('label', input.style.fontScale)
    this.timeMetrics = getTextMetrics('caption', input.style.fontScale)
  }

  /** Returns false when the label of `dot` fits nowhere. */
  placeLabel(dot: PlacedEvent, options: LabelOptions): boolean {
    const { titleMetrics, timeMetrics } = this
    const { event } = dot
    const timeText = options.includesTime ? this.getTimeText(dot) : null
    const timeWidth = timeText ? measureText(timeText, timeMetrics) : 0
    const titleWidth = measureText(event.title, titleMetrics)
    const prefixWidth = measurePrefix(event.title, MIN_CHARACTER_COUNT, titleMetrics)
    const minWidth = Math.max(timeWidth, Math.min(titleWidth, prefixWidth))
    const normal = getNormalAtFraction(this.track.line, dot.startFraction)
    const position = findLabelPosition(this.obstacles, {
      dot,
      normal: dot.labelSide === 'left' ? normal : { x: -normal.x, y: -normal.y },
      sideCost: options.sideCost,
      minWidth,
      width: Math.max(
        minWidth,
        Math.min(titleWidth, options.maxWidthInEms * titleMetrics.fontSize),
      ),
      height: titleMetrics.lineHeight + (timeText ? timeMetrics.lineHeight : 0),
      reach: REACH_IN_EMS * titleMetrics.fontSize,
      isUnambiguous: rect => !options.requiresLeader && this.isUnambiguous(dot, rect),
    })
    if (!position)
      return timeText !== null && this.placeLabel(dot, { ...options, includesTime: false })
    this.entries.push({ dot, titleWidth, label: this.createLabel(dot, position, timeText) })
    return true
  }

  /** Widens the labels, adds start times where they fit, and records each dot's final side. */
  finishLabels(): PlacedLabel[] {
    for (const { dot, label, titleWidth } of this.entries) {
      if (label.width < titleWidth) this.widenLabel(dot, label, titleWidth)
    }
    return this.entries.map(({ dot, label, titleWidth }) => {
      if (label.timeText === null) this.addTime(dot, label)
      label.isTruncated = label.width < titleWidth
      dot.labelSide = this.getSide(
        dot,
        label.leader?.to ?? { x: label.x + label.width / 2, y: label.y + label.height / 2 },
      )
      return label
    })
  }

  /** An event that began before the window has no start time on the line. */
  private getTimeText({ event }: PlacedEvent): string | null {
    const { period, style, formatOptions } = this.input
    const showsTime =
      style.showsStartTimes && period.mode === 'day' && event.start >= period.extent.start
    return showsTime ? formatTime(event.start, formatOptions) : null
  }

  private getSide(dot: PlacedEvent, point: Point): PlacedEvent['labelSide'] {
    const origin = getPointAtFraction(this.track.line, dot.startFraction)
    const normal = getNormalAtFraction(this.track.line, dot.startFraction)
    return (point.x - origin.x) * normal.x + (point.y - origin.y) * normal.y >= 0 ? 'left' : 'right'
  }

  private isUnambiguous(dot: PlacedEvent, rect: Rect): boolean {
    const { dots } = this
    const limit = getDistanceToRect(dot, rect) + AMBIGUITY_MARGIN
    const top = rect.y - limit
    const bottom = rect.y + rect.height + limit
    for (let index = 0; index < dots.length; index++) {
      const other = dots[index]
      if (other.y < top || other.y > bottom || other === dot) continue
      if (getDistanceToRect(other, rect) < limit) return false
    }
    return true
  }

  private createLabel(
    dot: PlacedEvent,
    position: LabelPosition,
    timeText: string | null,
  ): PlacedLabel {
    const { rect, direction, leaderReach } = position
    const leader =
      leaderReach === null
        ? null
        : {
            from: movePoint(dot, direction, dot.radius + LEADER_INSET),
            to: movePoint(dot, direction, leaderReach - 2 * LEADER_INSET),
          }
    if (leader) {
      fillSegment(this.obstacles.forText, leader.from, leader.to, 0.5)
      fillSegment(this.obstacles.forLeaders, movePoint(leader.from, direction, 2), leader.to, 0.5)
    }
    this.reserveRect(rect)
    const anchorRatio = ((leader?.to ?? dot).x - rect.x) / rect.width
    const align = anchorRatio < 0.35 ? 'left' : anchorRatio > 0.65 ? 'right' : 'center'
    return { ...rect, event: dot.event, isTruncated: false, timeText, align, leader }
  }

  private reserveRect(rect: Rect): void {
    fillRect(this.obstacles.forText, rect, LABEL_PADDING)
    fillRect(this.obstacles.forLeaders, rect, LABEL_PADDING)
  }

  private widenLabel(dot: PlacedEvent, label: PlacedLabel, titleWidth: number): void {
    const { x, y, width, height } = label
    const { titleMetrics } = this
    const maxWidth = Math.min(titleWidth, MAX_LABEL_WIDTH_IN_EMS * titleMetrics.fontSize)
    const findSpan = (spanX: number) =>
      this.obstacles.forText.findSpan(spanX, y, y + height - EDGE_EPSILON, maxWidth)
    // The spans start in the first cells beyond the label's own.
    const leftSpan = findSpan(x - LABEL_PADDING - CELL_SIZE)
    const rightSpan = findSpan(x + width + LABEL_PADDING - EDGE_EPSILON + CELL_SIZE)
    const leftRoom =
      leftSpan && label.align !== 'left' ? Math.max(0, x - leftSpan.left - TEXT_GAP) : 0
    const rightRoom =
      rightSpan && label.align !== 'right' ? Math.max(0, rightSpan.right - TEXT_GAP - x - width) : 0
    const roomWidth = Math.min(maxWidth, width + leftRoom + rightRoom)
    // A truncated title ends at a whole character, so that no gap is left beside its dot.
    const newWidth =
      roomWidth < titleWidth
        ? measureTruncatedText(label.event.title, roomWidth, titleMetrics)
        : titleWidth
    const growth = newWidth - width
    const leftShare =
      growth > 0
        ? leftRoom / (leftRoom + rightRoom)
        : { left: 0, center: 0.5, right: 1 }[label.align]
    const rect = { x: x - growth * leftShare, y, width: newWidth, height }
    if (growth > 0 && !label.leader && !this.isUnambiguous(dot, rect)) return
    if (growth < 0 && label.timeText && newWidth < measureText(label.timeText, this.timeMetrics))
      return
    Object.assign(label, rect)
    if (growth > 0) this.reserveRect(rect)
  }

  /** The label grows away from its dot. */
  private addTime(dot: PlacedEvent, label: PlacedLabel): void {
    const timeText = this.getTimeText(dot)
    if (timeText === null || measureText(timeText, this.timeMetrics) > label.width) return
    const { x, width } = label
    const { lineHeight } = this.timeMetrics
    const isAbove = label.y + label.height < dot.y
    const bottom = Math.ceil((label.y + label.height) / CELL_SIZE) * CELL_SIZE
    const top = isAbove ? label.y - lineHeight : bottom
    // One more cell keeps the time nearer to its own title than to the next label.
    const isFree = this.obstacles.forText.isBoxFree(
      x - 1,
      top - (isAbove ? CELL_SIZE : 0),
      x + width + 1,
      top + lineHeight - EDGE_EPSILON + (isAbove ? 0 : CELL_SIZE),
    )
    const rect = { x, y: Math.min(top, label.y), width, height: label.height + lineHeight }
    if (!isFree || (!label.leader && !this.isUnambiguous(dot, rect))) return
    Object.assign(label, rect, { timeText })
    this.reserveRect(rect)
  }
}
