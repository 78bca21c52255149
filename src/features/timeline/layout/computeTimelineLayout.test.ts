import type { TimelineEvent } from '@/types/calendar'
import type { Mode } from '@/types/mode'
import {
  getBounds,
  getDistance,
  getPointAtFraction,
  getPolylineLength,
  resamplePolyline,
} from '@/utils/polyline'
import { DAY_MS, HOUR_MS } from '@/utils/timeRange'
import { DRAWING_NAMES } from '../../../../test/workloads/drawings'
import { createWorkloadEvent, getWorkloadPeriod } from '../../../../test/workloads/events'
import { createLayoutInput } from '../../../../test/workloads/layoutInput'
import { countReadableLabels, toScene } from '../../../../test/workloads/readableLabels'
import { computeTimelineLayout } from './computeTimelineLayout'
import { getAppLayoutStyle } from './layoutStyle'
import type { TimelineLayoutInput } from './types'

const STRAIGHT_LINE = resamplePolyline(
  [
    { x: 0.1, y: 0.5 },
    { x: 0.7, y: 0.5 },
  ],
  200,
)

/** The window is 07:00–23:00. */
const DAY = getWorkloadPeriod('day')

const createDayEvent = (startHour: number, endHour: number, fields: Partial<TimelineEvent> = {}) =>
  createWorkloadEvent({
    id: `${startHour}-${endHour}`,
    start: DAY.extent.start + startHour * HOUR_MS,
    end: DAY.extent.start + endHour * HOUR_MS,
    ...fields,
  })

const layOutDay = (events: TimelineEvent[], fields: Partial<TimelineLayoutInput> = {}) =>
  computeTimelineLayout({
    ...createLayoutInput('horizontal', 'day', 0, 1),
    points: STRAIGHT_LINE,
    priorityTime: DAY.start - 1,
    events,
    ...fields,
  })

describe('the line', () => {
  it('stays where it was drawn with fit "canvas"', () => {
    expect(layOutDay([], { fit: 'canvas' }).line[0]).toEqual({ x: 52, y: 260 })
  })

  it('does not move with the number of events', () => {
    const [sparse, dense] = [3, 2500].map(count =>
      computeTimelineLayout(createLayoutInput('heart', 'year', count, 1)),
    )
    expect(dense.line).toEqual(sparse.line)
  })

  it('moves below a reserved header', () => {
    const input = createLayoutInput('vertical', 'day', 0, 1)
    const { line } = computeTimelineLayout({
      ...input,
      reservedRects: [{ x: 0, y: 0, width: 390, height: 80 }],
    })
    expect(getBounds(line).y).toBeGreaterThan(80)
  })
})

describe('dots and tails', () => {
  it('puts a lone event and its tail on the line', () => {
    const { line, events } = layOutDay([createDayEvent(15, 17)])
    expect(events[0]).toMatchObject(getPointAtFraction(line, 0.5))
    expect(events[0].tailPoints.at(-1)).toEqual(getPointAtFraction(line, 0.625))
  })

  it('keeps back-to-back half-hour meetings on the line', () => {
    const { line, events } = layOutDay(
      [9, 9.5, 10, 10.5].map(hour => createDayEvent(hour, hour + 0.5)),
    )
    expect(events.map(dot => dot.y)).toEqual(Array(4).fill(line[0].y))
  })

  it('gives overlapping events parallel lanes', () => {
    const [first, second] = layOutDay([createDayEvent(9, 13), createDayEvent(11, 14)]).events
    expect(Math.abs(second.y - first.y)).toBeGreaterThan(2 * first.radius)
    expect(new Set(second.tailPoints.map(point => point.y))).toEqual(new Set([second.y]))
  })

  it.each([9, 22.98])('gives a one-minute event at hour %d a tail of 4 pt or more', hour => {
    const [dot] = layOutDay([createDayEvent(hour, hour + 1 / 60)]).events
    expect(getPolylineLength(dot.tailPoints)).toBeGreaterThanOrEqual(4)
  })

  it('gives an event of zero duration no tail', () => {
    expect(layOutDay([createDayEvent(9, 9)]).events[0].tailPoints).toEqual([])
  })

  it('clamps an event that overlaps the window', () => {
    expect(layOutDay([createDayEvent(5, 30)]).events[0]).toMatchObject({
      startFraction: 0,
      endFraction: 1,
    })
  })

  it('skips events outside the window', () => {
    expect(layOutDay([createDayEvent(5, 7), createDayEvent(23, 24)]).events).toEqual([])
  })

  it('skips all-day events in Day mode', () => {
    expect(layOutDay([createDayEvent(0, 24, { allDay: true })]).events).toEqual([])
  })

  it('gives an all-day event a tail from two days on', () => {
    const period = getWorkloadPeriod('week')
    const events = [
      createDayEvent(0, 24, { allDay: true }),
      createDayEvent(24, 72, { allDay: true }),
    ]
    expect(layOutDay(events, { period }).events.map(dot => dot.tailPoints.length > 0)).toEqual([
      false,
      true,
    ])
  })

  it.each([
    [5000, false],
    [5001, true],
  ])('for %d events, draws bars: %s', (eventCount, hasBars) => {
    const layout = computeTimelineLayout(createLayoutInput('zigzag', 'year', eventCount, 1))
    expect([layout.bars.length > 0, layout.events.length]).toEqual([hasBars, eventCount])
  })

  it('keeps stacked dots near their arc position, also on a zigzag', () => {
    const { line, events } = computeTimelineLayout(createLayoutInput('zigzag', 'year', 2500, 1))
    const drifts = events.map(dot => getDistance(dot, getPointAtFraction(line, dot.startFraction)))
    expect(Math.max(...drifts)).toBeLessThan(75)
  })

  it('places every event in a viewport that has not been measured yet', () => {
    const input = {
      ...createLayoutInput('circle', 'day', 14, 1),
      viewport: { width: 0, height: 0 },
    }
    expect(computeTimelineLayout(input).events).toHaveLength(14)
  })
})

