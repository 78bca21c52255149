import fc from 'fast-check'
import { addDaysToDateKey, parseDateKey, toDateKey } from '@/utils/dateKey'
import {
  buildAndroidAllDayRow,
  buildEventRow,
  buildIosAllDayRow,
} from '../../../../test/native/calendarRowBuilders'
import { toEventRefs, toNewEventRow } from './eventRows'
import { androidConventions, iosConventions } from './platformConventions'

/** The extreme offsets, a 45-minute offset, and zones whose daylight saving skips midnight. */
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
]

const convertOnDate = (row, date, conventions) => {
  const range = { start: parseDateKey(date).getTime(), end: parseDateKey(date, 24).getTime() }
  return toEventRefs([row], range, conventions)
}

/** Returns the dates, of the week around `date`, whose query includes `row`. */
const listDatesShowing = (row, date, conventions) =>
  [-3, -2, -1, 0, 1, 2, 3]
    .map(dayCount => addDaysToDateKey(date, dayCount))
    .filter(candidate => convertOnDate(row, candidate, conventions).length > 0)

const buildDraft = (start, end) => ({
  calendarId: '1',
  title: 'Workshop',
  start,
  end,
  allDay: true,
  location: null,
  notes: null,
})

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  test('an Android all-day event appears on its own date only', () => {
    const row = buildAndroidAllDayRow('2027-02-11', '2027-02-12')
    expect(listDatesShowing(row, '2027-02-11', androidConventions)).toEqual(['2027-02-11'])
  })

  test('an iOS all-day event appears on its own date only', () => {
    const row = buildIosAllDayRow('2027-02-11', '2027-02-11')
    expect(listDatesShowing(row, '2027-02-11', iosConventions)).toEqual(['2027-02-11'])
  })

  test.each([
    ['Android', androidConventions],
    ['iOS', iosConventions],
  ])('a saved all-day event reads back with the same dates on %s', (_platform, conventions) => {
    fc.assert(
      fc.property(fc.nat(364), fc.integer({ min: 1, max: 200 }), (dayIndex, dayCount) => {
        const start = addDaysToDateKey('2027-01-01', dayIndex)
        const end = addDaysToDateKey(start, dayCount)
        const newRow = toNewEventRow(buildDraft(start, end), timeZone, conventions)
        const localDates = {
          startDate: toDateKey(newRow.startTime),
          endDate: toDateKey(newRow.endTime),
        }
        const row = { ...newRow, ...localDates, eventId: '42' }
        expect(convertOnDate(row, start, conventions)).toMatchObject([{ start, end }])
      }),
    )
  })
})

describe('on a date whose midnight is skipped', () => {
  beforeEach(() => setTimeZone('America/Santiago'))

  test('an Android all-day event appears on that date only', () => {
    const row = buildAndroidAllDayRow('2027-09-05', '2027-09-06')
    expect(listDatesShowing(row, '2027-09-05', androidConventions)).toEqual(['2027-09-05'])
  })

  test('an iOS all-day event starts at 01:00', () => {
    const { start } = iosConventions.writeAllDayTimes('2027-09-05', '2027-09-06')
    expect(start).toBe(Date.parse('2027-09-05T01:00-03:00'))
  })

  test('an iOS all-day event of the previous date ends at 23:59:59', () => {
    const { end } = iosConventions.writeAllDayTimes('2027-09-04', '2027-09-05')
    expect(end).toBe(Date.parse('2027-09-04T23:59:59-04:00'))
  })
})

test('Android stores a multi-day event between UTC midnights, including its last date', () => {
  setTimeZone('Australia/Sydney')
  const draft = buildDraft('2027-02-10', '2027-02-12')
  expect(toNewEventRow(draft, 'Australia/Sydney', androidConventions)).toMatchObject({
    startTime: Date.parse('2027-02-10T00:00Z'),
    endTime: Date.parse('2027-02-12T00:00Z'),
    isAllDay: true,
    timeZone: 'UTC',
  })
})

test('a multi-day iOS event has an exclusive end', () => {
  const row = buildIosAllDayRow('2027-02-10', '2027-02-28')
  expect(convertOnDate(row, '2027-02-28', iosConventions)).toMatchObject([
    { start: '2027-02-10', end: '2027-03-01', allDay: true },
  ])
})

test('an iOS event that ends at midnight gains no date', () => {
  const row = buildEventRow('2027-02-10T00:00', '2027-02-11T00:00', {
    isAllDay: true,
    startDate: '2027-02-10',
    endDate: '2027-02-11',
  })
  expect(listDatesShowing(row, '2027-02-10', iosConventions)).toEqual(['2027-02-10'])
})

test('an Android all-day row of zero duration covers one date', () => {
  const row = buildAndroidAllDayRow('2027-02-10', '2027-02-10')
  expect(listDatesShowing(row, '2027-02-10', androidConventions)).toEqual(['2027-02-10'])
})

test.each(['startDate', 'endDate'])('an iOS all-day row without its %s is skipped', column => {
  const row = { ...buildIosAllDayRow('2027-02-10', '2027-02-10'), [column]: null }
  expect(convertOnDate(row, '2027-02-10', iosConventions)).toEqual([])
})
