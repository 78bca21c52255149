import { Checkbox } from 'expo-checkbox'
import { createManyCalendars } from '../../../../test/manyCalendars'
import { pressControl, renderApp } from '../../../../test/renderApp'

// Each render of a row renders its checkbox once.
jest.mock('expo-checkbox', () => ({ Checkbox: jest.fn(() => null) }))

test.each([
  ['one calendar', 'Project 7', 'checkbox', 1],
  ['an account', 'Hide all in Google', 'button', 20],
])('toggling %s among 60 renders only the changed rows', async (_target, name, role, rowCount) => {
  await renderApp({ calendars: createManyCalendars(60) })
  await pressControl('Settings')
  Checkbox.mockClear()
  await pressControl(name, role)
  expect(Checkbox).toHaveBeenCalledTimes(rowCount)
})
