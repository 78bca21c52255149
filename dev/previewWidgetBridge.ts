import type { WidgetBridge } from '@/services/WidgetBridge'
import { MODES, type Mode } from '@/types/mode'
import type { WidgetRecord, WidgetSnapshot } from '@/types/widget'

declare global {
  interface Window {
    /** The snapshots last written, for all modes. */
    previewWidgetSnapshots?: WidgetSnapshot[]
  }
}

const records = new Map<Mode, WidgetRecord>()

const getSnapshots = (record?: WidgetRecord): WidgetSnapshot[] =>
  record?.snapshots.map(snapshot => ({
    ...snapshot,
    version: record.version,
    points: record.points,
  })) ?? []

export const previewWidgetBridge: WidgetBridge = {
  writeRecord: async record => {
    records.set(record.mode, record)
    window.previewWidgetSnapshots = MODES.flatMap(mode => getSnapshots(records.get(mode)))
  },
}
