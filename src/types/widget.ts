import type { Point } from './geometry'
import type { Mode } from './mode'

// docs/widgets.md gives the selection and rendering rules for these types.

/** Increment on any change that the native decoders of the previous version would misread. */
export const WIDGET_FORMAT_VERSION = 1
export const MAX_WIDGET_EVENT_COUNT = 12

export const WIDGET_SIZES = ['small', 'medium', 'large', 'lockScreen'] as const
export type WidgetSize = (typeof WIDGET_SIZES)[number]

/** `YYYY-MM-DDTHH:MM:SSZ`. Swift's `.iso8601` strategy rejects fractional seconds. */
export type Instant = string

/** Geometry is stored as number arrays to keep records small. The unit is layout points. */
export type WidgetRect = [x: number, y: number, width: number, height: number]
export type WidgetCircle = [x: number, y: number, radius: number]
/** `[x0, y0, x1, y1, …]`, with at least two points. */
export type WidgetPolyline = number[]
type WidgetTextAlign = 'left' | 'center' | 'right'

export interface WidgetEvent {
  title: string
  /** The calendar's colour. Renderers use `lightColor` or `darkColor`. All are `#rrggbb`. */
  color: string
  lightColor: string
  darkColor: string
  /** Local midnights for an all-day event. */
  start: Instant
  end: Instant
  allDay: boolean
  /** The time column of the Lock Screen list: "15:00", "Thu", "All day". */
  timeText: string
  /** "15:00 to 15:30". */
  spokenTime: string
}

/** Maps a point of the drawing to `(point.x * scale + x, point.y * scale + y)`. */
export interface WidgetLine {
  scale: number
  x: number
  y: number
  width: number
}

/** In these three, `event` is an index into the snapshot's `events`. */
interface WidgetTail {
  event: number
  points: WidgetPolyline
}

interface WidgetDot {
  event: number
  circle: WidgetCircle
}

interface WidgetLabel {
  event: number
  rect: WidgetRect
  align: WidgetTextAlign
}

/** Text that is not an event title. */
export interface WidgetText {
  text: string
  role: 'header' | 'note' | 'scale'
  fontSize: number
  rect: WidgetRect
  align: WidgetTextAlign
}

export interface WidgetListRow {
  timeRect: WidgetRect
  titleRect: WidgetRect
}

export interface WidgetList {
  rows: WidgetListRow[]
  /** Drawn instead of the rows when no event is upcoming. */
  emptyTexts: WidgetText[]
}

export interface WidgetLayout {
  line: WidgetLine
  ring: WidgetCircle
  arrow: WidgetPolyline
  tickLength: number
  tailWidth: number
  dotOutlineWidth: number
  /** Applies to `labels` and to the rows of `list`. */
  fontSize: number
  /** Leaders and scale ticks. */
  guides: WidgetPolyline[]
  tails: WidgetTail[]
  dots: WidgetDot[]
  labels: WidgetLabel[]
  texts: WidgetText[]
  /** Null except on the Lock Screen. */
  list: WidgetList | null
}

export type WidgetLayouts = Record<WidgetSize, WidgetLayout>

/** A snapshot as it is stored. Its record holds the points. */
export interface StoredWidgetSnapshot {
  mode: Mode
  periodStart: Instant
  periodEnd: Instant
  generatedAt: Instant
  /** The snapshot applies in `[validFrom, validUntil)`. */
  validFrom: Instant
  validUntil: Instant
  /** The offset at `validFrom` of the zone that the snapshot was built in; 60 for UTC+1. */
  utcOffsetMinutes: number
  /** Starts the spoken description. Holds no event title. */
  summary: string
  /** Sorted by start; at most `MAX_WIDGET_EVENT_COUNT`. */
  events: WidgetEvent[]
  /** Indexes into `events`, in the order in which upcoming events are listed and spoken. */
  listOrder: number[]
  layouts: WidgetLayouts
}

export interface WidgetSnapshot extends StoredWidgetSnapshot {
  version: number
  points: Point[]
}

/** The drawing and "Open to refresh", without events. */
export interface WidgetFallback {
  summary: string
  layouts: WidgetLayouts
}

/** Everything that the widgets of one mode read. */
export interface WidgetRecord {
  version: number
  mode: Mode
  generatedAt: Instant
  /** The points of the drawing. Empty without a drawing. */
  points: Point[]
  /** In time order, without gaps or overlaps. Empty without a drawing. */
  snapshots: StoredWidgetSnapshot[]
  /** Shown when no snapshot applies. Null without a drawing. */
  fallback: WidgetFallback | null
}
