import { createLayoutInput } from '../../../../test/workloads/layoutInput'
import { computeTimelineLayout } from './computeTimelineLayout'
import { findEventsAtPoint } from './hitTest'

const baseLayout = computeTimelineLayout(createLayoutInput('circle', 'day', 2, 1))
const [first, second] = baseLayout.events
const label = { ...baseLayout.labels[0], event: first.event, x: 130, y: 92, width: 80, height: 16 }
const layout = {
  ...baseLayout,
  events: [
    { ...first, x: 100, y: 100 },
    { ...second, x: 116, y: 100 },
  ],
  labels: [label],
}

describe('findEventsAtPoint', () => {
  it('returns the nearest dot within 22 pt', () => {
    expect(findEventsAtPoint(layout, { x: 78, y: 100 })).toEqual([first.event])
  })

  it('returns nothing beyond 22 pt', () => {
    expect(findEventsAtPoint(layout, { x: 77, y: 100 })).toEqual([])
  })

  it('returns every dot that is equally near', () => {
    expect(findEventsAtPoint(layout, { x: 108, y: 110 })).toEqual([first.event, second.event])
  })

  it('prefers a label to a nearby dot of another event', () => {
    expect(findEventsAtPoint(layout, { x: 132, y: 100 })).toEqual([first.event])
  })

  it('extends a label to the minimum touch height', () => {
    expect(findEventsAtPoint(layout, { x: 180, y: 122 })).toEqual([first.event])
  })

  it('reaches the events that bars represent', () => {
    const barLayout = computeTimelineLayout(createLayoutInput('sCurve', 'year', 6000, 1))
    for (const dot of barLayout.events.filter((_, index) => index % 50 === 0)) {
      expect(findEventsAtPoint(barLayout, dot)).toContain(dot.event)
    }
  })
})
