import { expect, test, type Page } from '@playwright/test'
import { CIRCLE, createDrawing } from '../builders'
import { getButton, getTab, openPreview } from './preview'

const drawings = [createDrawing('day'), createDrawing('week', CIRCLE)]

/** Stops the clock, activates `control`, and returns the moving line's size every 50 ms. */
const sampleMovingLine = async (page: Page, control) => {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000))
  await control.dispatchEvent('click')
  const sizes = []
  for (let count = 0; count < 24; count++) {
    await page.clock.runFor(50)
    const movingLines = await page
      .getByTestId('moving-line')
      .evaluateAll((paths: SVGPathElement[]) =>
        paths.map(path => ({ height: path.getBBox().height, length: path.getTotalLength() })),
      )
    sizes.push(...movingLines)
  }
  return sizes
}

const expectGradualGrowth = (values: number[]) => {
  expect(values).toEqual([...values].sort((a, b) => a - b))
  expect(values.filter(value => value > 0 && value < 0.95 * values.at(-1)).length).toBeGreaterThan(
    1,
  )
}

test('changing mode morphs one drawing into the other', async ({ page }) => {
  await openPreview(page, { drawings })
  const sizes = await sampleMovingLine(page, getTab(page, 'Week'))
  expectGradualGrowth(sizes.map(({ height }) => Math.round(height)))
})

test('a saved line draws itself in', async ({ page }) => {
  await openPreview(page, { drawings })
  await getButton(page, 'Redraw').click()
  await getButton(page, 'Spiral').click()
  const sizes = await sampleMovingLine(page, getButton(page, 'Save'))
  expectGradualGrowth(sizes.map(({ length }) => Math.round(length)))
})

test('reduced motion replaces the morph with a fade', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openPreview(page, { drawings })
  await getTab(page, 'Week').click()
  await expect(page.getByTestId('timeline-line')).toBeVisible()
  await expect(page.getByTestId('moving-line')).toHaveCount(0)
})
