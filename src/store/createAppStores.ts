import type { StoreApi } from 'zustand'
import type { Services } from '@/services/Services'
import { createCalendarStore, type CalendarState } from './calendarStore'
import { createClockStore, type ClockState } from './clockStore'
import { createDrawingStore, type DrawingState } from './drawingStore'
import { createEventCacheStore, type EventCacheState } from './eventCacheStore'
import { createNoticeStore, type NoticeState } from './noticeStore'
import { createSettingsStore, type SettingsState } from './settingsStore'
import { createTimelineStore, type TimelineState } from './timelineStore'

export interface AppStores {
  calendar: StoreApi<CalendarState>
  clock: StoreApi<ClockState>
  drawing: StoreApi<DrawingState>
  eventCache: StoreApi<EventCacheState>
  notice: StoreApi<NoticeState>
  settings: StoreApi<SettingsState>
  timeline: StoreApi<TimelineState>
}

export const createAppStores = (services: Services): AppStores => {
  const notice = createNoticeStore()
  const clock = createClockStore(services.system)
  const settings = createSettingsStore(services.storage, clock, notice)
  const calendar = createCalendarStore(services.calendar, settings)
  return {
    calendar,
    clock,
    drawing: createDrawingStore(services.storage),
    eventCache: createEventCacheStore(services.calendar, calendar),
    notice,
    settings,
    timeline: createTimelineStore(clock, settings),
  }
}

/** Loads the settings and drawings. Rejects when a storage read fails. */
export const loadStoredState = async (stores: AppStores): Promise<void> => {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.drawing.getState().loadDrawings(),
  ])
}
