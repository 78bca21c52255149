import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { CHANGE_DEBOUNCE_MS } from '@/store/startSystemSync'
import { createCalendar, createEvent, HOME_CALENDAR, WORK_CALENDAR } from '../builders'
import { createManyCalendars } from '../manyCalendars'
import {
  advanceTime,
  getDotTitles,
  pressControl,
  relaunchApp,
  renderApp,
  returnToForeground,
} from '../renderApp'

const IN_WORK = { calendarId: WORK_CALENDAR.id }

const openTab = name => pressControl(name)

const renderSettings = async (options = {}) => {
  const services = await renderApp(options)
  await openTab('Settings')
  return services
}

const toggleCalendar = name => pressControl(name, 'checkbox')

const getCalendarRow = name => screen.getByRole('checkbox', { name })

const setSwitch = async (name, value) => {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value)
  await advanceTime()
}

/** Sends the event that the iOS wheel sends when it stops on `itemLabel`. */
const selectOption = async (pickerLabel, itemLabel) => {
  const picker = screen.getAllByLabelText(pickerLabel).find(({ props }) => props.items)!
  const newIndex = picker.props.items.findIndex(item => item.label === itemLabel)
  fireEvent(picker, 'change', { nativeEvent: { newIndex } })
  await advanceTime()
}

const enterDayHours = async (start, end) => {
  await pressControl(/^Day hours/)
  await selectOption('Start', start)
  await selectOption('End', end)
}

const setWeekStart = async weekday => {
  await pressControl(/^Week starts on/)
  await selectOption('Week starts on', weekday)
  await pressControl('Done')
}

const emitCalendarChange = async calendar => {
  calendar.emitChange()
  await advanceTime(CHANGE_DEBOUNCE_MS)
}

describe('calendar checklist', () => {
  const events = [
    createEvent('Dentist', '10:00', '11:00'),
    createEvent('Review', '14:00', '15:00', IN_WORK),
  ]

  test('acceptance check 5: Calendar filter', async () => {
    await renderApp({ events })
    expect(getDotTitles()).toEqual(['Dentist', 'Review'])
    await openTab('Settings')
    await toggleCalendar('Work')
    await openTab('Timeline')
    expect(getDotTitles()).toEqual(['Dentist'])
  })

  test('the selection survives a restart', async () => {
    const services = await renderSettings({ events })
    await toggleCalendar('Home')
    await relaunchApp(services)
    expect(getDotTitles()).toEqual(['Review'])
  })

  test('the last selected calendar stays selected, and its row says why', async () => {
    await renderSettings({ settings: { selectedCalendarIds: ['home'] } })
    await toggleCalendar(/^Home/)
    expect(getCalendarRow('Home, One calendar must stay on')).toBeChecked()
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'One calendar must stay on',
    )
  })

  test('a new calendar is shown after every calendar was selected again', async () => {
    const { calendar } = await renderSettings({ settings: { selectedCalendarIds: ['home'] } })
    await toggleCalendar('Work')
    calendar.calendars.push(createCalendar('Sport'))
    await emitCalendarChange(calendar)
    expect(getCalendarRow('Sport')).toBeChecked()
  })

  test('deleting the only selected calendar reveals no deselected one', async () => {
    const { calendar } = await renderSettings()
    await toggleCalendar('Work')
    calendar.calendars = [WORK_CALENDAR]
    await emitCalendarChange(calendar)
    expect(getCalendarRow('Work')).not.toBeChecked()
    expect(screen.getByText('No calendar is shown')).toBeVisible()
  })

  test('a selected calendar stays selected when a sync replaces its id', async () => {
    const { calendar } = await renderSettings()
    await toggleCalendar('Work')
    calendar.calendars = [{ ...HOME_CALENDAR, id: 'resynced' }, WORK_CALENDAR]
    await emitCalendarChange(calendar)
    expect(getCalendarRow(/^Home/)).toBeChecked()
    expect(getCalendarRow('Work')).not.toBeChecked()
  })

  test('an unsynchronised calendar is marked, and differs from denied access', async () => {
    await renderApp({ calendars: [{ ...HOME_CALENDAR, isSyncDisabled: true }, WORK_CALENDAR] })
    expect(screen.getAllByText(/Nothing planned/)).not.toHaveLength(0)
    expect(screen.queryByText('Calendar access is off')).toBeNull()
    await openTab('Settings')
    expect(getCalendarRow('Home, Not synced')).toBeChecked()
    expect(screen.queryByText('No calendar access')).toBeNull()
  })

  describe('after a failed read', () => {
    const message = 'Couldn’t read your calendars'
    let calendar
    beforeEach(async () => {
      calendar = (await renderSettings()).calendar
      calendar.failsReads = true
      await emitCalendarChange(calendar)
    })

    test('the list is kept', () => {
      expect(getCalendarRow('Home')).toBeChecked()
    })

    test('the failure is announced', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message)
    })

    test('a successful retry removes the message', async () => {
      calendar.failsReads = false
      await pressControl('Try again')
      expect(screen.queryByText(message)).toBeNull()
    })
  })

  test('access granted in the system settings lists the calendars on return', async () => {
    const { calendar } = await renderSettings({ access: 'denied' })
    expect(screen.getByText('Not allowed')).toBeVisible()
    calendar.access = 'full'
    await returnToForeground()
    expect(screen.getByText('Full access')).toBeVisible()
    expect(screen.getAllByRole('checkbox')).toHaveLength(2)
  })

  test.each([
    [12, false],
    [13, true],
  ])('with %i calendars, search is offered: %s', async (calendarCount, hasSearch) => {
    await renderSettings({ calendars: createManyCalendars(calendarCount) })
    expect(screen.queryByLabelText('Search calendars') !== null).toBe(hasSearch)
  })

  test.each([
    ['android', false, true],
    ['android', true, false],
    ['ios', false, false],
  ])(
    'on %s with isGoogle %s, the sharing hint is shown: %s',
    async (platform, isGoogle, hasHint) => {
      await renderSettings({ platform, calendars: [{ ...WORK_CALENDAR, isGoogle }] })
      expect(screen.queryByText(/Share Google Calendar data/) !== null).toBe(hasHint)
    },
  )
})

