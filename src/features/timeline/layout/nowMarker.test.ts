import { formatTime } from '@/utils/dateFormat'
import { getDistance, getPointAtFraction } from '@/utils/polyline'
import { getFraction, MINUTE_MS } from '@/utils/timeRange'
import { DRAWING_NAMES, type DrawingName } from '../../../../test/workloads/drawings'
import { createLayoutInput } from '../../../../test/workloads/layoutInput'
import { rectsOverlap, strokeOverlapsRect } from '../../../../test/workloads/readableLabels'
import { computeTimelineLayout } from './computeTimelineLayout'
import { placeNowMarker } from './nowMarker'
import { getPriorityTime } from './priorityTime'

/** Returns the layout and the marker at every 23rd minute of a busy day. */
const simulateDay = (name: DrawingName) => {
  const input = createLayoutInput(name, 'day', 14, 1)
  const { period, events, formatOptions } = input
  return Array.from({ length: 41 }, (_, index) => {
    const now = period.start + 23 * index * MINUTE_MS
    const layout = computeTimelineLayout({
      ...input,
      priorityTime: getPriorityTime(events, period, now),
    })
    return {
      layout,
      ...placeNowMarker(layout, getFraction(period, now), formatTime(now, formatOptions)),
    }
  })
}

describe('placeNowMarker', () => {
  it('centres the tick on the line, perpendicular to it', () => {
    const layout = computeTimelineLayout(createLayoutInput('diagonal', 'day', 0, 1))
    const { from, to } = placeNowMarker(layout, 0.3, '11:48').tick
    const center = getPointAtFraction(layout.line, 0.3)
    const [start] = layout.line
    expect(getDistance(from, center)).toBeCloseTo(13)
    expect(getDistance(to, center)).toBeCloseTo(13)
    expect(
      (to.x - from.x) * (center.x - start.x) + (to.y - from.y) * (center.y - start.y),
    ).toBeCloseTo(0)
  })

  describe.each(DRAWING_NAMES)('through a busy day on a %s', name => {
    const samples = simulateDay(name)

    it('never puts the tick across a name', () => {
      const coveredLabels = samples.flatMap(({ layout, tick }) =>
        layout.labels.filter(label => strokeOverlapsRect([tick.from, tick.to], 1, label)),
      )
      expect(coveredLabels).toEqual([])
    })

    it('never puts the badge over text', () => {
      const coveredRects = samples.flatMap(({ layout, badgeRect, visibleScaleMarks }) =>
        [...layout.labels, ...visibleScaleMarks.map(mark => mark.textRect)].filter(
          rect => badgeRect && rectsOverlap(rect, badgeRect),
        ),
      )
      expect(coveredRects).toEqual([])
    })

    it('finds space for the badge most of the time', () => {
      expect(samples.filter(sample => sample.badgeRect).length / samples.length).toBeGreaterThan(
        0.8,
      )
    })
  })
})
