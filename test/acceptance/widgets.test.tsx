import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { getLineProgress } from '@/features/widgets/render/lineProgress'
import { createCalendarGateway } from '@/services/device/calendar/createCalendarGateway'
import { androidConventions } from '@/services/device/calendar/platformConventions'
import { MODES } from '@/types/mode'
import { MINUTE_MS } from '@/utils/timeRange'
import { CIRCLE, createDrawing, createEvent, DEFAULT_NOW, NIGHT_SHIFT_HOURS } from '../builders'
import { createTestServices } from '../createTestServices'
import {
  getSnapshotAt,
  getTitles,
  getWrittenRecord,
  getWrittenTitles,
} from '../fixtures/widgets/writtenRecords'
import { buildCalendarRow, buildEventRow } from '../native/calendarRowBuilders'
import {
  advanceTime,
  getDotTitles,
  mountApp,
  pressControl,
  renderApp,
  returnToForeground,
} from '../renderApp'

const ANDROID_STATUS_CANCELED = 2

const DENTIST = createEvent('Dentist', '10:00', '11:00')
const REVIEW = createEvent('Review', '14:00', '15:00', { calendarId: 'work' })

/** Lets the change debounce and the update's timers run. */
const waitForUpdate = () => advanceTime(500)

const renderSyncedApp = async options => {
  const services = await renderApp(options)
  await waitForUpdate()
  return services
}

const openWidgetPreview = async () => {
  await pressControl('Settings')
  await pressControl(/^Widgets/)
}

const untickCalendar = async title => {
  await pressControl('Settings')
  await pressControl(title, 'checkbox')
  await waitForUpdate()
}

const getWidget = (size = 'medium') => within(screen.getByTestId(`widget-${size}`))

test('acceptance check 5: Calendar filter, on the widget', async () => {
  const services = await renderSyncedApp({ events: [DENTIST, REVIEW] })
  expect(getWrittenTitles(services)).toEqual(['Dentist', 'Review'])
  await untickCalendar('Work')
  for (const mode of MODES) expect(getWrittenTitles(services, mode)).toEqual(['Dentist'])
  await pressControl(/^Widgets/)
  expect(getWidget().getByText('Dentist')).toBeTruthy()
  expect(getWidget().queryByText('Review')).toBeNull()
})

test('acceptance check 10: Widget mode', async () => {
  const drawings = [createDrawing('day', CIRCLE), createDrawing('month')]
  const concert = createEvent('Concert', '2027-02-20T19:00', '2027-02-20T21:00')
  const services = await renderSyncedApp({ events: [DENTIST, concert], drawings })
  await openWidgetPreview()
  await pressControl('Month')
  expect(getWidget().getByText('FEBRUARY')).toBeTruthy()
  expect(getWidget().getByText('Concert')).toBeTruthy()
  await pressControl('Day')
  expect(getWidget().getByText('WED 10')).toBeTruthy()
  expect(getWidget().getByText('Dentist')).toBeTruthy()
  expect(getWidget().queryByText('Concert')).toBeNull()
  expect(getWrittenRecord(services).points).toEqual(drawings[0].points)
})

test('three days after the app was last opened, a widget shows the current date', async () => {
  const market = createEvent('Market', '2027-02-13T10:00', '2027-02-13T11:00')
  const record = getWrittenRecord(await renderSyncedApp({ events: [DENTIST, market] }))
  const now = Date.parse('2027-02-13T09:00')
  const snapshot = getSnapshotAt(record, now)
  const layout = snapshot.layouts.medium
  const { remaining: line } = getLineProgress(record.points, layout, null, now)
  const getFractionAt = x => (x - line[0].x) / (line[line.length - 1].x - line[0].x)
  expect(layout.texts[0].text).toBe('SAT 13')
  expect(getTitles(snapshot)).toEqual(['Market'])
  expect(getFractionAt(layout.dots[0].circle[0])).toBeCloseTo(0.1875, 2)
  const { tick } = getLineProgress(record.points, layout, snapshot, now)
  expect(getFractionAt(tick[0].x)).toBeCloseTo(0.125, 4)
})

test('a cancelled event appears in no widget', async () => {
  const rows = [
    buildEventRow('2027-02-10T10:00', '2027-02-10T11:00', {
      title: 'Briefing',
      status: ANDROID_STATUS_CANCELED,
    }),
    buildEventRow('2027-02-10T12:00', '2027-02-10T13:00', { title: 'Lunch' }),
  ]
  const calendarModule = {
    getAuthorizationStatus: async () => 'fullAccess',
    queryCalendars: async () => [buildCalendarRow()],
    queryEvents: async () => rows,
    startObserving: () => {},
    onStoreChanged: () => ({ remove: () => {} }),
  }
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) })
  const services = {
    ...(await createTestServices()),
    calendar: createCalendarGateway(
      calendarModule as never,
      androidConventions,
      () => 'Europe/Berlin',
    ),
  }
  await mountApp(services)
  await waitForUpdate()
  for (const mode of MODES) expect(getWrittenTitles(services, mode)).toEqual(['Lunch'])
  await openWidgetPreview()
  expect(getWidget().getByText('Lunch')).toBeTruthy()
  expect(screen.queryByText('Briefing')).toBeNull()
})

