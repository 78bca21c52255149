import type { RegionalSettings } from '@/types/time'
import type { FakeCalendarGateway } from '../test/FakeCalendarGateway'
import type { Seed } from '../test/seed'

/** Phone settings that a browser cannot express. */
export interface PreviewDevice extends Partial<RegionalSettings> {
  platform?: 'ios' | 'android'
  fontScale?: number
}

export interface PreviewSeed extends Seed {
  device?: PreviewDevice
}

declare global {
  interface Window {
    /** Replaces the sample data when set before the page loads. */
    previewSeed?: PreviewSeed
    /** The calendar behind the preview. Tests switch it to denied, slow or failing. */
    previewCalendar: FakeCalendarGateway
  }
}
