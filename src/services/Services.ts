import type { ComponentType } from 'react'
import type { CalendarGateway } from './CalendarGateway'
import type { SystemGateway } from './SystemGateway'
import type { WidgetBridge } from './WidgetBridge'

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface DatePickerProps {
  /** The component of `value` that the picker edits; the other component is preserved. */
  mode: 'date' | 'time'
  value: Date
  uses24HourClock: boolean
  firstWeekday: number
  onChange: (value: Date) => void
  /** Called when a dialog picker closes, after any `onChange`. Inline pickers never call it. */
  onClose: () => void
}

/** Everything that the entry point provides to the app. */
export interface Services {
  calendar: CalendarGateway
  widgets: WidgetBridge
  system: SystemGateway
  storage: KeyValueStorage
  /** Mounted while a date or time is edited: inline on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>
}
