import { expect, test, type Page } from '@playwright/test'
import { getField, openForm, pickHour } from '../states/createEventStates'
import { configureCalendar, getButton, openPreview } from './preview'
import { createTouchscreen, getLinePoints } from './touch'

const getDrafts = (page: Page) => page.evaluate(() => window.previewCalendar.createdDrafts)

test.beforeEach(async ({ page }) => {
  await openPreview(page)
  await openForm(page)
  await getField(page, 'Title').fill('Dentist')
})

test('an added event is saved and appears on its date', async ({ page }) => {
  await getField(page, 'Location').fill('Harbour Street')
  await getButton(page, /^Start date/).click()
  await getButton(page, '12 February 2027').click()
  await pickHour(page, 'Start time', '16')
  await page.getByRole('combobox', { name: 'Calendar' }).selectOption({ label: 'Work' })
  await getField(page, 'Notes').fill('Bring the X-ray')
  await getButton(page, 'Save').click()

  await expect(getButton(page, /12 February.*Choose a date$/)).toBeVisible()
  await expect(page.getByTestId('event-dot')).toHaveAccessibleName(/^Dentist/)
  expect(await getDrafts(page)).toEqual([
    {
      calendarId: 'work',
      title: 'Dentist',
      start: '2027-02-12T15:00:00.000Z',
      end: '2027-02-12T16:00:00.000Z',
      allDay: false,
      location: 'Harbour Street',
      notes: 'Bring the X-ray',
    },
  ])
})

test('an all-day event appears as a chip', async ({ page }) => {
  await page.getByRole('switch', { name: 'All day' }).click()
  await getButton(page, 'Save').click()
  await expect(page.getByTestId('all-day-chip')).toHaveText('Dentist')
})

test('a double tap on Save creates one event', async ({ page }) => {
  await configureCalendar(page, { delayMs: 500 })
  await getButton(page, 'Save').dblclick()
  await expect(page.getByTestId('event-dot')).toHaveCount(1)
  expect(await getDrafts(page)).toHaveLength(1)
})

test('a failed save keeps the form', async ({ page }) => {
  await configureCalendar(page, { failsCreate: true })
  await getButton(page, 'Save').click()
  await expect(page.getByText('Couldn’t save the event')).toBeVisible()
  await expect(getField(page, 'Title')).toHaveValue('Dentist')
})

test('Save returns focus to an invalid title', async ({ page }) => {
  await getField(page, 'Title').clear()
  await getButton(page, 'Save').click()
  await expect(page.getByText('Enter a title')).toBeVisible()
  await expect(getField(page, 'Title')).toBeFocused()
})

test('Cancel asks before it discards an edited form', async ({ page }) => {
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Keep editing').click()
  await expect(getField(page, 'Title')).toHaveValue('Dentist')

  await getButton(page, 'Cancel').click()
  await getButton(page, 'Discard').click()
  await expect(getButton(page, 'Add event')).toBeVisible()
  expect(await getDrafts(page)).toEqual([])
})

test('a long press on the line prefills the time at that point', async ({ page }) => {
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Discard').click()
  await expect(getButton(page, 'Add event')).toBeVisible()

  // 18:30 on a line from 07:00 to 23:00.
  const [point] = await getLinePoints(page, 11.5 / 16)
  const touchscreen = await createTouchscreen(page)
  await touchscreen.pressFinger(point)
  await page.waitForTimeout(1000)
  await touchscreen.liftFinger()
  await expect(getButton(page, 'Start time, 18:30')).toBeVisible()
  await expect(getButton(page, 'End time, 19:30')).toBeVisible()
})
