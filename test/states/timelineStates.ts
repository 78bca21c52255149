import { expect } from '@playwright/test'
import { createEvent, HOME_CALENDAR, NIGHT_SHIFT_HOURS, WORK_CALENDAR } from '../builders'
import { changeCalendar, getButton } from '../e2e/preview'
import { dragFinger, getLinePoints } from '../e2e/touch'
import type { ScreenState } from './screenState'

const calendars = [HOME_CALENDAR, WORK_CALENDAR]

const MEETINGS = [
  ['Gym', '06:00', '06:45'],
  ['Inbox and planning', '08:00', '08:30'],
  ['Standup', '09:00', '09:15'],
  ['Hiring sync', '09:30', '10:00'],
  ['Roadmap review with product', '10:00', '11:00'],
  ['Customer call: renewal', '10:30', '11:00'],
  ['Design critique', '11:00', '12:00'],
  ['Lunch and learn', '12:00', '13:00'],
  ['Interview: iOS engineer', '13:00', '14:00'],
  ['Budget review', '14:00', '15:00'],
  ['One-to-one', '15:00', '15:30'],
  ['Incident retro', '15:30', '16:30'],
  ['Board prep', '17:00', '18:00'],
  ['Call with Sydney', '23:00', '23:30'],
].map(([title, start, end], index) =>
  createEvent(title, start, end, { calendarId: index % 4 ? 'work' : 'home' }),
)

const NIGHT_SHIFT = {
  now: '2027-02-11T02:00:00+01:00',
  calendars,
  settings: NIGHT_SHIFT_HOURS,
  events: [
    createEvent('Sleep', '09:00', '16:00'),
    createEvent('Ward shift', '19:00', '2027-02-11T07:00', { calendarId: 'work' }),
    createEvent('Medication round', '22:00', '23:00'),
    createEvent('Break', '2027-02-11T03:00', '2027-02-11T03:30'),
    createEvent('Handover', '2027-02-11T06:30', '2027-02-11T07:00'),
  ],
}

const openEvent = (title: string) => page =>
  page.getByRole('button', { name: new RegExp(`^${title},`) }).click()
const openAgenda = page => page.getByTestId('now-and-next').click()

const scrubLine = async page => {
  await page.getByTestId('timeline-line').waitFor({ state: 'attached' })
  await dragFinger(page, await getLinePoints(page, 0.5, 0.6, 8))
}

export const TIMELINE_STATES: ScreenState[] = [
  { name: 'timeline-day' },
  { name: 'timeline-week', seed: { settings: { lastMode: 'week' } } },
  { name: 'timeline-month', seed: { settings: { lastMode: 'month' } } },
  { name: 'timeline-year', seed: { settings: { lastMode: 'year' } } },
  { name: 'timeline-busy-day', seed: { calendars, events: MEETINGS } },
  { name: 'timeline-night-shift', seed: NIGHT_SHIFT },
  {
    name: 'timeline-empty',
    seed: { events: [] },
    prepare: page => getButton(page, 'Next day').click(),
  },
  { name: 'timeline-no-drawing', seed: { drawings: [], access: 'denied' } },
  { name: 'timeline-restricted', seed: { access: 'restricted' } },
  { name: 'timeline-calendars-gone', seed: { settings: { selectedCalendarIds: ['deleted'] } } },
  { name: 'timeline-read-failed', prepare: page => changeCalendar(page, { failsReads: true }) },
  {
    name: 'timeline-loading',
    prepare: async page => {
      await changeCalendar(page, { delayMs: 60_000 })
      await page.getByRole('tab', { name: 'Year' }).click()
    },
  },
  {
    name: 'timeline-too-many',
    prepare: page =>
      page.evaluate(event => {
        Object.assign(window.previewCalendar, { events: Array(50_001).fill(event) }).emitChange()
      }, MEETINGS[0]),
  },
  {
    name: 'timeline-storage-failed',
    prepare: async page => {
      await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
          throw new Error('Storage is unavailable')
        }
      })
      await page.reload()
      await getButton(page, 'Try again').waitFor()
    },
  },
  { name: 'timeline-scrub-day', prepare: scrubLine },
  { name: 'timeline-scrub-week', seed: { settings: { lastMode: 'week' } }, prepare: scrubLine },
  { name: 'sheet-event', prepare: openEvent('Dentist') },
  {
    name: 'sheet-event-open-failed',
    seed: NIGHT_SHIFT,
    prepare: async page => {
      await changeCalendar(page, { failsOpen: true })
      await openEvent('Ward shift')(page)
      await expect(getButton(page, 'Open in Calendar')).toBeInViewport({ ratio: 1 })
      await getButton(page, 'Open in Calendar').click()
    },
  },
  { name: 'sheet-agenda-day', prepare: openAgenda },
  { name: 'sheet-agenda-year', seed: { settings: { lastMode: 'year' } }, prepare: openAgenda },
  {
    name: 'sheet-hidden-events',
    seed: { calendars, events: MEETINGS },
    prepare: page => getButton(page, /^1 earlier, 1 later/).click(),
  },
]
