import type { Page } from '@playwright/test'
import {
  createCalendar,
  createDrawing,
  HOME_CALENDAR,
  NIGHT_SHIFT_HOURS,
  WORK_CALENDAR,
} from '../builders'
import { changeCalendar, getButton, getTab, type PreviewOptions } from '../e2e/preview'
import { createManyCalendars } from '../manyCalendars'
import { SAMPLE_LINES } from './sampleLines'
import type { ScreenState } from './screenState'

const createState = (
  name: string,
  seed: PreviewOptions = {},
  prepare?: ScreenState['prepare'],
): ScreenState => ({
  name: `settings-${name}`,
  seed,
  prepare: async page => {
    await getTab(page, 'Settings').click()
    await prepare?.(page)
  },
})

const scrollToText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).evaluate(element => element.scrollIntoView())

const openDayHours = (page: Page) => getButton(page, /^Day hours/).click()

const searchCalendars = (page: Page, query: string) => page.getByRole('searchbox').fill(query)

const clearDayDrawing = (page: Page) => getButton(page, 'Clear drawing for Day').click()

const failCalendarRead = (page: Page) => changeCalendar(page, { failsReads: true })

const grantAccessWithPendingRead = (page: Page) =>
  page.evaluate(() => {
    window.previewCalendar.access = 'full'
    window.previewCalendar.listCalendars = () => new Promise(() => {})
    window.previewCalendar.emitChange()
  })

const LONG_ACCOUNT_NAME = 'regional.operations.planning@subsidiary.example.com'

const UNUSUAL_CALENDARS = [
  createCalendar('Public holidays and observances in the United Kingdom and Northern Ireland', {
    sourceName: LONG_ACCOUNT_NAME,
    allowsModifications: false,
    isSyncDisabled: true,
  }),
  createCalendar('Rota', { sourceName: LONG_ACCOUNT_NAME, color: '#ffffff', isSyncDisabled: true }),
  createCalendar('اجتماعات الفريق', { sourceName: 'Общие', color: '#000000' }),
  createCalendar('家族の予定', { sourceName: 'Общие', color: '#ffff00' }),
]

const MANY_CALENDARS = { calendars: createManyCalendars(60) }

export const SETTINGS_STATES: ScreenState[] = [
  createState('top', {
    settings: { selectedCalendarIds: ['home', 'health', 'work', 'birthdays'] },
  }),
  createState(
    'drawings',
    {
      drawings: [createDrawing('day', SAMPLE_LINES.day), createDrawing('year', SAMPLE_LINES.year)],
      settings: { ...NIGHT_SHIFT_HOURS, weekStart: 3 },
      device: { uses24HourClock: false },
    },
    page => scrollToText(page, 'Day and week'),
  ),
  createState('privacy', {}, page => scrollToText(page, 'Privacy')),
  createState('last-calendar', { settings: { selectedCalendarIds: ['work'] } }),
  createState('unusual-calendars', { calendars: UNUSUAL_CALENDARS }),
  createState('google-hint', {
    calendars: [HOME_CALENDAR, createCalendar('Sport', { color: '#30c0a0' })],
    device: { platform: 'android' },
  }),
  createState('many-calendars', MANY_CALENDARS),
  createState('many-calendars-general', MANY_CALENDARS, page => getTab(page, 'General').click()),
  createState('search', MANY_CALENDARS, page => searchCalendars(page, 'project 5')),
  createState('search-empty', MANY_CALENDARS, page => searchCalendars(page, 'Football')),
  createState('loading', { access: 'denied' }, grantAccessWithPendingRead),
  createState('read-failed', {}, failCalendarRead),
  createState('denied', { access: 'denied' }),
  createState('restricted', { access: 'restricted' }),
  createState('no-calendars', { calendars: [] }),
  createState('selection-deleted', {
    calendars: [HOME_CALENDAR, WORK_CALENDAR],
    settings: { selectedCalendarIds: ['deleted'] },
  }),
  createState('hours', {}, openDayHours),
  createState('hours-invalid', {}, async page => {
    await openDayHours(page)
    await page.getByLabel('Start', { exact: true }).selectOption('18')
    await page.getByLabel('End', { exact: true }).selectOption('9')
  }),
  createState(
    'hours-overnight',
    { settings: NIGHT_SHIFT_HOURS, device: { uses24HourClock: false } },
    openDayHours,
  ),
  createState('week-start', {}, page => page.getByLabel('Week starts on').click()),
  createState('clear-confirmation', {}, clearDayDrawing),
  createState('clear-failed', {}, async page => {
    await page.evaluate(() => {
      Storage.prototype.removeItem = () => {
        throw new Error('removeItem failed')
      }
    })
    await clearDayDrawing(page)
    await getButton(page, 'Clear').click()
  }),
]
