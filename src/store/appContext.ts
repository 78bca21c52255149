import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { Services } from '@/services/Services'
import type { RegionalSettings } from '@/types/time'
import type { CalendarState } from './calendarStore'
import type { ClockState } from './clockStore'
import type { AppStores } from './createAppStores'
import type { DrawingState } from './drawingStore'
import type { NoticeState } from './noticeStore'
import type { SettingsState } from './settingsStore'
import type { TimelineState } from './timelineStore'

export interface AppContextValue {
  services: Services
  stores: AppStores
}

export const AppContext = createContext<AppContextValue | null>(null)

const useAppContext = (): AppContextValue => {
  const value = useContext(AppContext)
  if (!value) throw new Error('AppContext has no provider above this component')
  return value
}

export const useServices = (): Services => useAppContext().services

export const useAppStores = (): AppStores => useAppContext().stores

export const useCalendarStore = <T>(selector: (state: CalendarState) => T): T =>
  useStore(useAppStores().calendar, selector)

export const useClockStore = <T>(selector: (state: ClockState) => T): T =>
  useStore(useAppStores().clock, selector)

export const useDrawingStore = <T>(selector: (state: DrawingState) => T): T =>
  useStore(useAppStores().drawing, selector)

export const useNoticeStore = <T>(selector: (state: NoticeState) => T): T =>
  useStore(useAppStores().notice, selector)

export const useSettingsStore = <T>(selector: (state: SettingsState) => T): T =>
  useStore(useAppStores().settings, selector)

export const useTimelineStore = <T>(selector: (state: TimelineState) => T): T =>
  useStore(useAppStores().timeline, selector)

export const useRegionalSettings = (): RegionalSettings => useClockStore(state => state.regional)
