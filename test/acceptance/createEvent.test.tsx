import { act, fireEvent, screen } from '@testing-library/react-native'
import { trigger } from 'react-native-haptic-feedback'
import { CLOSE_DELAY_MS } from '@/components/useCloseAfterSave'
import { androidConventions } from '@/services/device/calendar/platformConventions'
import { createCalendar, HOME_CALENDAR, NIGHT_SHIFT_HOURS } from '../builders'
import {
  advanceTime,
  getDotTitles,
  pressControl,
  renderApp,
  returnToForeground,
} from '../renderApp'

const HOLIDAYS_CALENDAR = createCalendar('Holidays', { allowsModifications: false })

const openForm = async options => {
  const services = await renderApp(options)
  await pressControl('Add event')
  return services
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

const pickValue = async (field, value) => {
  await pressControl(new RegExp(`^${field}, `))
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(value))
  fireEvent(screen.getByTestId('date-picker'), 'close')
}

const pickCalendar = async index => {
  await pressControl(/^Calendar, /)
  fireEvent(screen.getByLabelText('Calendar'), 'change', { nativeEvent: { newIndex: index } })
}

const enableAllDay = () => fireEvent(screen.getByRole('switch'), 'valueChange', true)

const saveEvent = async (title = 'Dentist') => {
  typeText('Title', title)
  await pressControl('Save')
  await advanceTime(CLOSE_DELAY_MS)
}

const expectButtons = (...names) =>
  names.forEach(name => expect(screen.getByRole('button', { name })).toBeOnTheScreen())

const isFormOpen = () => screen.queryByText('New event') !== null

test('acceptance check 8: Add event', async () => {
  const { calendar } = await openForm({ now: '2027-02-10T07:20', calendars: [HOME_CALENDAR] })
  await pickValue('Start time', '2027-02-10T10:00')
  await saveEvent('Dentist')

  expect(calendar.events).toMatchObject([
    { title: 'Dentist', start: '2027-02-10T09:00:00.000Z', end: '2027-02-10T10:00:00.000Z' },
  ])
  expect(isFormOpen()).toBe(false)
  expect(getDotTitles()).toEqual(['Dentist'])
  expect(trigger).toHaveBeenCalledWith('notificationSuccess')
})

describe('dates and times', () => {
  test('the form starts on the selected date at the next full hour', async () => {
    await renderApp({ now: '2027-02-10T14:20' })
    await pressControl(/^Next day/)
    await pressControl('Add event')
    expectButtons('Start date, 11 Feb 2027', 'Start time, 15:00', 'End time, 16:00')
  })

  test('a multi-day all-day event keeps its last date on Android', async () => {
    setTimeZone('Australia/Sydney')
    const { calendar } = await openForm({ now: '2027-02-10T09:00', platform: 'android' })
    enableAllDay()
    await pickValue('End date', '2027-02-11T12:00')
    await saveEvent('Workshop')

    const [{ start, end }] = calendar.createdDrafts
    expect(androidConventions.writeAllDayTimes(start, end)).toEqual({
      start: Date.parse('2027-02-10T00:00Z'),
      end: Date.parse('2027-02-12T00:00Z'),
    })
    for (const expectedChipCount of [1, 1, 0]) {
      expect(screen.queryAllByTestId('all-day-chip')).toHaveLength(expectedChipCount)
      await pressControl(/^Next day/)
    }
  })

  test.each([
    [true, 'Start time, 15:00'],
    [false, 'Start time, 3:00 PM'],
  ])('the picker follows uses24HourClock %s in a US locale', async (uses24HourClock, name) => {
    await openForm({ now: '2027-02-10T14:20', regional: { uses24HourClock, isMonthFirst: true } })
    await pressControl(name)
    expect(screen.getByTestId('date-picker').props).toMatchObject({ mode: 'time', uses24HourClock })
    expectButtons('Start date, Feb 10, 2027')
  })

  test('an end before the start is refused beside the field', async () => {
    const { calendar } = await openForm()
    await pickValue('End time', '2027-02-10T09:30')
    await saveEvent()
    expect(screen.getByText('End can’t be before start')).toBeOnTheScreen()
    expect(calendar.events).toEqual([])
  })
})

describe('the title', () => {
  test('is reported as missing only after Save', async () => {
    const { calendar } = await openForm()
    expect(screen.queryByText('Enter a title')).toBeNull()
    await saveEvent('  ')
    expect(screen.getByText('Enter a title')).toBeOnTheScreen()
    expect(calendar.events).toEqual([])
  })

  test('is refused, and not cut, above 200 characters', async () => {
    const { calendar } = await openForm()
    await saveEvent('😀'.repeat(201))
    expect(screen.getByText('201/200')).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('😀'.repeat(201))
    expect(calendar.events).toEqual([])
  })
})

