import fc from 'fast-check'
import { WIDGET_SIZES } from '@/types/widget'
import { MINUTE_MS } from '@/utils/timeRange'
import {
  createCalendar,
  createEvent,
  DEFAULT_NOW,
  NIGHT_SHIFT_HOURS,
} from '../../../../test/builders'
import { buildRecord } from '../../../../test/fixtures/widgets/buildRecord'
import { getSnapshotAt, getTitles } from '../../../../test/fixtures/widgets/writtenRecords'
import { createDrawingPoints, DRAWING_NAMES } from '../../../../test/workloads/drawings'
import { generateEvents, getWorkloadPeriod } from '../../../../test/workloads/events'
import { getLineProgress } from '../render/lineProgress'
import { getUpcomingEvents, selectContent } from '../render/selectContent'
import { HOME_WIDGET_SIZES } from '../widgetSizes'

const NIGHT_SHIFT = { ...NIGHT_SHIFT_HOURS, weekStart: 1 } as const

const createHourlyEvents = (count, date = '2027-02-10') =>
  Array.from({ length: count }, (_, index) => {
    const hour = String(7 + index).padStart(2, '0')
    return createEvent(`Meeting ${hour}`, `${date}T${hour}:00`, `${date}T${hour}:45`)
  })

const getTexts = layout => layout.texts.map(({ text }) => text)
const getLabelTitles = (snapshot, size) =>
  snapshot.layouts[size].labels.map(label => snapshot.events[label.event].title)

describe('coverage', () => {
  test.each(['day', 'week', 'month', 'year'] as const)(
    '%s snapshots tile today and the next 14 days',
    mode => {
      const { snapshots } = buildRecord(createHourlyEvents(16), { mode })
      expect(snapshots[0].validFrom).toBe('2027-02-09T23:00:00Z')
      expect(snapshots.at(-1).validUntil).toBe('2027-02-24T23:00:00Z')
      expect(snapshots.slice(1).map(snapshot => snapshot.validFrom)).toEqual(
        snapshots.slice(0, -1).map(snapshot => snapshot.validUntil),
      )
    },
  )

  test('an expired record shows the drawing and "Open to refresh", without events', () => {
    const record = buildRecord(createHourlyEvents(3))
    expect(selectContent(record, Date.parse('2027-02-25T00:00:00+01:00')).kind).toBe('fallback')
    expect(getTexts(record.fallback.layouts.large)).toEqual(['Open to refresh'])
    expect(record.fallback.layouts.large.dots).toEqual([])
  })

  test('a record built in another time zone shows no events', () => {
    const record = buildRecord(createHourlyEvents(3))
    setTimeZone('America/New_York')
    expect(selectContent(record, Date.parse(DEFAULT_NOW)).kind).toBe('fallback')
  })

  test('a record stays valid across a daylight-saving change', () => {
    const record = buildRecord([], { now: Date.parse('2027-03-26T12:00:00+01:00') })
    expect(getSnapshotAt(record, '2027-03-28T12:00:00+02:00')).toMatchObject({
      validFrom: '2027-03-27T23:00:00Z',
      validUntil: '2027-03-28T22:00:00Z',
      periodStart: '2027-03-28T05:00:00Z',
    })
  })

  test('a week widget moves to the next week at its start', () => {
    const snapshot = getSnapshotAt(buildRecord([], { mode: 'week' }), '2027-02-15T00:00:00+01:00')
    expect(snapshot.periodStart).toBe('2027-02-14T23:00:00Z')
    expect(getTexts(snapshot.layouts.small)).toContain('15–21 FEB')
  })

  test('a night shift keeps its date until the shift ends', () => {
    const now = Date.parse('2027-02-11T02:00:00+01:00')
    const shift = createEvent('Shift', '19:00', '2027-02-11T07:00')
    const record = buildRecord([shift], { now, settings: NIGHT_SHIFT })
    const snapshot = getSnapshotAt(record, now)
    const { fraction } = getLineProgress(record.points, snapshot.layouts.medium, snapshot, now)
    expect(fraction).toBeCloseTo(0.5714, 4)
    expect(getTexts(snapshot.layouts.medium)).toEqual(['WED 10'])
    expect(getTitles(snapshot)).toEqual(['Shift'])
    expect(snapshot.validUntil).toBe('2027-02-11T07:00:00Z')
  })
})

