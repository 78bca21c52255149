import { createCalendar, HOME_CALENDAR, WORK_CALENDAR } from '../../../../test/builders'
import {
  createDraft,
  getCalendarLabel,
  getTargetCalendar,
  getTitleError,
  getTitleLength,
} from './formRules'
import { createSchedule, setAllDay } from './schedule'

const validateTitle = title => getTitleError(getTitleLength(title))

describe('the title', () => {
  it.each(['', '   ', '\n\t'])('is required: %j', title => {
    expect(validateTitle(title)).toBe('Enter a title')
  })

  it.each(['a', '界', '😀', '👨‍👩‍👧‍👦', '🇩🇪', '👍🏽', 'e\u0301'])('holds 200 of %s, not 201', character => {
    expect(validateTitle(character.repeat(200))).toBeNull()
    expect(validateTitle(character.repeat(201))).toBe('Use 200 characters or fewer')
  })

  it('does not count surrounding whitespace', () => {
    expect(getTitleLength('  Dentist ')).toBe(7)
  })
})

describe('getTargetCalendar', () => {
  const calendars = [HOME_CALENDAR, WORK_CALENDAR]

  it('returns the preferred calendar, even when it is hidden', () => {
    expect(getTargetCalendar(calendars, [HOME_CALENDAR], 'work')).toBe(WORK_CALENDAR)
  })

  it('returns a shown calendar when the preferred one no longer exists', () => {
    expect(getTargetCalendar(calendars, [WORK_CALENDAR], 'deleted')).toBe(WORK_CALENDAR)
  })

  it('skips a calendar that is not synced', () => {
    const listed = [createCalendar('Old', { isSyncDisabled: true }), WORK_CALENDAR]
    expect(getTargetCalendar(listed, listed, null)).toBe(WORK_CALENDAR)
  })

  it('returns a hidden calendar when every shown one is read-only', () => {
    const holidays = createCalendar('Holidays', { allowsModifications: false })
    expect(getTargetCalendar(calendars, [holidays], 'holidays')).toBe(HOME_CALENDAR)
  })
})

describe('getCalendarLabel', () => {
  it('adds the account only to repeated titles', () => {
    const calendars = [HOME_CALENDAR, WORK_CALENDAR, createCalendar('Work', { id: 'other' })]
    expect(calendars.map(calendar => getCalendarLabel(calendar, calendars))).toEqual([
      'Home',
      'Work (Google)',
      'Work (iCloud)',
    ])
  })
})

describe('createDraft', () => {
  const createValues = schedule => ({ title: ' Dentist ', location: ' ', notes: 'A\nB', schedule })

  it('trims text, omits empty fields and writes instants', () => {
    expect(
      createDraft(createValues(createSchedule(Date.parse('2027-02-10T10:00'))), 'home'),
    ).toEqual({
      calendarId: 'home',
      title: 'Dentist',
      start: '2027-02-10T09:00:00.000Z',
      end: '2027-02-10T10:00:00.000Z',
      allDay: false,
      location: null,
      notes: 'A\nB',
    })
  })

  it.each([
    ['Europe/Berlin', '2027-03-28', '2027-03-29'],
    ['Europe/Berlin', '2027-10-31', '2027-11-01'],
    ['America/Santiago', '2027-09-04', '2027-09-05'],
    ['America/Santiago', '2027-09-05', '2027-09-06'],
    ['Pacific/Kiritimati', '2027-12-31', '2028-01-01'],
  ])('writes an exclusive all-day end in %s for %s', (timeZone, start, end) => {
    setTimeZone(timeZone)
    const schedule = setAllDay(createSchedule(Date.parse(`${start}T10:00`)), true)
    expect(createDraft(createValues(schedule), 'home')).toMatchObject({ start, end, allDay: true })
  })
})
