import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Modal } from 'react-native'
import { EXIT_DURATION_MS } from '@/theme/motion'
import { createEvent, NIGHT_SHIFT_HOURS } from '../builders'
import { advanceTime, getDotTitles, pressControl, renderApp } from '../renderApp'
import {
  getDotFractions,
  getNowFraction,
  getTailFractions,
  queryCanvasElements,
} from '../timelineQueries'

const matchFraction = (fraction: number) => expect.closeTo(fraction, 3)

describe('placement', () => {
  test('an all-day event is a chip on its own date only', async () => {
    setTimeZone('America/Los_Angeles')
    await renderApp({
      now: '2027-02-10T09:00',
      events: [createEvent('Holiday', '2027-02-11', '2027-02-12')],
    })
    const chipCounts = []
    for (let day = 10; day <= 12; day++) {
      chipCounts.push(screen.queryAllByTestId('all-day-chip').length)
      await pressControl('Next day')
    }
    expect(chipCounts).toEqual([0, 1, 0])
  })

  test('an all-day event has no dot in Day mode', async () => {
    await renderApp({ events: [createEvent('Holiday', '2027-02-10', '2027-02-11')] })
    expect(getDotTitles()).toEqual([])
  })

  test('an all-day event sits at its start in Week mode', async () => {
    setTimeZone('America/Los_Angeles')
    await renderApp({
      settings: { lastMode: 'week' },
      events: [createEvent('Holiday', '2027-02-11', '2027-02-12')],
    })
    expect(getDotFractions()).toEqual([matchFraction(0.4286)])
  })

  test('an event that spans the day has a tail along the whole line', async () => {
    await renderApp({ events: [createEvent('Trip', '2027-02-08T18:00', '2027-02-12T10:00')] })
    expect(getTailFractions()).toEqual([matchFraction(0), matchFraction(1)])
  })

  test('an overnight event is clamped to the end of the day', async () => {
    await renderApp({ events: [createEvent('Shift', '19:00', '2027-02-11T07:00')] })
    expect(getTailFractions()).toEqual([matchFraction(0.75), matchFraction(1)])
  })

  test('both occurrences of a repeated daylight-saving hour have their own position', async () => {
    setTimeZone('Pacific/Auckland')
    await renderApp({
      now: '2027-04-04T12:00+12:00',
      settings: { dayStartHour: 0, dayEndHour: 24 },
      events: [
        createEvent('Check A', '2027-04-04T02:30+13:00', '2027-04-04T02:30+13:00'),
        createEvent('Check B', '2027-04-04T02:30+12:00', '2027-04-04T02:30+12:00'),
      ],
    })
    expect([...getDotFractions(), getNowFraction()]).toEqual([0.1, 0.14, 0.52].map(matchFraction))
  })

  test('a night shift runs along one line through midnight', async () => {
    await renderApp({
      now: '2027-02-11T02:00',
      settings: NIGHT_SHIFT_HOURS,
      events: [createEvent('Shift', '19:00', '2027-02-11T07:00')],
    })
    expect([...getTailFractions(), getNowFraction()]).toEqual(
      [0.0714, 0.9286, 0.5714].map(matchFraction),
    )
  })

  test('a night shift names the weekday of the next date’s all-day event', async () => {
    await renderApp({
      settings: { dayStartHour: 18, dayEndHour: 8, endsNextDay: true },
      events: [
        createEvent('Bin day', '2027-02-10', '2027-02-11'),
        createEvent('Rent', '2027-02-11', '2027-02-12'),
      ],
    })
    const [first, second] = screen.getAllByTestId('all-day-chip')
    expect(first).toHaveTextContent('Bin day')
    expect(second).toHaveTextContent('RentThu')
  })

  test('an Arabic name is rendered by Text, which joins its letters, and not by SVG', async () => {
    await renderApp({ events: [createEvent('اجتماع', '10:00', '11:00')] })
    expect(queryCanvasElements('event-label')).toMatchObject([
      { type: 'Text', props: { children: 'اجتماع' } },
    ])
  })

  test('malformed events leave the others in place', async () => {
    await renderApp({
      events: [
        createEvent('Unparseable', 'the day after', '11:00'),
        createEvent('Reversed', '10:00', '08:00'),
        createEvent('Two\nlines', '12:00', '13:00'),
        createEvent('x'.repeat(10_000), '14:00', '15:00'),
        createEvent('Valid', '16:00', '17:00'),
      ],
    })
    expect(getDotTitles()).toEqual(['Reversed', 'Two lines', `${'x'.repeat(500)}…`, 'Valid'])
  })
})

