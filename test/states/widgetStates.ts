import type { Page } from '@playwright/test'
import { MODES } from '@/types/mode'
import {
  createDrawing,
  createEvent,
  HOME_CALENDAR,
  NIGHT_SHIFT_HOURS,
  WORK_CALENDAR,
} from '../builders'
import { getTab, openWidgetPreview, type PreviewOptions } from '../e2e/preview'
import { SAMPLE_LINES } from './sampleLines'
import type { ScreenState } from './screenState'

const waitForRecord = (page: Page) =>
  page
    .getByRole('img', { name: /Loading$/ })
    .first()
    .waitFor({ state: 'detached' })

const createState = (
  name: string,
  seed: PreviewOptions = {},
  prepare?: ScreenState['prepare'],
): ScreenState => ({
  name: `widgets-${name}`,
  seed,
  prepare: async page => {
    await openWidgetPreview(page)
    await waitForRecord(page)
    await prepare?.(page)
    await waitForRecord(page)
  },
})

const scrollToHelp = (page: Page) =>
  page.getByRole('heading', { name: 'Add a widget' }).evaluate(element => element.scrollIntoView())

const failCalendarRead = (page: Page) =>
  page.evaluate(() => {
    window.previewCalendar.listEvents = () => Promise.reject(new Error('listEvents failed'))
    window.previewCalendar.emitChange()
  })

const CALENDARS = [HOME_CALENDAR, WORK_CALENDAR]

const BUSY_DAY = [
  createEvent('Half-term holiday', '2027-02-08', '2027-02-13'),
  createEvent('Zoë’s birthday', '2027-02-10', '2027-02-11'),
  ...[
    'Standup',
    'Hiring sync',
    'Roadmap workshop',
    'اجتماع',
    '設計レビュー',
    'Lunch',
    '1:1',
  ].flatMap((title, index) =>
    [8 + index, 15 + index].map(hour => {
      const hourText = String(hour).padStart(2, '0')
      return createEvent(title, `${hourText}:00`, `${hourText}:40`, { calendarId: 'work' })
    }),
  ),
]

export const WIDGET_STATES: ScreenState[] = [
  createState('day'),
  ...['Week', 'Month', 'Year'].map(name =>
    createState(name.toLowerCase(), {}, page => getTab(page, name).click()),
  ),
  createState('busy-day', {
    calendars: CALENDARS,
    events: BUSY_DAY,
    drawings: MODES.map(mode => createDrawing(mode, SAMPLE_LINES.week)),
    device: { uses24HourClock: false },
  }),
  createState('night-shift', {
    now: '2027-02-11T02:00:00+01:00',
    calendars: CALENDARS,
    events: [
      createEvent('Shift', '19:00', '2027-02-11T07:00', { calendarId: 'work' }),
      createEvent('Break', '2027-02-11T03:00', '2027-02-11T03:30'),
    ],
    settings: NIGHT_SHIFT_HOURS,
  }),
  createState('empty', { events: [] }),
  createState('denied', { access: 'denied' }),
  createState('no-drawing', { drawings: [] }),
  createState('failed', {}, failCalendarRead),
  createState('help-ios', {}, scrollToHelp),
  createState('help-android', { device: { platform: 'android' } }, scrollToHelp),
]
