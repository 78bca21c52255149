import { createStore, type StoreApi } from 'zustand'
import type { Mode } from '@/types/mode'
import type { DateKey } from '@/types/time'
import { getDateAt, getPeriod, shiftDate } from '@/utils/period'
import type { ClockState } from './clockStore'
import type { SettingsState } from './settingsStore'

/** The Timeline shows the period of `settings.lastMode` that includes `selectedDate`. */
export interface TimelineState {
  /** The date whose period is current; yesterday during the early hours of a night shift. */
  today: DateKey
  selectedDate: DateKey
  selectDate: (date: DateKey) => void
  /** Shows `date` in Day mode. */
  showDay: (date: DateKey) => void
  /** Shows the current period of `mode`, by default the mode already shown. */
  showToday: (mode?: Mode) => void
  shiftPeriod: (periodCount: number) => void
}

export const createTimelineStore = (
  clock: StoreApi<ClockState>,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<TimelineState> =>
  createStore((set, get) => {
    const getSettings = () => settingsStore.getState().settings

    const getToday = () => getDateAt(getSettings().lastMode, clock.getState().now, getSettings())

    const isSamePeriod = (first: DateKey, second: DateKey) => {
      const settings = getSettings()
      const mode = settings.lastMode
      return getPeriod(mode, first, settings).date === getPeriod(mode, second, settings).date
    }

    /** A Timeline on the current period follows the clock; one browsed elsewhere stays. */
    const updateToday = () => {
      const { today: previousToday, selectedDate } = get()
      const today = getToday()
      if (today === previousToday) return
      const followsClock =
        selectedDate === previousToday ||
        (isSamePeriod(selectedDate, previousToday) && !isSamePeriod(selectedDate, today))
      set({ today, selectedDate: followsClock ? today : selectedDate })
    }

    clock.subscribe(updateToday)
    settingsStore.subscribe(updateToday)

    return {
      today: getToday(),
      selectedDate: getToday(),
      selectDate: selectedDate => set({ selectedDate }),
      showDay: selectedDate => {
        settingsStore.getState().updateSettings({ lastMode: 'day' })
        set({ selectedDate })
      },
      showToday: mode => {
        if (mode) settingsStore.getState().updateSettings({ lastMode: mode })
        set({ selectedDate: get().today })
      },
      shiftPeriod: periodCount => {
        const { today, selectedDate } = get()
        const date = shiftDate(getSettings().lastMode, selectedDate, periodCount)
        set({ selectedDate: isSamePeriod(date, today) ? today : date })
      },
    }
  })