describe('events', () => {
  test('a day whose events all have labels is not split', () => {
    expect(buildRecord(createHourlyEvents(2)).snapshots).toHaveLength(15)
  })

  test('a Day widget names the current or next event, and lists three, at any time', () => {
    const period = getWorkloadPeriod('day')
    const property = fc.property(
      fc.constantFrom(...DRAWING_NAMES),
      fc.integer({ min: 1, max: 30 }),
      fc.nat(),
      (drawingName, eventCount, seed) => {
        const events = generateEvents(period, eventCount, seed).map(event => ({
          ...event,
          title: `${event.title} ${event.id}`,
        }))
        const points = createDrawingPoints(drawingName)
        const record = buildRecord([], {
          events,
          points,
          now: period.start,
          coverageEnd: period.end,
        })
        for (let time = period.start; time < period.end; time += 15 * MINUTE_MS) {
          const snapshot = getSnapshotAt(record, time)
          const unfinished = events.filter(event => event.end > time)
          const expectedTitles = unfinished.slice(0, 1).map(event => event.title)
          expect(snapshot.events.length).toBeLessThanOrEqual(12)
          for (const size of HOME_WIDGET_SIZES) {
            expect(getLabelTitles(snapshot, size)).toEqual(expect.arrayContaining(expectedTitles))
          }
          expect(getUpcomingEvents(snapshot, time).map(event => event.title)).toEqual(
            unfinished.slice(0, 3).map(event => event.title),
          )
        }
      },
    )
    fc.assert(property)
  })

  test('beyond 12 events, finished ones are dropped first and the rest are counted', () => {
    const snapshot = getSnapshotAt(buildRecord(createHourlyEvents(16)), DEFAULT_NOW)
    expect(getTitles(snapshot)).toEqual(
      createHourlyEvents(14)
        .slice(2)
        .map(event => event.title),
    )
    expect(getTexts(snapshot.layouts.small)).toContain('+2 more')
  })

  test('longer modes name events from the current day on', () => {
    const events = ['09', '10', '12'].map(day =>
      createEvent(`On ${day}`, `2027-02-${day}T07:00`, `2027-02-${day}T08:00`),
    )
    const record = buildRecord(events, { mode: 'month' })
    expect(getTitles(getSnapshotAt(record, DEFAULT_NOW))).toEqual(['On 10', 'On 12'])
    expect(getTitles(getSnapshotAt(record, '2027-02-11T09:00'))).toEqual(['On 12'])
  })

  test('a busy year shows the next three events, then highlights from the rest of the year', () => {
    const wedding = createEvent('Wedding', '2027-08-14', '2027-08-16')
    const record = buildRecord([...createHourlyEvents(16), wedding], { mode: 'year' })
    const snapshot = getSnapshotAt(record, DEFAULT_NOW)
    expect(getTitles(snapshot)).toEqual(
      expect.arrayContaining(['Meeting 09', 'Meeting 10', 'Meeting 11', 'Wedding']),
    )
    expect(getTexts(snapshot.layouts.medium)).toEqual(['2027', 'Highlights'])
  })

  test('long-running events do not displace the coming ones', () => {
    const terms = Array.from({ length: 12 }, (_, index) =>
      createEvent(`Term ${index}`, '2027-01-04', '2027-04-01'),
    )
    const record = buildRecord([...terms, createEvent('Exam', '14:00', '15:00')], { mode: 'week' })
    const now = Date.parse(DEFAULT_NOW)
    expect(getUpcomingEvents(getSnapshotAt(record, now), now)[0].title).toBe('Exam')
  })

  test('the Lock Screen gives a time, a weekday or a date by distance', () => {
    const events = ['10', '12', '20'].map(day =>
      createEvent('Call', `2027-02-${day}T15:00`, `2027-02-${day}T16:00`),
    )
    const snapshot = getSnapshotAt(buildRecord(events, { mode: 'month' }), DEFAULT_NOW)
    expect(snapshot.events.map(event => event.timeText)).toEqual(['15:00', 'Fri', '20 Feb'])
  })

  test('a colour that is invisible on the widget is adjusted for that appearance only', () => {
    const calendars = [createCalendar('Home', { color: '#ffffff' })]
    const [event] = buildRecord(createHourlyEvents(1), {}, calendars).snapshots[0].events
    expect(event).toMatchObject({ color: '#ffffff', darkColor: '#ffffff' })
    expect(event.lightColor).not.toBe('#ffffff')
  })
})

