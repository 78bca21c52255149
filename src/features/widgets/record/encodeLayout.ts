import { getLineEnds } from '@/features/timeline/layout/lineEnds'
import type { TimelineLayout } from '@/features/timeline/layout/types'
import { textStyles } from '@/theme/typography'
import type { Point, Rect } from '@/types/geometry'
import type { WidgetLayout, WidgetLine } from '@/types/widget'
import { getBounds } from '@/utils/polyline'
import { encodeCircle, encodeLength, encodePolyline, encodeRect } from './encoding'
import type { Scene } from './types'

/** Relative to the line's width, so that outlines do not erase a short line. */
const OUTLINE_WIDTH_RATIO = 0.6

const roundScale = (scale: number): number => Math.round(scale * 100) / 100

/** Recovers the uniform scale and offset that map `points` to the line of `layout`. */
const encodeLine = (layout: TimelineLayout, points: Point[], origin: Point): WidgetLine => {
  const source = getBounds(points)
  const target = getBounds(layout.line)
  const sourceExtent = source.width + source.height
  const scale = sourceExtent > 0 ? roundScale((target.width + target.height) / sourceExtent) : 0
  return {
    scale,
    x: encodeLength(origin.x + target.x - source.x * scale),
    y: encodeLength(origin.y + target.y - source.y * scale),
    width: encodeLength(layout.lineWidth),
  }
}

/** Converts `layout`, whose viewport is at `origin` in the widget, to stored primitives. */
export const encodeLayout = (layout: TimelineLayout, scene: Scene, origin: Point): WidgetLayout => {
  const translateShape = <Shape extends Point>(shape: Shape): Shape => ({
    ...shape,
    x: shape.x + origin.x,
    y: shape.y + origin.y,
  })
  const encodePoints = (points: readonly Point[]) => encodePolyline(points.map(translateShape))
  const encodeBox = (rect: Rect) => encodeRect(translateShape(rect))
  const { startRing, arrowhead } = getLineEnds(layout.line, layout.lineWidth)
  const fontSize = encodeLength(textStyles.label.fontSize * layout.style.fontScale)
  const leaders = layout.labels.flatMap(label => label.leader ?? [])
  const scaleTicks = layout.scaleMarks.map(mark => mark.tick)

  return {
    line: encodeLine(layout, scene.points, origin),
    ring: encodeCircle(translateShape(startRing), startRing.radius),
    arrow: encodePoints(arrowhead),
    tickLength: layout.style.tickLength,
    tailWidth: encodeLength(layout.tailWidth),
    dotOutlineWidth: encodeLength(OUTLINE_WIDTH_RATIO * layout.lineWidth),
    fontSize,
    guides: [...scaleTicks, ...leaders].map(({ from, to }) => encodePoints([from, to])),
    tails: layout.events
      .filter(dot => dot.tailPoints.length > 1)
      .map(dot => ({
        event: scene.events.indexOf(dot.event),
        points: encodePoints(dot.tailPoints),
      })),
    dots: layout.events.map(dot => ({
      event: scene.events.indexOf(dot.event),
      circle: encodeCircle(translateShape(dot), dot.radius),
    })),
    labels: layout.labels.map(label => ({
      event: scene.events.indexOf(label.event),
      rect: encodeBox(label),
      align: label.align,
    })),
    texts: layout.scaleMarks.map(mark => ({
      text: mark.text,
      role: 'scale',
      fontSize: encodeLength(textStyles.caption.fontSize * layout.style.fontScale),
      rect: encodeBox(mark.textRect),
      align: 'center',
    })),
    list: null,
  }
}
