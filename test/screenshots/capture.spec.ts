import { test } from '@playwright/test'
import { SCREEN_STATES } from '../states'
import { openScreenState } from '../states/screenState'

const DEVICES = [
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'phone', viewport: { width: 393, height: 852 } },
  { name: 'large', viewport: { width: 430, height: 932 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 } },
  { name: 'text200', viewport: { width: 393, height: 852 }, fontScale: 2 },
  { name: 'rtl', viewport: { width: 393, height: 852 }, locale: 'he-IL' },
]

for (const { name, viewport, fontScale, locale = 'en-GB' } of DEVICES) {
  test.describe(`@${name}`, () => {
    test.use({ viewport, locale, deviceScaleFactor: 2 })

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state, { fontScale })
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme })
          await page.waitForTimeout(300)
          await page.screenshot({ path: `screenshots/${name}/${state.name}-${colorScheme}.png` })
        }
      })
    }
  })
}
