import fc from 'fast-check'
import { DEFAULT_DAY_HOURS } from '@/utils/dayHours'
import { HOUR_MS, MINUTE_MS } from '@/utils/timeRange'
import { NIGHT_SHIFT_HOURS } from '../../../../test/builders'
import { createSchedule, getDefaultStart, isEndBeforeStart, setAllDay, setBound } from './schedule'

const createTimed = (start, end) => createSchedule(Date.parse(start), Date.parse(end))
const createAllDay = (start, end) => setAllDay(createTimed(start, end), true)

describe('getDefaultStart', () => {
  it.each([
    ['the next full hour', '2027-02-10', '2027-02-10T14:20', '2027-02-10T15:00'],
    ['the following hour on the hour', '2027-02-10', '2027-02-10T09:00', '2027-02-10T10:00'],
    ['tomorrow 00:00 after 23:00', '2027-02-10', '2027-02-10T23:10', '2027-02-11T00:00'],
    ['that hour on another date', '2027-03-03', '2027-02-10T14:20', '2027-03-03T15:00'],
    ['00:00 on another date after 23:00', '2027-03-03', '2027-02-10T23:10', '2027-03-03T00:00'],
    ['03:00 when 02:00 is skipped', '2027-03-28', '2027-03-28T01:30', '2027-03-28T03:00'],
    ['the repeated 02:00', '2027-10-31', '2027-10-31T02:30+02:00', '2027-10-31T02:00+01:00'],
  ])('returns %s', (_name, selectedDate, now, expected) => {
    const start = getDefaultStart(selectedDate, 'day', Date.parse(now), DEFAULT_DAY_HOURS)
    expect(start).toBe(Date.parse(expected))
  })

  it('returns a local full hour in a zone with a 45-minute offset', () => {
    setTimeZone('Asia/Kathmandu')
    const now = Date.parse('2027-02-10T14:20')
    expect(getDefaultStart('2027-02-10', 'day', now, DEFAULT_DAY_HOURS)).toBe(
      Date.parse('2027-02-10T15:00'),
    )
  })

  it.each([
    ['the current shift', 'day', '2027-02-10', '2027-02-11T03:00'],
    ['another shift', 'day', '2027-02-15', '2027-02-16T03:00'],
    ['the calendar date in Week mode', 'week', '2027-02-15', '2027-02-15T03:00'],
  ])('stays within %s in the early hours of a night shift', (_name, mode, date, expected) => {
    const now = Date.parse('2027-02-11T02:10')
    expect(getDefaultStart(date, mode, now, NIGHT_SHIFT_HOURS)).toBe(Date.parse(expected))
  })
})

describe('setBound', () => {
  it('keeps the duration for any new start', () => {
    const minuteOfYear = fc.integer({ min: 0, max: 365 * 24 * 60 })
    const yearStart = Date.parse('2027-01-01T00:00')
    fc.assert(
      fc.property(minuteOfYear, minuteOfYear, (durationMinutes, offsetMinutes) => {
        const schedule = createSchedule(yearStart, yearStart + durationMinutes * MINUTE_MS)
        const newStart = yearStart + offsetMinutes * MINUTE_MS
        expect(setBound(schedule, 'start', new Date(newStart))).toMatchObject({
          start: newStart,
          end: newStart + durationMinutes * MINUTE_MS,
        })
      }),
    )
  })

  it('keeps an invalid end while the start is corrected', () => {
    const schedule = createTimed('2027-02-10T10:00', '2027-02-10T09:00')
    expect(setBound(schedule, 'start', new Date('2027-02-10T08:00'))).toEqual(
      createTimed('2027-02-10T08:00', '2027-02-10T09:00'),
    )
  })

  it('drops the seconds of a picked value', () => {
    const schedule = createTimed('2027-02-10T10:00', '2027-02-10T11:00')
    const { end } = setBound(schedule, 'end', new Date('2027-02-10T12:30:45.500'))
    expect(end).toBe(Date.parse('2027-02-10T12:30'))
  })

  it('keeps the number of all-day dates across a daylight-saving change', () => {
    const schedule = createAllDay('2027-02-10T10:00', '2027-02-12T11:00')
    expect(setBound(schedule, 'start', new Date('2027-10-30T00:00'))).toMatchObject({
      firstDate: '2027-10-30',
      lastDate: '2027-11-01',
    })
  })
})

describe('setAllDay', () => {
  it('gives one date to an event that ends at midnight', () => {
    expect(createAllDay('2027-02-10T23:00', '2027-02-11T00:00').lastDate).toBe('2027-02-10')
  })

  it.each([
    ['2027-02-10T23:00', '2027-02-11T00:00'],
    ['2027-10-31T02:00+02:00', '2027-10-31T02:00+01:00'],
  ])('restores %s to %s when no date changed', (start, end) => {
    expect(setAllDay(createAllDay(start, end), false)).toEqual(createTimed(start, end))
  })

  it('applies the previous clock times to the chosen dates', () => {
    const schedule = {
      ...createAllDay('2027-02-10T10:00', '2027-02-10T11:00'),
      firstDate: '2027-03-27',
      lastDate: '2027-03-29',
    }
    expect(setAllDay(schedule, false)).toEqual(createTimed('2027-03-27T10:00', '2027-03-29T11:00'))
  })

  it('lasts one hour when the previous clock times do not fit the chosen dates', () => {
    const overnight = createAllDay('2027-02-10T22:00', '2027-02-11T06:00')
    const { start, end } = setAllDay({ ...overnight, lastDate: '2027-02-10' }, false)
    expect([start, end]).toEqual([overnight.start, overnight.start + HOUR_MS])
  })
})

describe('isEndBeforeStart', () => {
  it('accepts an end equal to the start', () => {
    expect(isEndBeforeStart(createTimed('2027-02-10T10:00', '2027-02-10T10:00'))).toBe(false)
  })

  it('ignores the clock times of an all-day event', () => {
    expect(isEndBeforeStart(createAllDay('2027-02-10T10:00', '2027-02-10T09:00'))).toBe(false)
  })

  it('rejects a last date before the first date', () => {
    const schedule = createAllDay('2027-02-10T10:00', '2027-02-10T11:00')
    expect(isEndBeforeStart(setBound(schedule, 'end', new Date('2027-02-09T12:00')))).toBe(true)
  })
})
