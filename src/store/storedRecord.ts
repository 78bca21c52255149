import * as v from 'valibot'
import type { KeyValueStorage } from '@/services/Services'

const FORMAT_VERSION = 1

const recordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), value: v.unknown() }),
)

/** Resolves with undefined for a missing or corrupt record. Rejects when the read itself fails. */
export const readRecord = async (storage: KeyValueStorage, key: string): Promise<unknown> => {
  const result = v.safeParse(recordSchema, await storage.getItem(key))
  return result.success ? result.output.value : undefined
}

export const writeRecord = (storage: KeyValueStorage, key: string, value: object): Promise<void> =>
  storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))