test('an event in two calendars shows once with Hide duplicates, from either calendar', async () => {
  await renderApp({
    events: [
      createEvent('Lunch', '12:00', '13:00'),
      createEvent('Lunch', '12:00', '13:00', IN_WORK),
    ],
  })
  expect(getDotTitles()).toEqual(['Lunch', 'Lunch'])

  await openTab('Settings')
  await setSwitch('Hide duplicates', true)
  await openTab('Timeline')
  expect(getDotTitles()).toEqual(['Lunch'])

  await openTab('Settings')
  await toggleCalendar('Home')
  await openTab('Timeline')
  expect(getDotTitles()).toEqual(['Lunch'])
})

describe('day hours', () => {
  test('acceptance check 6: Hours validation', async () => {
    await renderSettings()
    await enterDayHours('18:00', '09:00')
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    expect(screen.getByRole('alert')).toHaveTextContent('End must be after start')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'End must be after start',
    )
  })

  test('Ends next day accepts an end before the start', async () => {
    await renderSettings()
    await enterDayHours('18:00', '08:00')
    await setSwitch('Ends next day', true)
    await pressControl('Save')
    expect(screen.getByText('18:00 – 08:00')).toBeOnTheScreen()
  })

  test('Ends next day rejects a day longer than 24 hours', async () => {
    await renderSettings()
    await enterDayHours('07:00', '08:00')
    await setSwitch('Ends next day', true)
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    expect(screen.getByRole('alert')).toHaveTextContent('A day can’t be longer than 24 hours')
  })

  test('the row and the pickers follow the 12-hour setting', async () => {
    await renderSettings({ regional: { uses24HourClock: false } })
    await enterDayHours('12 PM', '12 AM')
    await pressControl('Save')
    expect(screen.getByText('12 PM – 12 AM')).toBeOnTheScreen()
  })
})

describe('week start', () => {
  test('acceptance check 7: Week start', async () => {
    await renderApp({ regional: { firstWeekday: 0 }, settings: { lastMode: 'week' } })
    expect(screen.getByText('7 – 13 Feb')).toBeVisible()
    await openTab('Settings')
    await setWeekStart('Monday')
    await openTab('Timeline')
    expect(screen.getByText('8 – 14 Feb')).toBeVisible()
  })

  test('a week that starts on Saturday covers Saturday to Friday', async () => {
    const events = ['05', '06', '12', '13'].map(day =>
      createEvent(`Event ${day}`, `2027-02-${day}T10:00`, `2027-02-${day}T11:00`),
    )
    await renderSettings({ events, settings: { lastMode: 'week' } })
    await setWeekStart('Saturday')
    await openTab('Timeline')
    expect(screen.getByText('6 – 12 Feb')).toBeVisible()
    expect(getDotTitles()).toEqual(['Event 06', 'Event 12'])
  })
})

describe('Clear drawing', () => {
  const getClearButtons = () => screen.getAllByRole('button', { name: /^Clear drawing/ })

  test('a confirmed clear removes the drawing of that mode only', async () => {
    await renderSettings()
    await pressControl('Clear drawing for Day')
    expect(getClearButtons()).toHaveLength(3)
    await openTab('Timeline')
    expect(screen.getByText('Draw your line')).toBeVisible()
  })

  test('a cancelled clear keeps the drawing', async () => {
    const { system } = await renderSettings()
    system.confirm.mockResolvedValue(false)
    await pressControl('Clear drawing for Day')
    expect(getClearButtons()).toHaveLength(4)
  })

  test('a failed clear keeps the drawing and offers a retry', async () => {
    const { storage } = await renderSettings()
    storage.failsWrites = true
    await pressControl('Clear drawing for Week')
    expect(screen.getByRole('alert')).toHaveTextContent('Your Week drawing couldn’t be cleared.')
    expect(getClearButtons()).toHaveLength(4)
    storage.failsWrites = false
    await pressControl('Try again')
    expect(getClearButtons()).toHaveLength(3)
  })
})
