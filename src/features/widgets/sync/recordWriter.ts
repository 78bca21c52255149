import type { WidgetBridge } from '@/services/WidgetBridge'
import { MODES, type Mode } from '@/types/mode'
import type { WidgetRecord } from '@/types/widget'
import { buildWidgetRecord } from '../record/buildWidgetRecord'
import type { WidgetRecordInput } from '../record/types'
import type { TimeSlicer } from './timeSlicer'

export type RecordInputs = Omit<WidgetRecordInput, 'mode' | 'points'> & {
  pointsByMode: Record<Mode, WidgetRecordInput['points']>
  timeZone: string
}

/** Resolves with false if a write failed. */
export type WriteRecords = (inputs: RecordInputs, slicer: TimeSlicer) => Promise<boolean>

/** Returns a function that builds and writes the record of each mode whose inputs have changed. */
export const createRecordWriter = (
  bridge: WidgetBridge,
  onBuild: (record: WidgetRecord) => void,
): WriteRecords => {
  /** Identifies the inputs of each stored record. */
  const storedFingerprints = new Map<Mode, string>()
  let pendingWrite = Promise.resolve(true)

  const writeRecord = async (record: WidgetRecord, fingerprint: string): Promise<boolean> => {
    storedFingerprints.delete(record.mode)
    try {
      await bridge.writeRecord(record)
    } catch {
      return false
    }
    storedFingerprints.set(record.mode, fingerprint)
    return true
  }

  return async ({ pointsByMode, now, ...inputs }, slicer) => {
    // A superseded run may have a write in flight. It must land before this run compares or writes.
    await pendingWrite
    // `now` is left out: a record stays correct as time passes, until `coverageEnd` moves.
    const sharedFingerprint = JSON.stringify(inputs)
    let succeeded = true
    for (const mode of MODES) {
      const points = pointsByMode[mode]
      const fingerprint = points.length > 0 ? sharedFingerprint + JSON.stringify(points) : ''
      if (storedFingerprints.get(mode) === fingerprint) continue
      const record = await slicer.runTask(buildWidgetRecord({ ...inputs, mode, points, now }))
      await slicer.checkpoint()
      onBuild(record)
      pendingWrite = writeRecord(record, fingerprint)
      succeeded = (await pendingWrite) && succeeded
    }
    return succeeded
  }
}
