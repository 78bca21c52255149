import {
  fitPolyline,
  getNormalAtFraction,
  getPointAtFraction,
  slicePolyline,
} from '@/utils/polyline'
import { getFraction, overlapsRange } from '@/utils/timeRange'
import type { PlacedEvent, PlacedLabel, TimelineLayout, TimelineLayoutInput } from './types'

export const computeTimelineLayout = (input: TimelineLayoutInput): TimelineLayout => {
  const { viewport, period, style } = input
  const longerSide = Math.max(viewport.width, viewport.height)
  const margin = 0.12 * Math.min(viewport.width, viewport.height)
  const line =
    input.fit === 'canvas'
      ? input.points.map(({ x, y }) => ({ x: x * longerSide, y: y * longerSide }))
      : fitPolyline(input.points, {
          x: margin,
          y: margin,
          width: viewport.width - 2 * margin,
          height: viewport.height - 2 * margin,
        })
  const events = input.events
    .filter(event => overlapsRange(event, period) && !(event.allDay && period.mode === 'day'))
    .map((event, index): PlacedEvent => {
      const startFraction = getFraction(period, event.start)
      const endFraction = getFraction(period, event.end)
      return {
        ...getPointAtFraction(line, startFraction),
        eventId: event.id,
        event,
        startFraction,
        endFraction,
        radius: style.maxDotRadius,
        outlineWidth: 2,
        tailPoints: event.end > event.start ? slicePolyline(line, startFraction, endFraction) : [],
        labelSide: index % 2 === 0 ? 'left' : 'right',
      }
    })
  const labels = events.slice(0, style.showsLabels ? 20 : 0).map((dot): PlacedLabel => {
    const normal = getNormalAtFraction(line, dot.startFraction)
    const side = dot.labelSide === 'left' ? 1 : -1
    const width = dot.event.title.length * 8 * style.fontScale
    const height = 16 * style.fontScale
    return {
      event: dot.event,
      x: dot.x + side * normal.x * (12 + width / 2) - width / 2,
      y: dot.y + side * normal.y * (12 + height / 2) - height / 2,
      width,
      height,
      isTruncated: false,
      timeText: null,
      align: 'center',
      leader: null,
    }
  })
  return {
    viewport,
    style,
    reservedRects: input.reservedRects ?? [],
    line,
    lineWidth: style.lineWidth,
    events,
    bars: [],
    tailWidth: style.maxDotRadius,
    labels,
    scaleMarks: [],
  }
}
