import type { WidgetRecord } from '@/types/widget'

export interface WidgetBridge {
  /** Atomically replaces the stored record of `record.mode` and redraws the widgets. */
  writeRecord(record: WidgetRecord): Promise<void>
}