describe('forms', () => {
  test('an all-day event is named in the header row and not on the line', () => {
    const events = ['Holiday', 'Name day'].map(title =>
      createEvent(title, '2027-02-10', '2027-02-11'),
    )
    const snapshot = getSnapshotAt(buildRecord(events), DEFAULT_NOW)
    expect(getLabelTitles(snapshot, 'medium')).toEqual(['Holiday', 'Name day'])
    expect(snapshot.layouts.medium.dots.map(dot => dot.circle[1])).toEqual([18, 18])
    expect(getLabelTitles(snapshot, 'small')).toEqual(['Holiday'])
    expect(getTexts(snapshot.layouts.small)).toEqual(['WED 10', '+1'])
  })

  test('an empty day says so', () => {
    const { layouts, summary } = buildRecord([]).snapshots[0]
    expect(getTexts(layouts.small)).toEqual(['WED 10', 'Nothing planned'])
    expect(summary).toBe('Wednesday 10 February. Nothing planned')
  })

  test('missing access differs from an empty day', () => {
    const { layouts } = buildRecord([], { hasAccess: false }).snapshots[0]
    expect(getTexts(layouts.small)).toEqual(['WED 10', 'Open to allow access'])
  })

  test('a mode without a drawing stores no event and shows "Open to draw"', () => {
    const record = buildRecord(createHourlyEvents(3), { points: [] })
    expect(record.snapshots).toEqual([])
    expect(selectContent(record, 0)).toEqual({ kind: 'placeholder', text: 'Open to draw' })
  })
})

describe('encoding', () => {
  test('the stored line fit puts a dot at its fraction of the line', () => {
    const record = buildRecord([createEvent('Call', '15:00', '15:30')], {
      points: createDrawingPoints('spiral'),
    })
    const [snapshot] = record.snapshots
    for (const size of WIDGET_SIZES) {
      const layout = snapshot.layouts[size]
      const start = Date.parse(snapshot.events[0].start)
      const { nowPoint } = getLineProgress(record.points, layout, snapshot, start)
      const [x, y] = layout.dots[0].circle
      expect(Math.hypot(x - nowPoint.x, y - nowPoint.y)).toBeLessThan(0.2)
    }
  })

  test('instants have whole seconds and four-digit years', () => {
    const event = createEvent('Forever', '2027-02-10T10:00:00.500', '+020000-01-01T00:00:00Z')
    const record = buildRecord([event], { now: Date.parse(DEFAULT_NOW) + 123 })
    expect(record.generatedAt).toBe('2027-02-10T08:00:00Z')
    expect(record.snapshots[0].events[0]).toMatchObject({
      start: '2027-02-10T09:00:00Z',
      end: '9999-01-01T00:00:00Z',
    })
  })

  test('a title has no unpaired surrogate, which Swift would refuse to decode', () => {
    const record = buildRecord([createEvent('Party \ud83c 🎉', '10:00', '11:00')])
    expect(record.snapshots[0].events[0].title).toBe('Party \ufffd 🎉')
  })

  test('the four records total less than 1 MB at 2,500 events a year', () => {
    const events = generateEvents(getWorkloadPeriod('year'), 2500, 1)
    const points = createDrawingPoints('spiral')
    const records = (['day', 'week', 'month', 'year'] as const).map(mode =>
      buildRecord([], { mode, events, points }),
    )
    expect(Buffer.byteLength(JSON.stringify(records))).toBeLessThan(1_000_000)
  })
})
