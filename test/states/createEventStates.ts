import type { Page } from '@playwright/test'
import { createCalendar } from '../builders'
import { configureCalendar, getButton } from '../e2e/preview'
import type { ScreenState } from './screenState'

export const getField = (page: Page, name: string) => page.getByRole('textbox', { name })

export const openForm = (page: Page) => getButton(page, 'Add event').click()

export const pickHour = async (page: Page, field: 'Start time' | 'End time', hour: string) => {
  await getButton(page, new RegExp(`^${field}`)).click()
  await page.getByRole('group', { name: 'Hour' }).getByText(hour).dispatchEvent('click')
}

/** Opens the form, enters a title and runs `prepare`. */
const editForm = (prepare: (page: Page) => Promise<unknown>) => async (page: Page) => {
  await openForm(page)
  await getField(page, 'Title').fill('Dentist')
  await prepare(page)
}

const saveWithGateway = (gatewayChanges: object) =>
  editForm(async page => {
    await configureCalendar(page, gatewayChanges)
    await getButton(page, 'Save').click()
  })

export const CREATE_EVENT_STATES: ScreenState[] = [
  { name: 'add-event', prepare: openForm },
  {
    name: 'add-event-filled',
    seed: {
      calendars: [createCalendar('Family appointments and school holidays')],
      device: { uses24HourClock: false, isMonthFirst: true },
    },
    prepare: editForm(async page => {
      await getField(page, 'Location').fill('12 Harbour Street')
      await getField(page, 'Notes').fill('Bring the X-ray.\nAsk about the next check-up.')
    }),
  },
  {
    name: 'add-event-all-day',
    prepare: editForm(async page => {
      await page.getByRole('switch', { name: 'All day' }).click()
      await getButton(page, /^End date/).click()
      await getButton(page, '12 February 2027').click()
    }),
  },
  { name: 'add-event-end-error', prepare: editForm(page => pickHour(page, 'End time', '13')) },
  {
    name: 'add-event-long-title',
    prepare: editForm(page => getField(page, 'Title').fill('Quarterly planning '.repeat(12))),
  },
  { name: 'add-event-saving', prepare: saveWithGateway({ delayMs: 600_000 }) },
  { name: 'add-event-failed', prepare: saveWithGateway({ failsCreate: true }) },
  { name: 'add-event-discard', prepare: editForm(page => getButton(page, 'Cancel').click()) },
  {
    name: 'add-event-read-only',
    seed: { calendars: [createCalendar('Holidays', { allowsModifications: false })] },
    prepare: openForm,
  },
  { name: 'add-event-no-access', seed: { access: 'denied' }, prepare: openForm },
  {
    name: 'add-event-hidden-notice',
    prepare: editForm(async page => {
      await pickHour(page, 'Start time', '05')
      await getButton(page, 'Save').click()
    }),
  },
]
