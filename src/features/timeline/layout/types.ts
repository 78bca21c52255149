import type { TimelineEvent } from '@/types/calendar'
import type { Point, Rect, Size } from '@/types/geometry'
import type { Period } from '@/types/time'
import type { FormatOptions } from '@/utils/dateFormat'

/** Sizes in points, and the annotations that a surface has space for. */
export interface LayoutStyle {
  lineWidth: number
  maxDotRadius: number
  tickLength: number
  /** Multiplies the theme's `label` and `caption` text styles. */
  fontScale: number
  showsScale: boolean
  showsStartTimes: boolean
  /** False leaves no space for names, so that the drawing fills the viewport. */
  showsLabels: boolean
  /** True keeps space for the time beside the now tick. */
  showsNowBadge: boolean
  /** Kept free of text and stacks at the left and right edges of the viewport. */
  sideMargin?: number
}

export interface TimelineLayoutInput {
  /** The normalised points of a `Drawing`. */
  points: readonly Point[]
  /** `bounds` fits the drawing's bounding box; `canvas` keeps it where it was drawn. */
  fit: 'bounds' | 'canvas'
  period: Period
  /** Sorted by start. Events outside the window and Day mode's all-day events are skipped. */
  events: readonly TimelineEvent[]
  viewport: Size
  /** Events that end after this time are labelled first. It advances only at event boundaries. */
  priorityTime: number
  style: LayoutStyle
  formatOptions: FormatOptions
  /** Areas that labels must avoid. */
  reservedRects?: readonly Rect[]
}

/** `x` and `y` are the centre of the dot. */
export interface PlacedEvent extends Point {
  eventId: string
  event: TimelineEvent
  startFraction: number
  endFraction: number
  /** 0 for an event that a bar represents. */
  radius: number
  /** Width of the background-coloured ring outside `radius`; 0 for a stacked dot. */
  outlineWidth: number
  /** Empty for an event without a tail. */
  tailPoints: readonly Point[]
  labelSide: 'left' | 'right'
}

export interface Segment {
  from: Point
  to: Point
}

/** The rectangle holds the title on one line and, below it, `timeText`. */
export interface PlacedLabel extends Rect {
  event: TimelineEvent
  /** True when the title is wider than the rectangle, and is rendered with an ellipsis. */
  isTruncated: boolean
  timeText: string | null
  align: 'left' | 'center' | 'right'
  leader: Segment | null
}

export interface PlacedScaleMark {
  text: string
  textRect: Rect
  tick: Segment
}

/** Replaces the dots of one colour in one column. */
export interface PlacedBar extends Segment {
  color: string
  width: number
  /** The latest end of the events that the bar represents. */
  end: number
}

/** All coordinates are points in the viewport. */
export interface TimelineLayout {
  viewport: Size
  style: LayoutStyle
  reservedRects: readonly Rect[]
  /** Evenly spaced. */
  line: readonly Point[]
  /** At most `style.lineWidth`: the line is thinner beside small dots. */
  lineWidth: number
  /** In the order of the input. */
  events: readonly PlacedEvent[]
  /** Not empty only when bars replace dots; then only labelled events have a visible dot. */
  bars: readonly PlacedBar[]
  tailWidth: number
  labels: readonly PlacedLabel[]
  scaleMarks: readonly PlacedScaleMark[]
  /** Space that labels leave for the now badge, in case it has none directly beside the tick. */
  nowBadgeRects: readonly Rect[]
}

/** The part of a layout that depends on the events. */
export type LayoutContent = Omit<TimelineLayout, 'viewport' | 'style' | 'reservedRects' | 'line'>

export interface NowMarker {
  tick: Segment
  /** Where the time is shown; null when every position would cover a name. */
  badgeRect: Rect | null
  /** The layout's scale marks, without those that the badge would cover. */
  visibleScaleMarks: readonly PlacedScaleMark[]
}

export interface LineEnds {
  /** `radius` is measured to the middle of the ring's stroke. */
  startRing: Point & { radius: number; strokeWidth: number }
  /** An open polyline (barb, tip, barb), stroked like the line. */
  arrowhead: readonly Point[]
}
