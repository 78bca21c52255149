import fc from 'fast-check'
import { createCalendar } from '../../test/builders'
import { getSelectedCalendars, SELECT_ALL_CALENDARS, toggleCalendars } from './calendarSelection'

const calendars = ['Home', 'Health', 'Work'].map(title => createCalendar(title))
const [home, health, work] = calendars

const getToggledIds = (selectedCalendars, targets) =>
  toggleCalendars({ calendars, selectedCalendars }, targets).selectedCalendarIds

test('deselecting one calendar of all stores the others', () => {
  expect(getToggledIds(calendars, [health])).toEqual(['home', 'work'])
})

test('the account and title are stored with each selected id', () => {
  const selection = toggleCalendars({ calendars, selectedCalendars: [home, work] }, [work])
  expect(selection.selectedCalendarIdentities).toEqual([
    { id: 'home', title: 'Home', sourceName: 'iCloud' },
  ])
})

test('selecting every calendar stores the empty list', () => {
  expect(toggleCalendars({ calendars, selectedCalendars: [home, work] }, [health])).toEqual(
    SELECT_ALL_CALENDARS,
  )
})

test('the last selected calendar stays selected', () => {
  expect(getToggledIds([work], [work])).toEqual(['work'])
})

test('a fully selected account is deselected', () => {
  expect(getToggledIds(calendars, [home, health])).toEqual(['work'])
})

test('a partly selected account is selected', () => {
  expect(getToggledIds([home], [home, health])).toEqual(['home', 'health'])
})

test('deselecting the only selected account keeps its first calendar', () => {
  expect(getToggledIds([home, health], [health, home])).toEqual(['health'])
})

test('selecting a calendar after the selected ones were deleted selects it alone', () => {
  expect(getToggledIds([], [work])).toEqual(['work'])
})

test('a toggle never empties the selection or changes a calendar outside its targets', () => {
  fc.assert(
    fc.property(
      fc.subarray(calendars),
      fc.subarray(calendars, { minLength: 1 }),
      (selectedCalendars, targets) => {
        const selection = toggleCalendars({ calendars, selectedCalendars }, targets)
        const result = getSelectedCalendars(calendars, selection)
        const isOutsideTargets = calendar => !targets.includes(calendar)
        expect(result.length).toBeGreaterThan(0)
        expect(result.filter(isOutsideTargets)).toEqual(selectedCalendars.filter(isOutsideTargets))
      },
    ),
  )
})
