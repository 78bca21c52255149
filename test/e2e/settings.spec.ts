import { expect, test, type Locator, type Page } from '@playwright/test'
import { createCalendar, createEvent, HOME_CALENDAR, WORK_CALENDAR } from '../builders'
import { createManyCalendars } from '../manyCalendars'
import { getButton, getTab, openPreview, type PreviewOptions } from './preview'

const IN_WORK = { calendarId: WORK_CALENDAR.id }

const openSettings = async (page: Page, options?: PreviewOptions) => {
  await openPreview(page, options)
  await getTab(page, 'Settings').click()
}

const getCalendarRow = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true })

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name })

const enterDayHours = async (page: Page, start: string, end: string) => {
  await getButton(page, /^Day hours/).click()
  await page.getByRole('combobox', { name: 'Start', exact: true }).selectOption({ label: start })
  await page.getByRole('combobox', { name: 'End', exact: true }).selectOption({ label: end })
}

/** Returns the fractions of the horizontal line at the edges and centre of `mark`, without strokes. */
const getLineFractions = async (page: Page, mark: Locator) => {
  const getBounds = (locator: Locator) =>
    locator.evaluate(element => element.getBoundingClientRect().toJSON())
  const line = await getBounds(page.getByTestId('timeline-line'))
  const { left, right } = await getBounds(mark)
  const toFraction = (x: number) => (x - line.left) / line.width
  return { start: toFraction(left), center: toFraction((left + right) / 2), end: toFraction(right) }
}

test('deselecting a calendar hides its events, also after a reload', async ({ page }) => {
  await openSettings(page, {
    events: [
      createEvent('Gym', '10:00', '11:00'),
      createEvent('Review', '14:00', '15:00', IN_WORK),
    ],
  })
  await getCalendarRow(page, 'Work').click()
  await expect(page.getByText('1 of 2 shown')).toBeVisible()
  await getTab(page, 'Timeline').click()
  await expect(page.getByTestId('event-dot')).toHaveAccessibleName(/^Gym/)
  await page.reload()
  await expect(page.getByTestId('event-dot')).toHaveAccessibleName(/^Gym/)
})

test('an account is hidden and shown with one tap', async ({ page }) => {
  await openSettings(page, { calendars: [HOME_CALENDAR, createCalendar('Sport'), WORK_CALENDAR] })
  await getButton(page, 'Hide all in iCloud').click()
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Work/)
  await getButton(page, 'Show all in iCloud').click()
  await expect(page.getByText('3 of 3 shown')).toBeVisible()
})

test('search narrows 60 calendars, and a toggle in the results persists', async ({ page }) => {
  await openSettings(page, { calendars: createManyCalendars(60) })
  await page.getByRole('searchbox').fill('42')
  await expect(page.getByRole('checkbox')).toHaveCount(1)
  await getCalendarRow(page, 'Project 42').click()
  await page.getByRole('searchbox').fill('football')
  await expect(page.getByText('No matching calendars')).toBeVisible()
  await getButton(page, 'Cancel').click()
  await expect(page.getByRole('checkbox')).toHaveCount(60)
  await expect(getCalendarRow(page, 'Project 42')).not.toBeChecked()
})

test('the other settings are one tap away from the end of a long checklist', async ({ page }) => {
  await openSettings(page, { calendars: createManyCalendars(60) })
  await getCalendarRow(page, 'Project 60').scrollIntoViewIfNeeded()
  await expect(getTab(page, 'General')).toBeInViewport()
  await getTab(page, 'General').click()
  await expect(getSwitch(page, 'Hide duplicates')).toBeInViewport()
})

test('Hide duplicates leaves one dot at the time of the event', async ({ page }) => {
  await openSettings(page, {
    events: [
      createEvent('Lunch', '12:00', '13:00'),
      createEvent('Lunch', '12:00', '13:00', IN_WORK),
    ],
  })
  await page.getByText('Hide duplicates').click()
  await expect(getSwitch(page, 'Hide duplicates')).toBeChecked()
  await getTab(page, 'Timeline').click()
  await expect(page.getByTestId('event-dot')).toHaveCount(1)
  const dot = await getLineFractions(page, page.getByTestId('event-dot'))
  expect(dot.center).toBeCloseTo(0.3125, 2)
})

test('Cancel discards edited hours', async ({ page }) => {
  await openSettings(page)
  await enterDayHours(page, '08:00', '20:00')
  await getButton(page, 'Cancel').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(getButton(page, /^Day hours/)).toContainText('07:00 – 23:00')
})

test('Ends next day extends the day past midnight', async ({ page }) => {
  await openSettings(page, {
    now: '2027-02-11T02:00:00+01:00',
    events: [createEvent('Shift', '2027-02-10T19:00', '2027-02-11T07:00')],
  })
  await enterDayHours(page, '18:00', '08:00')
  await expect(getButton(page, 'Save')).toBeDisabled()
  await getSwitch(page, 'Ends next day').click()
  await getButton(page, 'Save').click()
  await getTab(page, 'Timeline').click()

  await expect(page.getByTestId('event-dot')).toHaveAccessibleName(/^Shift/)
  const dot = await getLineFractions(page, page.getByTestId('event-dot'))
  const tail = await getLineFractions(page, page.getByTestId('event-tails').last())
  const tick = await getLineFractions(page, page.getByTestId('now-tick'))
  expect(dot.center).toBeCloseTo(0.0714, 2)
  expect(tail.end).toBeCloseTo(0.9286, 2)
  expect(tick.center).toBeCloseTo(0.5714, 2)
})

test('the week starts on the chosen day, in the app and the widgets', async ({ page }) => {
  await openSettings(page, { settings: { lastMode: 'week' } })
  const picker = page.getByRole('combobox', { name: 'Week starts on' })
  await expect(picker.locator('option')).toHaveCount(7)
  await picker.selectOption({ label: 'Saturday' })
  await getTab(page, 'Timeline').click()
  await expect(page.getByText('6 – 12 Feb')).toBeVisible()
  const getWidgetWeekStart = () =>
    page.evaluate(() =>
      Date.parse(
        window.previewWidgetSnapshots?.find(({ mode }) => mode === 'week')?.periodStart ?? '',
      ),
    )
  await expect.poll(getWidgetWeekStart).toBe(Date.parse('2027-02-06T00:00:00+01:00'))
})

test('a drawing is cleared after confirmation, and its row then opens Draw', async ({ page }) => {
  await openSettings(page)
  await getButton(page, 'Clear drawing for Month').click()
  await getButton(page, 'Clear').click()
  await getButton(page, 'Draw a line for Month').click()
  await expect(page.getByTestId('draw-canvas')).toBeVisible()
  await expect(page.getByRole('heading', { name: /month/i })).toBeVisible()
})

test('the Widgets row opens the widget preview', async ({ page }) => {
  await openSettings(page)
  await getButton(page, /^Widgets/).click()
  await expect(page.getByRole('heading', { name: 'Widgets', exact: true })).toBeVisible()
})

test('denied access is granted through the system settings', async ({ page }) => {
  await openSettings(page, { access: 'denied' })
  await getButton(page, 'Open Settings').first().click()
  await getButton(page, 'Allow').click()
  await expect(getCalendarRow(page, 'Home')).toBeChecked()
  await expect(page.getByText('Full access', { exact: true })).toBeVisible()
})