describe('the calendar', () => {
  test('that was used last is preselected', async () => {
    const { calendar } = await openForm()
    await pickCalendar(1)
    await saveEvent()
    await pressControl('Add event')
    expect(calendar.createdDrafts[0].calendarId).toBe('work')
    expectButtons('Calendar, Work')
  })

  test('picker lists only writable calendars', async () => {
    await openForm({ calendars: [HOLIDAYS_CALENDAR, HOME_CALENDAR] })
    await pressControl('Calendar, Home')
    expect(screen.getByLabelText('Calendar').props.items).toMatchObject([{ label: 'Home' }])
  })

  test('button reads "No writable calendar" when there is none', async () => {
    await openForm({ calendars: [HOLIDAYS_CALENDAR] })
    expectButtons('Calendar, No writable calendar')
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test('becomes available, with the typed text kept, once access is granted', async () => {
    const { calendar, system } = await openForm({ access: 'denied' })
    typeText('Title', 'Dentist')
    await pressControl('Open Settings')
    expect(system.openSettings).toHaveBeenCalled()

    calendar.access = 'full'
    await returnToForeground()
    await pressControl('Save')
    expect(calendar.events).toMatchObject([{ title: 'Dentist' }])
  })
})

describe('saving', () => {
  test('a double tap creates one event', async () => {
    const { calendar } = await openForm()
    calendar.delayMs = 200
    typeText('Title', 'Dentist')
    const saveButton = screen.getByRole('button', { name: 'Save' })
    await act(async () => {
      fireEvent.press(saveButton)
      fireEvent.press(saveButton)
    })
    await advanceTime(1000)
    expect(calendar.events).toHaveLength(1)
  })

  test('a failure shows the error and keeps every field for the retry', async () => {
    const { calendar } = await openForm()
    calendar.failsCreate = true
    typeText('Location', 'Harbour Street')
    typeText('Notes', 'Bring the X-ray')
    await pickValue('Start date', '2027-02-12T10:00')
    await pickCalendar(1)
    await saveEvent()
    expect(screen.getByText('Couldn’t save the event')).toBeOnTheScreen()

    calendar.failsCreate = false
    await pressControl('Try again')
    expect(calendar.createdDrafts).toEqual([
      {
        calendarId: 'work',
        title: 'Dentist',
        start: '2027-02-12T09:00:00.000Z',
        end: '2027-02-12T10:00:00.000Z',
        allDay: false,
        location: 'Harbour Street',
        notes: 'Bring the X-ray',
      },
    ])
  })

  test('the Timeline shows the date and the dot without a change event', async () => {
    const { calendar } = await openForm()
    calendar.emitChange = () => {}
    await pickValue('Start date', '2027-02-11T10:00')
    await saveEvent()
    expectButtons(/11 February.*Choose a date$/)
    expect(getDotTitles()).toEqual(['Dentist'])
  })

  test('an event after midnight appears on the current night shift', async () => {
    await openForm({ now: '2027-02-11T02:10', settings: NIGHT_SHIFT_HOURS })
    expectButtons('Start date, 11 Feb 2027', 'Start time, 03:00')
    await saveEvent('Handover')
    expectButtons(/^Wednesday, .*Choose a date$/)
    expect(getDotTitles()).toEqual(['Handover'])
  })

  test('an all-day event after midnight leaves the current night shift on screen', async () => {
    await openForm({ now: '2027-02-11T02:10', settings: NIGHT_SHIFT_HOURS })
    enableAllDay()
    await saveEvent('Rent')
    expectButtons(/^Wednesday, .*Choose a date$/, 'Rent, all day on Thursday')
  })

  test('a notice reports an event outside the day hours', async () => {
    await openForm()
    await pickValue('Start time', '2027-02-10T05:00')
    await saveEvent()
    expect(screen.getByText('Event added outside your day hours.')).toBeOnTheScreen()
    await pressControl('Show week')
    await advanceTime(1000)
    expect(getDotTitles()).toEqual(['Dentist'])
  })

  test('a notice reports an event in a hidden calendar', async () => {
    await openForm({ settings: { selectedCalendarIds: ['home'], lastCalendarId: 'work' } })
    await saveEvent()
    expect(screen.getByText('Event added to “Work”, which is hidden.')).toBeOnTheScreen()
    await pressControl('Show')
    expect(getDotTitles()).toEqual(['Dentist'])
  })

  test('a notice reports an event in a calendar that is not synced', async () => {
    await openForm({ calendars: [createCalendar('Old', { isSyncDisabled: true })] })
    await saveEvent()
    expect(screen.getByText(/“Old”, which isn’t synced/)).toBeOnTheScreen()
  })
})

describe('leaving', () => {
  test('an unedited form closes without a question', async () => {
    const { system } = await openForm()
    await pressControl('Cancel')
    expect(system.confirm).not.toHaveBeenCalled()
    expect(isFormOpen()).toBe(false)
  })

  test.each([true, false])('an edited form asks first; confirmed: %s', async isConfirmed => {
    const { system } = await openForm()
    system.confirm.mockResolvedValue(isConfirmed)
    typeText('Notes', 'Bring the X-ray')
    await pressControl('Cancel')
    expect(system.confirm).toHaveBeenCalledTimes(1)
    expect(isFormOpen()).toBe(!isConfirmed)
  })

  test('the iOS swipe down on an edited form asks first', async () => {
    const { system } = await openForm()
    typeText('Title', 'Dentist')
    fireEvent(screen.getByText('New event'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    })
    await advanceTime()
    expect(system.confirm).toHaveBeenCalledTimes(1)
  })

  test('a saved form closes without a question', async () => {
    const { system } = await openForm()
    await saveEvent()
    expect(system.confirm).not.toHaveBeenCalled()
  })
})
