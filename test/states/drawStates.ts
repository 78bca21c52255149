import { getButton } from '../e2e/preview'
import { dragFinger, getCenter, interpolatePoints } from '../e2e/touch'
import type { ScreenState } from './screenState'

const openDraw = page => getButton(page, 'Redraw').click()

const previewWave = async page => {
  await openDraw(page)
  await getButton(page, 'Wave').click()
}

export const DRAW_STATES: ScreenState[] = [
  { name: 'onboarding', seed: { settings: { onboarded: false } } },
  { name: 'draw-empty', prepare: openDraw },
  {
    name: 'draw-too-short',
    prepare: async page => {
      await openDraw(page)
      await getButton(page, 'Wave').waitFor()
      const center = await getCenter(page.getByTestId('draw-canvas'))
      await dragFinger(page, interpolatePoints(center, { x: center.x + 30, y: center.y - 10 }, 4))
    },
  },
  { name: 'draw-preview', prepare: previewWave },
  {
    name: 'draw-save-failed',
    prepare: async page => {
      await previewWave(page)
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Storage is full')
        }
      })
      await getButton(page, 'Save').click()
    },
  },
]
