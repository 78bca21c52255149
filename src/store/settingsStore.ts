import { createStore, type StoreApi } from 'zustand'
import type { KeyValueStorage } from '@/services/Services'
import type { Settings } from '@/types/settings'
import type { ClockState } from './clockStore'
import type { NoticeState } from './noticeStore'
import { applyDefaults, readSettings, writeSettings, type StoredSettings } from './settingsRecord'

export interface SettingsState {
  settings: Settings
  /** Rejects when the storage read fails. */
  loadSettings: () => Promise<void>
  /** Applies `changes` at once. A failed write shows a notice that offers a retry. */
  updateSettings: (changes: Partial<Settings>) => void
}

export const createSettingsStore = (
  storage: KeyValueStorage,
  clock: StoreApi<ClockState>,
  notices: StoreApi<NoticeState>,
): StoreApi<SettingsState> =>
  createStore(set => {
    let stored: StoredSettings | null = null

    const getSettings = () => applyDefaults(stored ?? {}, clock.getState().regional.firstWeekday)

    const updateSettings = (changes: Partial<Settings>) => {
      if (!stored) throw new Error('updateSettings requires a successful loadSettings call')
      stored = { ...stored, ...changes }
      set({ settings: getSettings() })
      writeSettings(storage, stored).catch(() =>
        notices.getState().showNotice({
          text: 'Your settings couldn’t be saved.',
          action: { label: 'Try again', onPress: () => updateSettings({}) },
        }),
      )
    }

    clock.subscribe((current, previous) => {
      if (current.regional !== previous.regional) set({ settings: getSettings() })
    })

    return {
      settings: getSettings(),
      loadSettings: async () => {
        stored = await readSettings(storage)
        set({ settings: getSettings() })
      },
      updateSettings,
    }
  })
