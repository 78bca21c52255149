import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { SystemGateway } from '@/services/SystemGateway'
import type { RegionalSettings } from '@/types/time'
import { MINUTE_MS } from '@/utils/timeRange'

export interface ClockState {
  /** The start of the current minute. */
  now: number
  regional: RegionalSettings
  refreshClock: () => void
}

const getCurrentMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS

export const createClockStore = (system: SystemGateway): StoreApi<ClockState> =>
  createStore((set, get) => ({
    now: getCurrentMinute(),
    regional: system.getRegionalSettings(),
    refreshClock: () => {
      const previous = get().regional
      const current = system.getRegionalSettings()
      // A stable `regional` reference keeps memoised layouts valid across minute ticks.
      set({ now: getCurrentMinute(), regional: shallow(previous, current) ? previous : current })
    },
  }))
