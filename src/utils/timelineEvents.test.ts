import { createEvent, createTimelineEvent, HOME_CALENDAR, WORK_CALENDAR } from '../../test/builders'
import { getVisibleEvents, toTimelineEvents } from './timelineEvents'

const convertEvents = (...events) => toTimelineEvents(events, [HOME_CALENDAR])
const getTitles = events => events.map(event => event.title)

describe('toTimelineEvents', () => {
  test('sorts events by start', () => {
    const events = convertEvents(
      createEvent('Late', '15:00', '16:00'),
      createEvent('Early', '08:00', '09:00'),
    )
    expect(getTitles(events)).toEqual(['Early', 'Late'])
  })

  test('skips an event with an unparseable start and keeps the others', () => {
    const events = convertEvents(
      createEvent('Broken', 'not a valid date', '09:00'),
      createEvent('Valid', '10:00', '11:00'),
    )
    expect(getTitles(events)).toEqual(['Valid'])
  })

  test.each(['08:00', 'not a valid date'])(
    'gives zero duration to an event whose end is %s',
    end => {
      const event = createTimelineEvent('Reversed', '10:00', end)
      expect(event.end).toBe(event.start)
    },
  )

  test('gives one day to an all-day event that ends on its start date', () => {
    expect(createTimelineEvent('Holiday', '2027-02-11', '2027-02-11').end).toBe(
      Date.parse('2027-02-12T00:00'),
    )
  })

  test('starts an all-day event at local midnight west of UTC', () => {
    setTimeZone('America/Los_Angeles')
    expect(createTimelineEvent('Holiday', '2027-02-11', '2027-02-12').start).toBe(
      Date.parse('2027-02-11T08:00Z'),
    )
  })

  test.each([
    ['line breaks', 'Plan\r\nthe\ttrip', 'Plan the trip'],
    ['only spaces', '   ', 'Untitled'],
    ['markup', '<b>Lunch</b> & 🍜', '<b>Lunch</b> & 🍜'],
    ['10,000 characters', 'a'.repeat(10_000), `${'a'.repeat(500)}…`],
    ['an emoji across the length limit', `${'a'.repeat(499)}🎉`, `${'a'.repeat(499)}…`],
  ])('converts a title with %s', (_, title, expected) => {
    expect(createTimelineEvent(title, '10:00', '11:00').title).toBe(expected)
  })
})

describe('getVisibleEvents', () => {
  const homeLunch = createTimelineEvent('Lunch', '12:00', '13:00')
  const workLunch = createTimelineEvent('Lunch', '12:00', '13:00', { calendarId: 'work' })
  const calendars = [HOME_CALENDAR, WORK_CALENDAR]

  test('hides a copy in a second calendar', () => {
    expect(getVisibleEvents([homeLunch, workLunch], calendars, true)).toEqual([homeLunch])
  })

  test('shows the copy whose calendar is selected', () => {
    expect(getVisibleEvents([homeLunch, workLunch], [WORK_CALENDAR], true)).toEqual([workLunch])
  })

  test('keeps equal events within one calendar', () => {
    expect(
      getVisibleEvents([homeLunch, { ...homeLunch, id: 'second' }], calendars, true),
    ).toHaveLength(2)
  })
})
