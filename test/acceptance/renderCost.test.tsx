import { act, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { trigger } from 'react-native-haptic-feedback'
import * as timelineLayout from '@/features/timeline/layout/computeTimelineLayout'
import { DAY_MS, MINUTE_MS } from '@/utils/timeRange'
import { createCalendar, createEvent } from '../builders'
import { advanceTime, onAppCommit, pressControl, renderApp, setViewSize } from '../renderApp'
import { getLinePoint } from '../timelineQueries'

const events = [createEvent('Call', '15:00', '16:00'), createEvent('Dinner', '19:00', '20:00')]
/** Long enough for the widget records to be built, which also lays out. */
const SETTLE_MS = 5000

/** Calls a gesture's worklet as the UI thread would, then runs what it scheduled. */
const sendGestureEvent = async (testID: string, callbackName: string, event: object) => {
  await act(async () => getByGestureTestId(testID).config[callbackName](event))
  await advanceTime()
}

const countCommits = async (action: () => Promise<unknown>) => {
  onAppCommit.mockClear()
  await action()
  return onAppCommit.mock.calls.length
}

describe('the minute tick', () => {
  test('does not reload events', async () => {
    const { calendar } = await renderApp({ events })
    await advanceTime(SETTLE_MS)
    const listEvents = jest.spyOn(calendar, 'listEvents')
    await advanceTime(5 * MINUTE_MS)
    expect(listEvents).not.toHaveBeenCalled()
  })

  test('does not lay the labels out again', async () => {
    await renderApp({ events })
    await advanceTime(SETTLE_MS)
    const computeLayout = jest.spyOn(timelineLayout, 'computeTimelineLayout').mockClear()
    await advanceTime(5 * MINUTE_MS)
    expect(computeLayout).not.toHaveBeenCalled()
  })
})

test.each([
  ['paging', 'Next day'],
  ['a mode change', 'Week'],
])('%s lays out once', async (_, name) => {
  await renderApp({ events })
  await advanceTime(SETTLE_MS)
  const computeLayout = jest.spyOn(timelineLayout, 'computeTimelineLayout').mockClear()
  await pressControl(name)
  expect(computeLayout).toHaveBeenCalledTimes(1)
})

test('a year of 2,500 events mounts fewer than 150 views', async () => {
  const calendars = ['#ff9500', '#30c0a0', '#2196f3', '#af52de', '#e9508f'].map(color =>
    createCalendar(color, { color }),
  )
  const yearEvents = Array.from({ length: 2500 }, (_, index) => {
    const start = new Date(Date.UTC(2027, 0, 1, 9) + (index / 2500) * 364 * DAY_MS).toISOString()
    return createEvent(`Event ${index}`, start, start, { calendarId: calendars[index % 5].id })
  })
  await renderApp({ settings: { lastMode: 'year' }, calendars, events: yearEvents })
  expect(screen.getByText('2,500 events')).toBeTruthy()
  expect(screen.root.findAll(node => typeof node.type === 'string').length).toBeLessThan(150)
})

test('a stroke causes no render per touch move', async () => {
  await renderApp()
  await pressControl('Redraw')
  await setViewSize('draw-canvas')
  const sendTouch = (callbackName, x) =>
    sendGestureEvent('stroke', callbackName, { changedTouches: [{ id: 0, x, y: 200 }] })
  await sendTouch('onTouchesDown', 0)
  const commitCount = await countCommits(async () => {
    for (let x = 10; x <= 300; x += 10) await sendTouch('onTouchesMove', x)
  })
  await sendTouch('onTouchesUp', 300)
  expect(commitCount).toBe(0)
  expect(screen.getByRole('button', { name: 'Save' })).toBeTruthy()
})

describe('scrubbing', () => {
  /** Moves the finger to each of `minutes` after 07:00. */
  const scrubTo = async (...minutes: number[]) => {
    for (const minute of minutes) {
      await sendGestureEvent('scrubber', 'onUpdate', getLinePoint(minute / 960))
    }
  }

  beforeEach(async () => {
    await renderApp({ events })
    await sendGestureEvent('scrubber', 'onBegin', getLinePoint(0.4))
    await scrubTo(420.5)
  })

  test('does not render while the readout is unchanged', async () => {
    expect(await countCommits(() => scrubTo(421, 422, 423, 424))).toBe(0)
  })

  test('renders once for each new readout', async () => {
    expect(await countCommits(() => scrubTo(426, 427, 431, 432))).toBe(2)
  })

  test('plays one haptic at each event', async () => {
    jest.mocked(trigger).mockClear()
    await scrubTo(450, 481, 500, 600, 721, 750)
    expect(trigger).toHaveBeenCalledTimes(2)
  })
})
