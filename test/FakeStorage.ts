import type { KeyValueStorage } from '@/services/Services'

/** In-memory storage whose reads and writes can be made to fail. */
export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>()
  failsReads = false
  failsWrites = false

  async getItem(key: string): Promise<string | null> {
    if (this.failsReads) throw new Error(`getItem(${key}) failed because failsReads is true`)
    return this.items.get(key) ?? null
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsWrites) throw new Error(`setItem(${key}) failed because failsWrites is true`)
    this.items.set(key, value)
  }

  async removeItem(key: string): Promise<void> {
    if (this.failsWrites) throw new Error(`removeItem(${key}) failed because failsWrites is true`)
    this.items.delete(key)
  }
}
