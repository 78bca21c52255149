import fc from 'fast-check'
import { MODES } from '@/types/mode'
import { NIGHT_SHIFT_HOURS } from '../../test/builders'
import { getAdjacentPeriod, getPeriod, getPeriodAt, shiftDate } from './period'
import { containsTime, HOUR_MS } from './timeRange'

const settings = { dayStartHour: 7, dayEndHour: 23, endsNextDay: false, weekStart: 1 }
const nightShift = { ...settings, ...NIGHT_SHIFT_HOURS }

// Kolkata and Lord Howe have half-hour offsets; Santiago and Havana skip midnight.
const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
]

const timeArbitrary = fc.integer({ min: Date.UTC(2015, 0, 1), max: Date.UTC(2035, 0, 1) })
const settingsArbitrary = fc
  .tuple(fc.constantFrom(settings, nightShift), fc.integer({ min: 0, max: 6 }))
  .map(([hours, weekStart]) => ({ ...hours, weekStart }))
const PERIODS_PER_RUN = { day: 370, week: 54, month: 13, year: 3 }

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  test.each(MODES)('consecutive %s periods tile time without gap or overlap', mode => {
    const property = fc.property(timeArbitrary, settingsArbitrary, (time, periodSettings) => {
      let period = getPeriodAt(mode, time, periodSettings)
      for (let index = 0; index < PERIODS_PER_RUN[mode]; index++) {
        const next = getAdjacentPeriod(period, 1, periodSettings)
        expect(next.extent.start).toBe(period.extent.end)
        period = next
      }
    })
    fc.assert(property, { numRuns: 5 })
  })

  test.each(MODES)('the %s period at a time contains that time', mode => {
    fc.assert(
      fc.property(timeArbitrary, settingsArbitrary, (time, periodSettings) => {
        expect(containsTime(getPeriodAt(mode, time, periodSettings).extent, time)).toBe(true)
      }),
    )
  })
})

test('a day runs between the configured hours', () => {
  expect(getPeriod('day', '2027-02-10', settings)).toMatchObject({
    start: Date.parse('2027-02-10T07:00+01:00'),
    end: Date.parse('2027-02-10T23:00+01:00'),
  })
})

test('a day whose midnight is skipped lasts 23 hours', () => {
  setTimeZone('America/Santiago')
  const { extent } = getPeriod('day', '2027-09-05', settings)
  expect(extent.end - extent.start).toBe(23 * HOUR_MS)
})

test('a window inside the daylight-saving gap is not empty', () => {
  const period = getPeriod('day', '2027-03-28', { ...settings, dayStartHour: 2, dayEndHour: 3 })
  expect(period.end - period.start).toBe(HOUR_MS)
})

test('the early hours of a night shift belong to the previous date', () => {
  expect(getPeriodAt('day', Date.parse('2027-02-11T02:00'), nightShift).date).toBe('2027-02-10')
})

test('the next night shift becomes current when the previous one ends', () => {
  expect(getPeriodAt('day', Date.parse('2027-02-11T08:00'), nightShift).date).toBe('2027-02-11')
})

test('shifting 31 January by one month stays in February', () => {
  expect(shiftDate('month', '2027-01-31', 1)).toBe('2027-02-28')
})
