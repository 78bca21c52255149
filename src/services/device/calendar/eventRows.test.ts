import { buildEventRow } from '../../../../test/native/calendarRowBuilders'
import { toEventRefs, toNewEventRow } from './eventRows'
import { androidConventions, iosConventions } from './platformConventions'

const CONVENTIONS = { android: androidConventions, ios: iosConventions }
const RANGE = {
  start: Date.parse('2027-02-10T07:00+01:00'),
  end: Date.parse('2027-02-10T23:00+01:00'),
}

const buildRow = overrides => buildEventRow('2027-02-10T11:00', '2027-02-10T12:00', overrides)

describe.each(['android', 'ios'])('timed rows on %s', platform => {
  const convertRows = rows => toEventRefs(rows, RANGE, CONVENTIONS[platform])

  test('converts a row', () => {
    expect(convertRows([buildRow({ title: ' اجتماع 🎉 ', location: 'Room 2' })])).toEqual([
      {
        id: expect.any(String),
        calendarId: '1',
        title: 'اجتماع 🎉',
        start: '2027-02-10T10:00:00.000Z',
        end: '2027-02-10T11:00:00.000Z',
        allDay: false,
        location: 'Room 2',
      },
    ])
  })

  test.each([null, undefined, '', ' \n'])('replaces the title %j with "Untitled"', title => {
    expect(convertRows([buildRow({ title })])[0].title).toBe('Untitled')
  })

  test('replaces an empty location with null', () => {
    expect(convertRows([buildRow({ location: '' })])[0].location).toBeNull()
  })

  test('keeps the unclamped bounds of an event that began before the range', () => {
    expect(convertRows([buildEventRow('2027-02-08T18:00', '2027-02-12T10:00')])).toMatchObject([
      { start: '2027-02-08T17:00:00.000Z', end: '2027-02-12T09:00:00.000Z' },
    ])
  })

  test.each([
    ['ends at the start of the range', '06:00', '07:00', 0],
    ['starts at the end of the range', '23:00', '23:30', 0],
    ['has zero duration at the start of the range', '07:00', '07:00', 1],
    ['has zero duration at the end of the range', '23:00', '23:00', 0],
  ])('treats the range as half-open when a row %s', (_name, start, end, expectedCount) => {
    const row = buildEventRow(`2027-02-10T${start}`, `2027-02-10T${end}`)
    expect(convertRows([row])).toHaveLength(expectedCount)
  })

  test('gives zero duration to a row that ends before it starts', () => {
    const [event] = convertRows([buildRow({ endTime: 0 })])
    expect(event.end).toBe(event.start)
  })

  test('clamps an end beyond the range of Date', () => {
    expect(convertRows([buildRow({ endTime: 2 ** 63 })])[0].end).toBe('9999-01-01T00:00:00.000Z')
  })

  test('gives distinct ids to one event in two calendars', () => {
    const [first, second] = convertRows([buildRow(), buildRow({ calendarId: '2' })])
    expect(first.id).not.toBe(second.id)
  })

  test.each([
    ['null', null],
    ['a missing eventId', buildRow({ eventId: undefined })],
    ['an empty calendarId', buildRow({ calendarId: '' })],
    ['a null startTime', buildRow({ startTime: null })],
    ['a NaN startTime', buildRow({ startTime: NaN })],
    ['an all-day row beyond year 9999', buildRow({ isAllDay: true, startTime: 8e15 })],
  ])('skips %s and keeps the other rows', (_name, malformedRow) => {
    const events = convertRows([malformedRow, buildRow({ title: 'Valid' })])
    expect(events.map(event => event.title)).toEqual(['Valid'])
  })
})

test.each([
  ['android', 'a cancelled event', { status: 2 }],
  ['android', 'a declined invitation', { selfAttendeeStatus: 2 }],
  ['ios', 'a cancelled event', { status: 3 }],
  ['ios', 'a declined invitation', { selfAttendeeStatus: 3 }],
])('%s hides %s', (platform, _name, overrides) => {
  expect(toEventRefs([buildRow(overrides)], RANGE, CONVENTIONS[platform])).toEqual([])
})

test.each([
  ['android', 'null statuses', { status: null, selfAttendeeStatus: null }],
  ['android', 'an accepted invitation', { status: 1, selfAttendeeStatus: 1 }],
  ['android', 'an unanswered invitation', { status: 0, selfAttendeeStatus: 3 }],
  ['ios', 'missing statuses', { status: undefined, selfAttendeeStatus: undefined }],
  ['ios', 'an accepted invitation to a tentative event', { status: 2, selfAttendeeStatus: 2 }],
])('%s shows %s', (platform, _name, overrides) => {
  expect(toEventRefs([buildRow(overrides)], RANGE, CONVENTIONS[platform])).toHaveLength(1)
})

describe('toNewEventRow', () => {
  const draft = {
    calendarId: '1',
    title: 'Dentist',
    start: '2027-02-10T09:00:00.000Z',
    end: '2027-02-10T10:00:00.000Z',
    allDay: false,
    location: null,
    notes: 'Bring the card',
  }

  test('writes a timed event in the device zone', () => {
    expect(toNewEventRow(draft, 'Europe/Berlin', androidConventions)).toEqual({
      calendarId: '1',
      title: 'Dentist',
      location: null,
      notes: 'Bring the card',
      startTime: Date.UTC(2027, 1, 10, 9),
      endTime: Date.UTC(2027, 1, 10, 10),
      isAllDay: false,
      timeZone: 'Europe/Berlin',
    })
  })

  test.each(['tomorrow', '2027-02-10T08:00:00.000Z'])('rejects the end %j', end => {
    expect(() => toNewEventRow({ ...draft, end }, 'UTC', iosConventions)).toThrow(RangeError)
  })
})
