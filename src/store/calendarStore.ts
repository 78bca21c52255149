import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { CalendarGateway } from '@/services/CalendarGateway'
import type { AccessResult, AccessStatus, CalendarRef } from '@/types/calendar'
import { getSelectedCalendars, reconcileSelection } from '@/utils/calendarSelection'
import { loadCalendars } from './eventLoader'
import type { SettingsState } from './settingsStore'

export interface CalendarState {
  /** Null until the first read. */
  access: AccessStatus | null
  /** After `failed`, `calendars` holds the last successful read. */
  status: 'loading' | 'ready' | 'failed'
  calendars: readonly CalendarRef[]
  selectedCalendars: readonly CalendarRef[]
  /** Increases whenever previously loaded events may be outdated. */
  revision: number
  /** Reads the access status and the calendars. Never rejects. */
  refreshCalendars: () => Promise<void>
  /** Prompts if the system allows it, then refreshes. A failed request resolves as `denied`. */
  requestAccess: () => Promise<AccessResult>
}

/** False until the access status has been read. */
export const isAccessMissing = (access: CalendarState['access']): boolean =>
  access !== null && access !== 'full'

export const createCalendarStore = (
  gateway: CalendarGateway,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<CalendarState> =>
  createStore((set, get) => {
    let latestRequestId = 0

    const setCalendars = (access: AccessStatus, calendars: CalendarRef[]) => {
      const { settings, updateSettings } = settingsStore.getState()
      const selectedCalendars = getSelectedCalendars(calendars, settings)
      set({ access, status: 'ready', calendars, selectedCalendars, revision: get().revision + 1 })
      const selection = reconcileSelection(calendars, settings)
      if (JSON.stringify({ ...settings, ...selection }) !== JSON.stringify(settings)) {
        updateSettings(selection)
      }
    }

    const refreshCalendars = async () => {
      const requestId = ++latestRequestId
      try {
        const access = await gateway.getAccessStatus()
        if (requestId !== latestRequestId) return
        if (access !== 'full') return setCalendars(access, [])
        if (get().access !== 'full') set({ access, status: 'loading' })
        const calendars = await loadCalendars(gateway)
        if (requestId === latestRequestId) setCalendars(access, calendars)
      } catch {
        if (requestId === latestRequestId) set({ status: 'failed' })
      }
    }

    settingsStore.subscribe(({ settings }) => {
      const selectedCalendars = getSelectedCalendars(get().calendars, settings)
      if (shallow(selectedCalendars, get().selectedCalendars)) return
      set({ selectedCalendars, revision: get().revision + 1 })
    })

    return {
      access: null,
      status: 'loading',
      calendars: [],
      selectedCalendars: [],
      revision: 0,
      refreshCalendars,
      requestAccess: async () => {
        const result = await gateway.requestAccess().catch(() => 'denied' as const)
        await refreshCalendars()
        return result
      },
    }
  })
