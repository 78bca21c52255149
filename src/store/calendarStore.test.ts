import { DEFAULT_CALENDAR_COLOR } from '@/theme/colors'
import { createSelection } from '@/utils/calendarSelection'
import { createCalendar, HOME_CALENDAR, WORK_CALENDAR } from '../../test/builders'
import { createTestStores } from '../../test/createTestStores'

const CLUB_CALENDAR = createCalendar('Club')

/** Selects Home and Work out of three calendars, then lets the device report `calendars`. */
const replaceCalendars = async (calendars, { failsReads = false } = {}) => {
  const { services, stores } = await createTestStores({
    calendars: [HOME_CALENDAR, WORK_CALENDAR, CLUB_CALENDAR],
    settings: createSelection([HOME_CALENDAR, WORK_CALENDAR]),
  })
  Object.assign(services.calendar, { calendars, failsReads })
  await stores.calendar.getState().refreshCalendars()
  return { ...stores.calendar.getState(), ...stores.settings.getState().settings }
}

test('a deleted calendar is dropped from the selection', async () => {
  expect((await replaceCalendars([HOME_CALENDAR, CLUB_CALENDAR])).selectedCalendarIds).toEqual([
    'home',
  ])
})

test('a calendar whose id changed is rematched by account and title', async () => {
  const state = await replaceCalendars([
    HOME_CALENDAR,
    { ...WORK_CALENDAR, id: 'new' },
    CLUB_CALENDAR,
  ])
  expect(state.selectedCalendarIds).toEqual(['home', 'new'])
})

test('deleting every selected calendar does not reveal the others', async () => {
  expect((await replaceCalendars([CLUB_CALENDAR])).selectedCalendars).toEqual([])
})

test('an empty calendar list leaves the selection unchanged', async () => {
  expect((await replaceCalendars([])).selectedCalendarIds).toEqual(['home', 'work'])
})

test('a failed read keeps the last calendars', async () => {
  expect(await replaceCalendars([], { failsReads: true })).toMatchObject({
    status: 'failed',
    selectedCalendars: [HOME_CALENDAR, WORK_CALENDAR],
  })
})

test('an invalid colour is replaced by the default', async () => {
  const state = await replaceCalendars([{ ...HOME_CALENDAR, color: 'url(#x)' }])
  expect(state.calendars[0].color).toBe(DEFAULT_CALENDAR_COLOR)
})
