import fc from 'fast-check'
import { DAY_MS, HOUR_MS, overlapsRange } from '@/utils/timeRange'
import { getDayMarkers } from './dayMarkers'

const createEvent = (start, end, color = 'blue') => ({
  start: Date.parse(start),
  end: Date.parse(end),
  color,
})

const getMarkedDays = (firstDate, events) =>
  getDayMarkers(firstDate, events)
    .filter(marker => marker.eventCount > 0)
    .map(marker => Number(marker.date.slice(8)))

const getFirstMarker = colors =>
  getDayMarkers(
    '2027-02-01',
    colors.map(color => createEvent('2027-02-01T10:00', '2027-02-01T11:00', color)),
  )[0]

describe('getDayMarkers', () => {
  it('returns 29 markers for February of a leap year', () => {
    expect(getDayMarkers('2028-02-01', [])).toHaveLength(29)
  })

  it.each([
    ['ends at midnight', '2027-02-10T23:00', '2027-02-11T00:00', [10]],
    ['has zero duration at midnight', '2027-02-11T00:00', '2027-02-11T00:00', [11]],
    ['began in the previous month', '2027-01-20T10:00', '2027-02-02T10:00', [1, 2]],
    ['ends in the next month', '2027-02-27T10:00', '2027-03-05T10:00', [27, 28]],
    ['is in another month', '2027-03-01T00:00', '2027-03-01T10:00', []],
  ])('marks the days of an event that %s', (_name, start, end, expectedDays) => {
    expect(getMarkedDays('2027-02-01', [createEvent(start, end)])).toEqual(expectedDays)
  })

  it('counts every event but keeps three dots', () => {
    expect(getFirstMarker(['red', 'green', 'blue', 'pink'])).toMatchObject({
      eventCount: 4,
      dotColors: ['red', 'green', 'blue'],
    })
  })

  it('replaces repeated colours with those of later events', () => {
    const { dotColors } = getFirstMarker(['blue', 'blue', 'blue', 'blue', 'red'])
    expect(dotColors).toEqual(['blue', 'blue', 'red'])
  })

  it.each([
    ['Europe/Berlin', '2027-10-01'],
    ['America/Santiago', '2027-09-01'],
    ['Australia/Lord_Howe', '2027-04-01'],
  ])('agrees with a day-by-day overlap test in %s from %s', (timeZone, firstDate) => {
    setTimeZone(timeZone)
    const origin = Date.parse(`${firstDate}T00:00`) - 3 * DAY_MS
    const eventArbitrary = fc.tuple(fc.nat(36 * 24), fc.nat(100)).map(([offset, duration]) => ({
      start: origin + offset * HOUR_MS,
      end: origin + (offset + duration) * HOUR_MS,
      color: 'blue',
    }))
    fc.assert(
      fc.property(fc.array(eventArbitrary), events => {
        events.sort((first, second) => first.start - second.start)
        for (const marker of getDayMarkers(firstDate, events)) {
          const expectedCount = events.filter(event => overlapsRange(event, marker)).length
          expect(marker.eventCount).toBe(expectedCount)
        }
      }),
    )
  })
})
