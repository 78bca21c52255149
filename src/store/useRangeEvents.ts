import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import type { TimelineEvent } from '@/types/calendar'
import type { TimeRange } from '@/types/time'
import { getVisibleEvents } from '@/utils/timelineEvents'
import { useAppStores, useCalendarStore, useSettingsStore } from './appContext'
import { type CalendarState, isAccessMissing } from './calendarStore'
import { getRangeKey, type CacheEntry } from './eventCacheStore'

/** Only `ready` means that a range without events is free. */
export type RangeStatus = CacheEntry['status'] | 'loading' | 'noAccess' | 'noCalendars'

export interface RangeEvents {
  status: RangeStatus
  /** Sorted by start. During a reload and after `failed`, the last loaded events. */
  events: readonly TimelineEvent[]
}

const getRangeStatus = (state: CalendarState, entry: CacheEntry | undefined): RangeStatus => {
  if (isAccessMissing(state.access)) return 'noAccess'
  if (state.status !== 'ready') return state.status
  if (state.selectedCalendars.length === 0) return 'noCalendars'
  return entry?.status ?? 'loading'
}

/** Returns the visible events that overlap `range`, and keeps them current. */
export const useRangeEvents = ({ start, end }: TimeRange): RangeEvents => {
  const { clock, eventCache } = useAppStores()
  const entry = useStore(eventCache, state => state.entries.get(getRangeKey({ start, end })))
  const status = useCalendarStore(state => getRangeStatus(state, entry))
  const revision = useCalendarStore(state => state.revision)
  const selectedCalendars = useCalendarStore(state => state.selectedCalendars)
  const hideDuplicates = useSettingsStore(state => state.settings.hideDuplicates)

  useEffect(() => {
    eventCache.getState().loadRange({ start, end })
  }, [eventCache, start, end, revision])

  // A failed read is retried on each clock tick.
  useEffect(() => {
    if (status !== 'failed') return
    return clock.subscribe(() => eventCache.getState().loadRange({ start, end }))
  }, [clock, eventCache, start, end, status])

  const loadedEvents = entry?.events
  const events = useMemo(
    () => getVisibleEvents(loadedEvents ?? [], selectedCalendars, hideDuplicates),
    [loadedEvents, selectedCalendars, hideDuplicates],
  )
  return { status, events }
}