describe('the now tick', () => {
  test('acceptance check 9: Now tick', async () => {
    await renderApp()
    await pressControl('Previous day')
    expect(queryCanvasElements('now-tick')).toHaveLength(0)
    await pressControl('Today')
    expect(queryCanvasElements('now-tick')).toHaveLength(1)
  })

  test('is absent before the day’s hours', async () => {
    await renderApp({ now: '2027-02-10T06:59' })
    expect(queryCanvasElements('now-tick')).toHaveLength(0)
  })

  test('moves when the minute changes', async () => {
    await renderApp({ now: '2027-02-10T14:59:40' })
    await advanceTime(20_000)
    expect(getNowFraction()).toEqual(matchFraction(0.5))
  })
})

describe('the Event sheet', () => {
  const standups = [8, 9, 10, 11, 12].map(day => {
    const date = `2027-02-${String(day).padStart(2, '0')}`
    return createEvent('Stand-up', `${date}T09:00`, `${date}T09:15`, { id: `series@${date}` })
  })

  test('shows the time, location and calendar', async () => {
    await renderApp({ events: [createEvent('Call', '15:00', '15:30', { location: 'Room 4' })] })
    await pressControl(/^Call,/)
    for (const text of ['15:00 – 15:30', 'Room 4', 'Home']) {
      expect(screen.getByText(text)).toBeTruthy()
    }
  })

  test('shows the real end of an overnight event', async () => {
    await renderApp({ events: [createEvent('Shift', '19:00', '2027-02-11T07:00')] })
    await pressControl(/^Shift,/)
    expect(screen.getByText('Wed 10 Feb, 19:00 – Thu 11 Feb, 07:00')).toBeTruthy()
  })

  test('uses 24-hour time on a month-first device that is set to it', async () => {
    await renderApp({
      regional: { isMonthFirst: true, uses24HourClock: true },
      events: [createEvent('Call', '15:00', '15:30')],
    })
    await pressControl(/^Call,/)
    expect(screen.getByText('15:00 – 15:30')).toBeTruthy()
  })

  test('hands the tapped occurrence to the system calendar', async () => {
    const { calendar } = await renderApp({ settings: { lastMode: 'week' }, events: standups })
    await pressControl(/^Stand-up, .*Thursday 11 February/)
    await pressControl('Open in Calendar')
    expect(calendar.openedEventIds).toEqual(['series@2027-02-11'])
  })

  test('says when the system calendar cannot be opened', async () => {
    const { calendar } = await renderApp({ events: standups })
    calendar.failsOpen = true
    await pressControl(/^Stand-up,/)
    await pressControl('Open in Calendar')
    expect(screen.getByRole('alert')).toHaveTextContent('Your calendar app couldn’t be opened.')
  })
})

describe('screen readers', () => {
  test('hear the summary of a new period', async () => {
    await renderApp({ events: [createEvent('Market', '2027-02-11T10:00', '2027-02-11T11:00')] })
    await pressControl('Next day')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Thursday, 11 February. 1 event',
    )
  })

  describe('stepping along the line', () => {
    const performAction = (actionName: string) =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName },
      })

    beforeEach(() =>
      renderApp({
        events: [createEvent('Late', '20:00', '21:00'), createEvent('Early', '08:00', '09:00')],
      }),
    )

    test('hear the events in time order', () => {
      expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^Early,/ })
      performAction('increment')
      expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^Late,/ })
    })

    test('open the event that they stopped at', async () => {
      performAction('increment')
      performAction('activate')
      await advanceTime()
      expect(screen.getByRole('heading', { name: 'Late' })).toBeTruthy()
    })
  })

  test('get focus back when the back button closes a sheet', async () => {
    const { system } = await renderApp({ events: [createEvent('Call', '15:00', '15:30')] })
    await pressControl(/^Call,/)
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
    await advanceTime(EXIT_DURATION_MS)
    expect(system.moveAccessibilityFocus.mock.calls[0][0].props.testID).toBe('event-dot')
  })
})
