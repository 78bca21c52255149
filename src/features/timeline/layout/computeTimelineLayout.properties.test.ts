import fc from 'fast-check'
import { MODES } from '@/types/mode'
import {
  getDistance,
  getNormalAtFraction,
  getPointAtFraction,
  resamplePolyline,
} from '@/utils/polyline'
import { generateEvents } from '../../../../test/workloads/events'
import { createLayoutInput } from '../../../../test/workloads/layoutInput'
import {
  findLabelDefect,
  getDistanceToRect,
  getShapedWidth,
  rectsOverlap,
  toScene,
} from '../../../../test/workloads/readableLabels'
import { computeTimelineLayout } from './computeTimelineLayout'
import { findEventsAtPoint } from './hitTest'
import { getAppLayoutStyle } from './layoutStyle'
import type { TimelineLayout, TimelineLayoutInput } from './types'

/** A coarse lattice makes sharp corners, crossings and repeated points frequent. */
const coordinate = fc.nat(8).map(value => value / 8)
const corners = fc.array(fc.record({ x: coordinate, y: coordinate }), {
  minLength: 2,
  maxLength: 9,
})
const stroke = fc
  .tuple(corners, fc.boolean())
  .map(([points, isRetraced]) => (isRetraced ? [...points, ...[...points].reverse()] : points))
  .map(points => resamplePolyline(points, 200))

const layoutInput = fc
  .record({
    points: stroke,
    mode: fc.constantFrom(...MODES),
    eventCount: fc.constantFrom(0, 1, 6, 14, 20, 45, 180, 600),
    identicalStartCount: fc.constantFrom(0, 0, 20),
    seed: fc.nat(99),
    fontScale: fc.constantFrom(0.85, 1, 1, 1.3, 2),
    viewport: fc.constantFrom(
      { width: 390, height: 520 },
      { width: 320, height: 300 },
      { width: 143.5, height: 144.5 },
      { width: 820, height: 900 },
    ),
    reservedRects: fc.constantFrom([], [{ x: 7, y: 3, width: 60, height: 16 }]),
  })
  .map(
    ({
      mode,
      eventCount,
      identicalStartCount,
      seed,
      fontScale,
      ...fields
    }): TimelineLayoutInput => {
      const input = createLayoutInput('circle', mode, eventCount, seed)
      const events = input.events.map((event, index) => {
        const start = input.events[index < identicalStartCount ? 0 : index].start
        return { ...event, start, end: start + event.end - event.start }
      })
      return { ...input, ...fields, events, style: getAppLayoutStyle(fontScale) }
    },
  )

const assertForAllLayouts = (check: (layout: TimelineLayout, input: TimelineLayoutInput) => void) =>
  fc.assert(
    fc.property(layoutInput, input => check(computeTimelineLayout(input), input)),
    { numRuns: 60 },
  )

const countMergedDots = ({ events }: TimelineLayout): number => {
  const dots = events.filter(dot => dot.radius > 0).sort((first, second) => first.x - second.x)
  return dots.filter((dot, index) =>
    dots
      .slice(index + 1, index + 200)
      .some(other => getDistance(dot, other) < dot.radius + other.radius),
  ).length
}

describe('computeTimelineLayout, for any stroke and events', () => {
  it('returns only finite numbers', () => {
    assertForAllLayouts(layout => {
      const invalidKeys: string[] = []
      JSON.stringify(layout, (key, value) => {
        if (typeof value === 'number' && !Number.isFinite(value)) invalidKeys.push(key)
        return value
      })
      expect(invalidKeys).toEqual([])
    })
  })

  it('places every event once, inside the viewport', () => {
    assertForAllLayouts((layout, { events, viewport }) => {
      const visibleDots = layout.events.filter(
        dot => getDistanceToRect(dot, { x: 0, y: 0, ...viewport }) === 0,
      )
      expect(visibleDots.map(dot => dot.eventId)).toEqual(events.map(event => event.id))
    })
  })

  it('merges no dots', () => {
    assertForAllLayouts(layout => expect(countMergedDots(layout)).toBe(0))
  })

  it('overlaps no label with a label, dot, line, tail, leader or scale label', () => {
    assertForAllLayouts(layout => {
      const scene = toScene(layout)
      expect(scene.labels.flatMap(label => findLabelDefect(label, scene) ?? [])).toEqual([])
    })
  })

  it('overlaps no scale label with another', () => {
    assertForAllLayouts(({ scaleMarks }) => {
      const rects = scaleMarks.map(mark => mark.textRect)
      expect(
        rects.filter(rect => rects.some(other => other !== rect && rectsOverlap(rect, other))),
      ).toEqual([])
    })
  })

  it('gives an untruncated title its whole shaped width', () => {
    assertForAllLayouts(({ labels, style }) => {
      for (const label of labels.filter(({ isTruncated }) => !isTruncated)) {
        expect(label.width).toBeGreaterThan(getShapedWidth(label.event.title, 13 * style.fontScale))
      }
    })
  })

  it('ends each leader at its label', () => {
    assertForAllLayouts(({ labels }) => {
      for (const label of labels) {
        if (label.leader) expect(getDistanceToRect(label.leader.to, label)).toBeLessThan(7)
      }
    })
  })

  it('keeps a label without a leader nearest to its own dot', () => {
    assertForAllLayouts(({ labels, events }) => {
      for (const label of labels.filter(({ leader }) => !leader)) {
        const distances = events.map(dot => getDistanceToRect(dot, label))
        expect(events[distances.indexOf(Math.min(...distances))].event).toBe(label.event)
      }
    })
  })

  it('lets a tap reach every event', () => {
    assertForAllLayouts(layout => {
      const unreachableDots = layout.events.filter(
        dot => !findEventsAtPoint(layout, dot).includes(dot.event),
      )
      expect(unreachableDots).toEqual([])
    })
  })
})

describe('computeTimelineLayout, for 20 identical starts', () => {
  it('keeps every dot at the arc position of the start', () => {
    const input = createLayoutInput('diagonal', 'day', 0, 1)
    const start = (input.period.start + input.period.end) / 2
    const events = generateEvents(input.period, 20, 1).map(event => ({
      ...event,
      start,
      end: start + 1e6,
    }))
    const layout = computeTimelineLayout({ ...input, events })
    const center = getPointAtFraction(layout.line, 0.5)
    const normal = getNormalAtFraction(layout.line, 0.5)
    expect(countMergedDots(layout)).toBe(0)
    for (const { x, y } of layout.events) {
      expect((x - center.x) * normal.y - (y - center.y) * normal.x).toBeCloseTo(0, 5)
    }
  })
})