test('a Week widget starts on the chosen weekday', async () => {
  const services = await renderSyncedApp({ settings: { weekStart: 6 } })
  expect(getSnapshotAt(getWrittenRecord(services, 'week'))).toMatchObject({
    periodStart: '2027-02-05T23:00:00Z',
    periodEnd: '2027-02-12T23:00:00Z',
  })
  await openWidgetPreview()
  await pressControl('Week')
  expect(getWidget().getByText('6–12 FEB')).toBeTruthy()
})

test.each([
  [true, '15:00'],
  [false, '3:00p'],
])('with uses24HourClock %s in a US region, a widget shows %s', async (uses24HourClock, text) => {
  const events = [createEvent('Call', '15:00', '15:30')]
  await renderSyncedApp({ events, regional: { uses24HourClock, isMonthFirst: true } })
  await openWidgetPreview()
  expect(getWidget('lockScreen').getByText(text)).toBeTruthy()
})

test('after midnight, a night-shift widget still shows the shift', async () => {
  await renderSyncedApp({
    now: '2027-02-11T02:00',
    events: [createEvent('Shift', '19:00', '2027-02-11T07:00')],
    settings: NIGHT_SHIFT_HOURS,
  })
  await openWidgetPreview()
  const name = 'Small widget. Wednesday 10 February. Shift, 19:00 to 07:00'
  expect(screen.getByRole('img', { name })).toBeTruthy()
})

test('a hidden duplicate shows once, and remains when its first calendar is unticked', async () => {
  const events = ['home', 'work'].map(calendarId =>
    createEvent('Lunch', '12:00', '13:00', { calendarId }),
  )
  const services = await renderSyncedApp({ events, settings: { hideDuplicates: true } })
  expect(getWrittenTitles(services)).toEqual(['Lunch'])
  services.calendar.failsReads = true
  await untickCalendar('Home')
  expect(getSnapshotAt(getWrittenRecord(services)).events).toMatchObject([
    { title: 'Lunch', color: '#2196f3' },
  ])
})

test('duplicates are separate events by default', async () => {
  const events = ['home', 'work'].map(calendarId =>
    createEvent('Lunch', '12:00', '13:00', { calendarId }),
  )
  expect(getWrittenTitles(await renderSyncedApp({ events }))).toEqual(['Lunch', 'Lunch'])
})

test('unticking a calendar does not wait for a slow read', async () => {
  const services = await renderSyncedApp({ events: [DENTIST, REVIEW] })
  services.calendar.delayMs = 30_000
  await untickCalendar('Work')
  for (const mode of MODES) expect(getWrittenTitles(services, mode)).toEqual(['Dentist'])
})

test('revoked access removes the titles on return to the app', async () => {
  const services = await renderSyncedApp({ events: [DENTIST] })
  services.calendar.access = 'denied'
  await returnToForeground()
  await waitForUpdate()
  for (const mode of MODES) {
    expect(JSON.stringify(getWrittenRecord(services, mode))).not.toContain('Dentist')
  }
})

test('a change in another calendar app reaches the widgets', async () => {
  const services = await renderSyncedApp({ events: [DENTIST] })
  services.calendar.events.push(REVIEW)
  services.calendar.emitChange()
  await waitForUpdate()
  expect(getWrittenTitles(services)).toEqual(['Dentist', 'Review'])
})

test('browsing and switching modes write nothing', async () => {
  const services = await renderSyncedApp({ events: [DENTIST] })
  services.widgets.writeRecord.mockClear()
  await pressControl('Next day')
  await pressControl('Year')
  await waitForUpdate()
  expect(services.widgets.writeRecord).not.toHaveBeenCalled()
})

test('a change while another day is browsed is written for the current day', async () => {
  const services = await renderSyncedApp({ events: [DENTIST] })
  await pressControl('Next day')
  services.calendar.events.push(REVIEW)
  services.calendar.emitChange()
  await waitForUpdate()
  expect(getTitles(getWrittenRecord(services).snapshots[0])).toEqual(['Dentist', 'Review'])
})

describe('a failed write', () => {
  let services
  beforeEach(async () => {
    services = await renderSyncedApp({ events: [DENTIST] })
    services.widgets.writeRecord.mockRejectedValue(new Error('disk full'))
    services.calendar.events.push(REVIEW)
    services.calendar.emitChange()
    await waitForUpdate()
  })

  test('leaves the Timeline working', () => {
    expect(getDotTitles()).toEqual(['Dentist', 'Review'])
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('is retried within a minute', async () => {
    services.widgets.writeRecord.mockReset()
    await advanceTime(MINUTE_MS)
    expect(getWrittenTitles(services)).toEqual(['Dentist', 'Review'])
  })
})

test('an update finishes without timers when the app leaves the foreground', async () => {
  const services = await renderSyncedApp({ events: [DENTIST, REVIEW] })
  await pressControl('Settings')
  const { currentState } = AppState
  Object.assign(AppState, { currentState: 'background' })
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Work' })))
  Object.assign(AppState, { currentState })
  expect(getWrittenTitles(services, 'year')).toEqual(['Dentist'])
})

test('a mode without a drawing shows "Open to draw" in every size', async () => {
  await renderSyncedApp({ drawings: [createDrawing('day')] })
  await openWidgetPreview()
  await pressControl('Week')
  expect(screen.getAllByText('Open to draw')).toHaveLength(4)
})
