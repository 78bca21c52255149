import { expect, type Page } from '@playwright/test'
import { configureCalendar, getButton } from '../e2e/preview'
import type { ScreenState } from './screenState'

export const openMonthSheet = async (page: Page) => {
  await getButton(page, /Choose a date$/).click()
  await expect(page.getByTestId('date-grid')).toBeInViewport({ ratio: 1 })
}

const showNextMonth = async (page: Page, gatewayChanges: object) => {
  await openMonthSheet(page)
  await configureCalendar(page, gatewayChanges)
  // `click` would scroll the container of a sheet that is still moving.
  await page.getByRole('dialog').getByLabel('Next month').dispatchEvent('click')
}

export const MONTH_SHEET_STATES: ScreenState[] = [
  { name: 'month-sheet', prepare: openMonthSheet },
  {
    name: 'month-sheet-six-weeks',
    seed: { now: '2027-01-26T14:20:00+01:00', settings: { weekStart: 0 } },
    prepare: async page => {
      await getButton(page, /^Next day/).click()
      await openMonthSheet(page)
    },
  },
  { name: 'month-sheet-empty', seed: { events: [] }, prepare: openMonthSheet },
  { name: 'month-sheet-loading', prepare: page => showNextMonth(page, { delayMs: 600_000 }) },
  { name: 'month-sheet-failed', prepare: page => showNextMonth(page, { failsReads: true }) },
  { name: 'month-sheet-no-access', seed: { access: 'denied' }, prepare: openMonthSheet },
]
