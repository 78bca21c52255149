import { expect, test } from '@playwright/test'
import { createDrawing, createEvent } from '../builders'
import { getButton, openPreview } from './preview'
import { createTouchscreen, dragFinger, getLinePoints, interpolatePoints } from './touch'

test('dragging along the line reads out the time and the events there', async ({ page }) => {
  await openPreview(page, { events: [createEvent('Call', '15:00', '16:00')] })
  // 0.534 of 16 hours from 07:00 is 15:32.
  await dragFinger(page, await getLinePoints(page, 0.2, 0.534))
  await expect(page.getByTestId('scrubber-readout')).toHaveText('15:30Call')
})

test('the marker stays on its branch where the line crosses itself', async ({ page }) => {
  // The last segment crosses the first one at fraction 1/6, which is 09:40.
  const loop = [
    { x: 0.1, y: 0.3 },
    { x: 0.5, y: 0.3 },
    { x: 0.5, y: 0.5 },
    { x: 0.3, y: 0.5 },
    { x: 0.3, y: 0.1 },
  ]
  await openPreview(page, { drawings: [createDrawing('day', loop)] })
  const points = await getLinePoints(page, 0.05, 1 / 6)
  await dragFinger(
    page,
    points.map(({ x, y }) => ({ x, y: y - 10 })),
  )
  await expect(page.getByTestId('scrubber-readout')).toContainText(/^09:(35|40)/)
})

test('in Week mode the readout opens that day', async ({ page }) => {
  await openPreview(page, { settings: { lastMode: 'week' } })
  await dragFinger(page, await getLinePoints(page, 0.3, 4.5 / 7))
  await getButton(page, 'Open day').click()
  await expect(getButton(page, /^Friday, 12 February/)).toBeVisible()
})

test('a drag that starts away from the line does not scrub', async ({ page }) => {
  await openPreview(page)
  const [{ x, y }] = await getLinePoints(page, 0.2)
  const touchscreen = await createTouchscreen(page)
  await touchscreen.pressFinger({ x, y: y - 120 })
  await touchscreen.moveFinger(interpolatePoints({ x, y: y - 120 }, { x: x + 100, y }))
  await expect(page.getByTestId('scrubber-marker')).toHaveCount(0)
})
