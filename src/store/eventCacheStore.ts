import { createStore, type StoreApi } from 'zustand'
import type { CalendarGateway } from '@/services/CalendarGateway'
import type { TimelineEvent } from '@/types/calendar'
import type { TimeRange } from '@/types/time'
import type { CalendarState } from './calendarStore'
import { loadEvents, MAX_EVENT_COUNT, TooManyEventsError } from './eventLoader'

export const MAX_CACHED_RANGE_COUNT = 16
/** Holds a full period, both of its neighbours and the Month sheet. */
const MAX_CACHED_EVENT_COUNT = 4 * MAX_EVENT_COUNT

export interface CacheEntry {
  status: 'ready' | 'failed' | 'tooMany'
  /** After `failed`, the events of the last successful read. */
  events: readonly TimelineEvent[]
  /** The `CalendarState.revision` at which the read started. */
  revision: number
}

export interface EventCacheState {
  /** Keyed by `getRangeKey`, least recently used first. */
  entries: ReadonlyMap<string, CacheEntry>
  /** Reads `range` unless it is current or already being read. Never rejects. */
  loadRange: (range: TimeRange) => Promise<void>
}

export const getRangeKey = (range: TimeRange): string => `${range.start}/${range.end}`

const insertEntry = (entries: EventCacheState['entries'], key: string, entry: CacheEntry) => {
  const retained = [...entries].filter(([otherKey]) => otherKey !== key)
  retained.push([key, entry])
  const countEvents = () => retained.reduce((sum, [, { events }]) => sum + events.length, 0)
  while (retained.length > MAX_CACHED_RANGE_COUNT || countEvents() > MAX_CACHED_EVENT_COUNT) {
    retained.shift()
  }
  return new Map(retained)
}

export const createEventCacheStore = (
  gateway: CalendarGateway,
  calendarStore: StoreApi<CalendarState>,
): StoreApi<EventCacheState> =>
  createStore((set, get) => {
    const pendingReads = new Set<string>()

    const storeEntry = (key: string, entry: CacheEntry) => {
      const { entries } = get()
      const isOutdated = entry.revision < (entries.get(key)?.revision ?? 0)
      if (isOutdated || calendarStore.getState().access !== 'full') return
      set({ entries: insertEntry(entries, key, entry) })
    }

    const loadRange = async (range: TimeRange) => {
      const { selectedCalendars, revision } = calendarStore.getState()
      const key = getRangeKey(range)
      const readKey = `${key}@${revision}`
      if (selectedCalendars.length === 0 || pendingReads.has(readKey)) return

      const cached = get().entries.get(key)
      if (cached?.revision === revision && cached.status !== 'failed') {
        // Storing the entry again marks it as recently used.
        return storeEntry(key, cached)
      }

      pendingReads.add(readKey)
      try {
        const events = await loadEvents(gateway, selectedCalendars, range)
        storeEntry(key, { status: 'ready', events, revision })
      } catch (error) {
        if (error instanceof TooManyEventsError) {
          storeEntry(key, { status: 'tooMany', events: [], revision })
        } else {
          storeEntry(key, {
            status: 'failed',
            events: get().entries.get(key)?.events ?? [],
            revision,
          })
        }
      } finally {
        pendingReads.delete(readKey)
      }
    }

    calendarStore.subscribe(({ access }) => {
      if (access !== 'full') set({ entries: new Map() })
    })

    return { entries: new Map(), loadRange }
  })
