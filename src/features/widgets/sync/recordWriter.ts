import type { WidgetBridge } from '@/services/WidgetBridge'
import { MODES, type Mode } from '@/types/mode'
import type { WidgetRecord } from '@/types/widget'
import { getPeriodAt } from '@/utils/period'
import type { Steps } from '@/utils/steps'
import { buildWidgetRecord } from '../record/buildWidgetRecord'
import type { WidgetRecordInput } from '../record/types'
import type { TimeSlicer } from './timeSlicer'

export type RecordInputs = Omit<WidgetRecordInput, 'mode' | 'points'> & {
  pointsByMode: Record<Mode, WidgetRecordInput['points']>
  timeZone: string
}

/** Resolves with false if a write failed. */
export type WriteRecords = (inputs: RecordInputs, slicer: TimeSlicer) => Promise<boolean>

const FINGERPRINT_STEP_EVENT_COUNT = 250

/** `now` is left out: a record stays correct as time passes, until `coverageEnd` moves. */
function* createFingerprint(input: WidgetRecordInput, timeZone: string): Steps<string> {
  const { points, events } = input
  if (points.length === 0) return ''
  let fingerprint = JSON.stringify({ ...input, timeZone, now: null, events: null })
  for (let index = 0; index < events.length; index += FINGERPRINT_STEP_EVENT_COUNT) {
    yield
    fingerprint += JSON.stringify(events.slice(index, index + FINGERPRINT_STEP_EVENT_COUNT))
  }
  return fingerprint
}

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

  return async ({ pointsByMode, timeZone, ...inputs }, slicer) => {
    // A superseded run may have a write in flight. It must land before this run compares or writes.
    await pendingWrite
    let succeeded = true
    for (const mode of MODES) {
      await slicer.pauseIfDue()
      const { end } = getPeriodAt(mode, inputs.coverageEnd, inputs.settings).extent
      const events = inputs.events.filter(event => event.start < end)
      const input = { ...inputs, mode, points: pointsByMode[mode], events }
      const fingerprint = await slicer.runTask(createFingerprint(input, timeZone))
      if (storedFingerprints.get(mode) === fingerprint) continue
      const record = await slicer.runTask(buildWidgetRecord(input))
      await slicer.pauseIfDue()
      onBuild(record)
      pendingWrite = writeRecord(record, fingerprint)
      succeeded = (await pendingWrite) && succeeded
    }
    return succeeded
  }
}
