import { expect, test, type Page } from '@playwright/test'
import { createSampleCalendar } from '../../dev/sampleCalendar'
import { createEvent, DEFAULT_NOW } from '../builders'
import { getButton, openPreview } from './preview'
import { createTouchscreen, dragFinger, getCenter, getLinePoints, interpolatePoints } from './touch'

const call = createEvent('Call', '15:00', '15:30')

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })

const swipeHeader = async (page: Page, distance: number) => {
  const { y } = await getCenter(page.getByTestId('period-header'))
  await dragFinger(page, interpolatePoints({ x: 180, y }, { x: 180 + distance, y }, 8))
}

test('a swipe to the left on the header shows the next day', async ({ page }) => {
  await openPreview(page)
  await swipeHeader(page, -120)
  await expect(getHeading(page, 'Thursday')).toBeVisible()
})

test('a tap 20 pt from a dot opens its event', async ({ page }) => {
  await openPreview(page, { events: [call] })
  const { x, y } = await getCenter(page.getByTestId('event-dot'))
  await page.touchscreen.tap(x - 20, y)
  await expect(page.getByRole('dialog', { name: 'Call' })).toBeVisible()
})

test('a finger tap on a dot opens a sheet that stays open', async ({ page }) => {
  await openPreview(page, { events: [call] })
  await page.getByTestId('event-dot').tap()
  await page.clock.runFor(2000)
  await expect(getButton(page, 'Open in Calendar')).toBeInViewport()
})

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openPreview(page, { events: [call] })
  await page.getByTestId('event-dot').tap()
  await expect(getButton(page, 'Open in Calendar')).toBeInViewport()
  await page.touchscreen.tap(200, 200)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a tap between equally near dots lists both', async ({ page }) => {
  await openPreview(page, {
    events: [createEvent('First', '14:00', '14:00'), createEvent('Second', '15:30', '15:30')],
  })
  const dots = page.getByTestId('event-dot')
  const [first, second] = [await getCenter(dots.first()), await getCenter(dots.last())]
  await page.touchscreen.tap((first.x + second.x) / 2, first.y)
  await expect(page.getByRole('dialog').getByRole('button')).toContainText(['First', 'Second'])
})

test('the note leads to the events that the day’s hours hide', async ({ page }) => {
  await openPreview(page, {
    events: [
      createEvent('Swim', '05:00', '06:00'),
      createEvent('Run', '06:00', '07:00'),
      call,
      createEvent('Flight', '23:15', '23:55'),
    ],
  })
  await getButton(page, /^2 earlier, 1 later/).click()
  await expect(page.getByRole('dialog', { name: '3 events' }).getByRole('button')).toContainText([
    'Swim',
    'Run',
    'Flight',
  ])
})

test('a long press on the line opens Add Event at the nearest quarter hour', async ({ page }) => {
  await openPreview(page)
  // 07:00 plus 0.52 of 16 hours is 15:19.
  const [point] = await getLinePoints(page, 0.52)
  await (await createTouchscreen(page)).pressFinger(point)
  await expect(page.getByText('15:15', { exact: true })).toBeVisible()
})

test.describe('Now and next', () => {
  const events = [createEvent('Standup', '09:30', '10:00'), call]

  test('turns from a countdown to the remaining time', async ({ page }) => {
    await openPreview(page, { events })
    const card = page.getByTestId('now-and-next')
    await expect(card).toHaveText('Next · in 30 minStandup')
    await page.clock.fastForward('40:00')
    await expect(card).toHaveText('Now · 20 min leftStandup')
  })

  test('opens the day’s list with its free gaps', async ({ page }) => {
    await openPreview(page, { events })
    await page.getByTestId('now-and-next').click()
    await expect(page.getByRole('dialog')).toContainText(/Standup.*Free for 5 h.*Call/)
  })

  test('opens an event from the list', async ({ page }) => {
    await openPreview(page, { events })
    await page.getByTestId('now-and-next').click()
    await page.getByRole('dialog').getByRole('button', { name: /^Call/ }).click()
    await expect(getButton(page, 'Open in Calendar')).toBeVisible()
  })

  test.describe('for a year', () => {
    test.beforeEach(async ({ page }) => {
      await openPreview(page, {
        ...createSampleCalendar(new Date(DEFAULT_NOW)),
        settings: { lastMode: 'year' },
      })
      await page.getByRole('button', { name: /Show all events/ }).click()
    })

    test('starts at today and renders a window of the list', async ({ page }) => {
      await expect(getHeading(page, 'Wednesday 10 February')).toBeInViewport()
      expect(await page.getByRole('dialog').getByRole('button').count()).toBeLessThan(100)
    })

    test('reaches the earlier days', async ({ page }) => {
      await getButton(page, 'Show earlier days').click()
      await expect(getHeading(page, 'Friday 1 January')).toBeInViewport()
    })
  })
})

test('a sheet takes focus, confines it and returns it', async ({ page }) => {
  await openPreview(page, { events: [call] })
  const dot = page.getByTestId('event-dot')
  await dot.press('Enter')
  await expect(getButton(page, 'Open in Calendar')).toBeInViewport()
  for (let count = 0; count < 6; count++) {
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1)
    await page.keyboard.press('Tab')
  }
  await page.keyboard.press('Escape')
  await expect(dot).toBeFocused()
})

test.describe('in a right-to-left layout', () => {
  test.use({ locale: 'he-IL' })

  test('the left arrow advances', async ({ page }) => {
    await openPreview(page)
    const [next, previous] = [
      await getCenter(getButton(page, 'Next day')),
      await getCenter(getButton(page, 'Previous day')),
    ]
    expect(next.x).toBeLessThan(previous.x)
  })

  test('a swipe to the right advances', async ({ page }) => {
    await openPreview(page)
    await swipeHeader(page, 120)
    await expect(getHeading(page, 'Thursday')).toBeVisible()
  })

  test('the drawing is not mirrored', async ({ page }) => {
    await openPreview(page, { events: [createEvent('Early', '11:00', '11:00')] })
    const dot = await getCenter(page.getByTestId('event-dot'))
    const [start, quarter] = await getLinePoints(page, 0, 0.25, 1)
    expect(quarter.x).toBeGreaterThan(start.x)
    expect(dot.x).toBeCloseTo(quarter.x, 0)
  })
})

test('at 200% text, a name is twice as large and not clipped', async ({ page }) => {
  await openPreview(page, {
    events: [createEvent('Dentist', '15:00', '16:00')],
    device: { fontScale: 2 },
  })
  const label = page.getByTestId('event-label')
  await expect(label).toHaveCSS('font-size', '26px')
  expect(await label.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0)
})
