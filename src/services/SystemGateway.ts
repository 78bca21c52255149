import type { HostInstance } from 'react-native'
import type { RegionalSettings } from '@/types/time'

export interface Confirmation {
  title: string
  message: string
  /** Labels the destructive choice. */
  confirmLabel: string
  cancelLabel: string
}

export interface SystemGateway {
  /** Selects platform-specific help text. */
  platform: 'ios' | 'android'
  getRegionalSettings(): RegionalSettings
  /** True when `Date` still uses a time zone that the device has left. */
  isTimeZoneStale(): boolean
  /** Restarts the JavaScript runtime, as soon as nothing blocks it. */
  requestRestart(): void
  /** Postpones a restart until the returned function is called. */
  blockRestart(): () => void
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>
  /** Moves VoiceOver or TalkBack focus to `view`, once a closing sheet has left the screen. */
  moveAccessibilityFocus(view: HostInstance): void
  /** Shows a system alert, and resolves with true if the user confirms. */
  confirm(confirmation: Confirmation): Promise<boolean>
}