describe('labels', () => {
  it.each<[Mode, number, number]>([
    ['day', 6, 6],
    ['day', 14, 13.9],
    ['week', 45, 30],
    ['month', 180, 20],
    ['year', 2500, 12],
  ])('in a %s of %d events, number at least %d on average', (mode, eventCount, minMean) => {
    const counts = DRAWING_NAMES.map((name, seed) =>
      countReadableLabels(
        toScene(computeTimelineLayout(createLayoutInput(name, mode, eventCount, seed))),
      ),
    )
    expect(counts.reduce((sum, count) => sum + count) / counts.length).toBeGreaterThanOrEqual(
      minMean,
    )
  })

  describe('of widely spaced events', () => {
    const { events, labels } = layOutDay(
      [8, 14, 20].map(hour => createDayEvent(hour, hour + 1)),
      { style: { ...getAppLayoutStyle(1), showsScale: false } },
    )

    it('alternate sides', () => {
      expect(events.map(dot => dot.labelSide)).toEqual(['left', 'right', 'left'])
    })

    it('show start times', () => {
      expect(labels.map(label => label.timeText)).toEqual(['08:00', '14:00', '20:00'])
    })
  })

  it('truncate a title that is wider than the viewport', () => {
    const [label] = layOutDay([createDayEvent(15, 16, { title: '会議'.repeat(100) })]).labels
    expect(label.isTruncated).toBe(true)
  })

  it.each(DRAWING_NAMES)('name the current or next event on a crowded %s', name => {
    const input = { ...createLayoutInput(name, 'week', 120, 3), style: getAppLayoutStyle(2) }
    const nextEvent = input.events.find(event => event.end > input.priorityTime)
    expect(computeTimelineLayout(input).labels.map(label => label.event)).toContain(nextEvent)
  })

  it('prefer a long one-off event in a year of meetings', () => {
    const input = createLayoutInput('circle', 'year', 2500, 1)
    const start = input.period.start + 200 * DAY_MS
    const trip = createWorkloadEvent({
      id: 'trip',
      title: 'Japan',
      start,
      end: start + 20 * DAY_MS,
    })
    const events = [...input.events, trip].sort((first, second) => first.start - second.start)
    expect(computeTimelineLayout({ ...input, events }).labels.map(label => label.event)).toContain(
      trip,
    )
  })

  it('show a repeated title at most twice in a month', () => {
    const input = createLayoutInput('circle', 'month', 180, 1)
    const events = input.events.map(event => ({ ...event, title: 'Lecture' }))
    expect(computeTimelineLayout({ ...input, events }).labels).toHaveLength(2)
  })

  it('take a leader before a title is cut', () => {
    const input = createLayoutInput('circle', 'day', 0, 1)
    // The dot is at the right edge of the circle, where only the inside has space for the title.
    const events = [
      createDayEvent(10, 12),
      createDayEvent(10.75, 12, { title: 'Medication round' }),
    ]
    expect(
      computeTimelineLayout({ ...input, events }).labels.map(label => label.isTruncated),
    ).toEqual([false, false])
  })

  it('are fewer in a month at a larger text size', () => {
    const input = createLayoutInput('sCurve', 'month', 180, 1)
    expect(
      computeTimelineLayout({ ...input, style: getAppLayoutStyle(2) }).labels.length,
    ).toBeLessThanOrEqual(8)
  })

  it('are left out when the style has none', () => {
    const style = { ...getAppLayoutStyle(1), showsLabels: false }
    expect(layOutDay([createDayEvent(9, 10)], { style }).labels).toEqual([])
  })
})

test.each([320, 345, 370, 393])(
  'evenly spread events leave no gap in the bars at a width of %i',
  width => {
    const input = createLayoutInput('circle', 'year', 0, 1)
    const events = Array.from({ length: 6000 }, (_, index) => {
      const start = input.period.start + (index / 6000) * 365 * DAY_MS
      return createWorkloadEvent({ id: String(index), start, end: start })
    })
    const { bars } = computeTimelineLayout({ ...input, events, viewport: { width, height: 600 } })
    const gaps = bars.slice(1).map((bar, index) => getDistance(bar.from, bars[index].from))
    expect(Math.max(...gaps) / Math.min(...gaps)).toBeLessThan(1.5)
  },
)
