import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { SCREEN_STATES } from '../states'
import { openScreenState } from '../states/screenState'

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious axe violation in light or dark`, async ({ page }) => {
    await openScreenState(page, state)
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      const { violations } = await new AxeBuilder({ page }).analyze()
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${colorScheme} ${id}: ${node.html}`))
      expect(seriousViolations).toEqual([])
    }
  })
}
