import { act, screen, within } from '@testing-library/react-native'
import { AccessibilityInfo, Dimensions, I18nManager } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { androidConventions } from '@/services/device/calendar/platformConventions'
import { createEvent } from '../builders'
import { buildAndroidAllDayRow } from '../native/calendarRowBuilders'
import {
  advanceTime,
  getDotTitles,
  pressControl,
  renderApp,
  returnToForeground,
} from '../renderApp'

const openMonthSheet = async options => {
  const services = await renderApp(options)
  await pressControl(/Choose a date$/)
  return services
}

const getDay = date => screen.getByRole('button', { name: new RegExp(`day ${date} 2027, `) })

const getDays = () => within(screen.getByTestId('date-grid')).getAllByRole('button')

const getMarkedDays = () =>
  getDays().flatMap((day, index) =>
    within(day).queryAllByTestId('day-dot').length ? index + 1 : [],
  )

const getWeekdayInitials = () =>
  screen
    .getAllByTestId('weekday-initial', { includeHiddenElements: true })
    .map(initial => initial.props.children)
    .join('')

const swipeGrid = async translationX => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  )
  await advanceTime()
}

afterEach(() => {
  I18nManager.isRTL = false
})

test('acceptance check 12: Month jump', async () => {
  await openMonthSheet({
    settings: { lastMode: 'week' },
    events: [createEvent('Review', '2027-03-03T10:00', '2027-03-03T11:00')],
  })
  await pressControl('Next month')
  await pressControl(/^Wednesday 3 March 2027/)
  await advanceTime(1000)

  expect(screen.getByRole('button', { name: 'Day', selected: true })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /3 March.*Choose a date$/ })).toBeOnTheScreen()
  expect(getDotTitles()).toEqual(['Review'])
})

describe('markers', () => {
  test('an Android all-day event marks only its own date west of UTC', async () => {
    setTimeZone('America/Los_Angeles')
    const range = androidConventions.readAllDayDates(
      buildAndroidAllDayRow('2027-02-11', '2027-02-12'),
    )
    const [start, end] = [range.start, range.end].map(time =>
      new Date(time).toISOString().slice(0, 10),
    )
    await openMonthSheet({ events: [createEvent('Holiday', start, end)] })
    expect(getMarkedDays()).toEqual([11])
  })

  test('an event marks every day that it touches', async () => {
    await openMonthSheet({ events: [createEvent('Trip', '2027-02-08T18:00', '2027-02-12T10:00')] })
    expect(getMarkedDays()).toEqual([8, 9, 10, 11, 12])
  })

  test('a hidden calendar leaves no marker', async () => {
    await openMonthSheet({
      settings: { selectedCalendarIds: ['work'] },
      events: [createEvent('Lunch', '12:00', '13:00')],
    })
    expect(getMarkedDays()).toEqual([])
  })

  test('a month whose daylight saving skips midnight lists each date once', async () => {
    setTimeZone('America/Santiago')
    await openMonthSheet({ now: '2027-09-10T12:00' })
    const dayNumbers = getDays().map(day => Number(day.props.accessibilityLabel.match(/\d+/)[0]))
    expect(dayNumbers).toEqual(Array.from({ length: 30 }, (_, index) => index + 1))
  })
})

describe('screen readers', () => {
  test('a day announces its date and its number of events', async () => {
    const events = ['A', 'B', 'C'].map(title =>
      createEvent(title, '2027-02-11T10:00', '2027-02-11T11:00'),
    )
    await openMonthSheet({ events })
    expect(getDay('11 February')).toHaveAccessibleName('Thursday 11 February 2027, 3 events')
    expect(getDay('12 February')).toHaveAccessibleName('Friday 12 February 2027, no events')
  })

  test('today and the selected day are announced', async () => {
    await openMonthSheet()
    expect(getDay('10 February')).toHaveAccessibleName(/^Today, .*, selected$/)
  })

  test('a change of month is announced', async () => {
    await openMonthSheet()
    await pressControl('Previous month')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('January 2027')
  })
})

describe('navigation', () => {
  test('a swipe to the left advances', async () => {
    await openMonthSheet()
    await swipeGrid(-120)
    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen()
  })

  test('a short drag keeps the month', async () => {
    await openMonthSheet()
    await swipeGrid(-20)
    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen()
  })

  test('a swipe to the right advances in a right-to-left layout', async () => {
    I18nManager.isRTL = true
    await openMonthSheet()
    await swipeGrid(120)
    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen()
  })

  test('"This month" returns to the current month', async () => {
    await openMonthSheet()
    await pressControl('Next month')
    await pressControl('Next month')
    await pressControl('This month')
    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen()
  })
})

test('the open grid follows a change of the week start', async () => {
  const { system } = await openMonthSheet()
  expect(getWeekdayInitials()).toBe('MTWTFSS')
  system.getRegionalSettings.mockReturnValue({ ...system.getRegionalSettings(), firstWeekday: 6 })
  await returnToForeground()
  expect(getWeekdayInitials()).toBe('SSMTWTF')
})

test('the title and the day numbers follow the system text size', async () => {
  const window = { width: 393, height: 852, scale: 3, fontScale: 2 }
  Dimensions.set({ window, screen: window })
  await openMonthSheet()
  expect(screen.getByText('Feb 2027')).toHaveStyle({ fontSize: 44 })
  expect(within(getDay('28 February')).getByText('28')).toHaveStyle({ fontSize: 34 })
})

describe('a month that is not loaded', () => {
  test('is not shown as free during a slow read', async () => {
    const { calendar } = await openMonthSheet()
    calendar.delayMs = 5000
    await pressControl('Next month')
    expect(getDay('3 March')).toHaveAccessibleName(/events not loaded$/)
    await advanceTime(5000)
    expect(getDay('3 March')).toHaveAccessibleName(/no events$/)
  })

  test('reports a failed read and recovers on "Try again"', async () => {
    const { calendar } = await openMonthSheet({
      events: [createEvent('Review', '2027-03-03T10:00', '2027-03-03T11:00')],
    })
    calendar.failsReads = true
    await pressControl('Next month')
    expect(screen.getByText('Couldn’t load events')).toBeOnTheScreen()
    expect(getDay('3 March')).toHaveAccessibleName(/events not loaded$/)

    calendar.failsReads = false
    await pressControl('Try again')
    expect(getMarkedDays()).toEqual([3])
  })

  test('is not shown as free without access', async () => {
    await openMonthSheet({ access: 'denied' })
    expect(getDay('11 February')).toHaveAccessibleName(/events not loaded$/)
  })
})
