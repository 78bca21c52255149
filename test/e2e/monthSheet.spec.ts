import { expect, test, type Locator, type Page } from '@playwright/test'
import { createEvent } from '../builders'
import { openMonthSheet } from '../states/monthSheetStates'
import { getButton, getTab, openPreview } from './preview'
import { dragFinger, interpolatePoints } from './touch'

const getSheet = (page: Page) => page.getByRole('dialog', { name: 'Choose a date' })

const getTitle = (page: Page) => getSheet(page).getByRole('heading')

const getDay = (page: Page, date: string) => getButton(page, new RegExp(`day,? ${date}\\b.*event`))

/** Returns the bounds of `locator` once it has stopped moving. */
const getBounds = async (locator: Locator) => {
  await locator.hover()
  return (await locator.boundingBox())!
}

const swipeGrid = async (page: Page, distanceX: number) => {
  const { x, y, width, height } = await getBounds(page.getByTestId('date-grid'))
  const start = { x: x + width / 2, y: y + height / 2 }
  await dragFinger(page, interpolatePoints(start, { x: start.x + distanceX, y: start.y + 10 }))
}

test('a tap on a date of next month shows that day and closes the sheet', async ({ page }) => {
  await openPreview(page, {
    settings: { lastMode: 'month' },
    events: [createEvent('Review', '2027-03-03T10:00', '2027-03-03T11:00')],
  })
  await openMonthSheet(page)
  await getSheet(page).getByLabel('Next month').click()
  await getButton(page, 'Wednesday 3 March 2027, 1 event').click()

  await expect(getSheet(page)).toBeHidden()
  await expect(getTab(page, 'Day')).toHaveAttribute('aria-selected', 'true')
  await expect(page.getByTestId('event-dot')).toHaveAccessibleName(/^Review/)
})

test('swipes change the month without choosing a day', async ({ page }) => {
  await openPreview(page)
  await openMonthSheet(page)
  await swipeGrid(page, -140)
  await expect(getTitle(page)).toHaveText('March 2027')
  await swipeGrid(page, 140)
  await expect(getDay(page, '10 February')).toHaveAccessibleName(/selected$/)
})

test('the sheet keeps its height in months of four, five and six weeks', async ({ page }) => {
  await openPreview(page)
  await openMonthSheet(page)
  const { height } = await getBounds(page.getByTestId('date-grid'))
  for (const month of ['March', 'April', 'May']) {
    await getSheet(page).getByLabel('Next month').click()
    await expect(getTitle(page)).toHaveText(`${month} 2027`)
    expect((await getBounds(page.getByTestId('date-grid'))).height).toBeCloseTo(height)
  }
})

test('a changed week start moves Saturday to the first column', async ({ page }) => {
  await openPreview(page)
  await openMonthSheet(page)
  await getButton(page, 'Go to today').click()
  await getTab(page, 'Settings').click()
  await page.getByRole('combobox', { name: 'Week starts on' }).selectOption({ label: 'Saturday' })
  await getTab(page, 'Timeline').click()
  await openMonthSheet(page)

  const grid = await getBounds(page.getByTestId('date-grid'))
  const saturday = await getBounds(getDay(page, '6 February'))
  expect(saturday.x - grid.x).toBeLessThan(saturday.width / 2)
})

for (const width of [320, 393]) {
  test(`200% text fits the title and the days at a width of ${width}`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 })
    await openPreview(page, { now: '2027-09-28T09:00:00+02:00', device: { fontScale: 2 } })
    await openMonthSheet(page)

    const singleLineHeight = 56
    expect((await getBounds(getTitle(page))).height).toBeLessThanOrEqual(singleLineHeight + 1)
    const day = getDay(page, '28 September')
    const numberWidth = await day.getByText('28').evaluate(element => element.scrollWidth)
    expect(numberWidth).toBeLessThan((await getBounds(day)).width)
  })
}

test.describe('in a right-to-left layout', () => {
  test.use({ locale: 'he-IL', timezoneId: 'Asia/Jerusalem' })

  test.beforeEach(async ({ page }) => {
    await openPreview(page, { settings: { weekStart: 0 } })
    await openMonthSheet(page)
  })

  test('Sunday is the rightmost column', async ({ page }) => {
    const grid = await getBounds(page.getByTestId('date-grid'))
    const sunday = await getBounds(getDay(page, '7 February'))
    expect(grid.x + grid.width - sunday.x).toBeLessThan(1.5 * sunday.width)
  })

  test('the left arrow advances', async ({ page }) => {
    const next = await getBounds(getSheet(page).getByLabel('Next month'))
    const previous = await getBounds(getSheet(page).getByLabel('Previous month'))
    expect(next.x).toBeLessThan(previous.x)
  })
})
