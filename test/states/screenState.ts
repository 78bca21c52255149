import type { Page } from '@playwright/test'
import { MODES } from '@/types/mode'
import type { PreviewDevice } from '../../dev/previewInterface'
import { createSampleCalendar } from '../../dev/sampleCalendar'
import { createDrawing } from '../builders'
import { openPreview, type PreviewOptions } from '../e2e/preview'
import { SAMPLE_LINES } from './sampleLines'

/** One screen in one state. Each is captured by `npm run screenshots` and scanned by axe. */
export interface ScreenState {
  name: string
  /** Overrides the sample calendar and drawings. */
  seed?: PreviewOptions
  /** Leads from the first screen to the state. */
  prepare?: (page: Page) => Promise<unknown>
}

const SAMPLE_NOW = '2027-02-10T14:20:00+01:00'
const ANIMATION_TIMEOUT_MS = 1500

export const openScreenState = async (page: Page, state: ScreenState, device?: PreviewDevice) => {
  await openPreview(page, {
    ...createSampleCalendar(new Date(SAMPLE_NOW)),
    now: SAMPLE_NOW,
    drawings: MODES.map(mode => createDrawing(mode, SAMPLE_LINES[mode])),
    ...state.seed,
    device: { ...device, ...state.seed?.device },
  })
  await state.prepare?.(page)
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
}
