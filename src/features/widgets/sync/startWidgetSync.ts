import { AppState } from 'react-native'
import { shallow } from 'zustand/shallow'
import type { AppStores } from '@/store/createAppStores'
import { toDateKey } from '@/utils/dateKey'
import { getWidgetUpdater, type WidgetServices } from './widgetUpdater'

/**
 * Android suspends timers when the app leaves the foreground. No input needs handling
 * then, so the update runs to its end instead of leaving outdated records.
 */
const waitForTimerOrBackground = (): Promise<void> =>
  new Promise(resolve => {
    if (AppState.currentState === 'background') return resolve()
    const resume = () => {
      clearTimeout(timer)
      subscription.remove()
      resolve()
    }
    const timer = setTimeout(resume, 0)
    const subscription = AppState.addEventListener('change', resume)
  })

/** The values whose change can alter a record. Browsing and switching modes change none. */
const getTriggers = ({ calendar, clock, drawing, settings }: AppStores): unknown[] => {
  const { selectedCalendarIds, dayStartHour, dayEndHour, endsNextDay, weekStart, hideDuplicates } =
    settings.getState().settings
  return [
    calendar.getState().revision,
    toDateKey(clock.getState().now),
    clock.getState().regional,
    drawing.getState().drawings,
    selectedCalendarIds,
    dayStartHour,
    dayEndHour,
    endsNextDay,
    weekStart,
    hideDuplicates,
  ]
}

/** Updates the widgets after each load and change, and retries a failure at each minute tick. */
export const startWidgetSync = (stores: AppStores, services: WidgetServices): (() => void) => {
  const updater = getWidgetUpdater(services)
  let triggers = getTriggers(stores)
  let isScheduled = false

  const scheduleUpdate = async () => {
    if (isScheduled) return
    isScheduled = true
    await waitForTimerOrBackground()
    isScheduled = false
    updater.getState().updateWidgets()
  }

  const handleStoreChange = () => {
    const previousTriggers = triggers
    triggers = getTriggers(stores)
    if (!shallow(previousTriggers, triggers)) scheduleUpdate()
  }

  const cleanups = [
    updater.getState().attachHost({
      loadUserState: async () => ({
        settings: stores.settings.getState().settings,
        drawings: stores.drawing.getState().drawings,
      }),
      pause: waitForTimerOrBackground,
    }),
    ...[stores.calendar, stores.clock, stores.drawing, stores.settings].map(store =>
      store.subscribe(handleStoreChange),
    ),
    stores.clock.subscribe(() => {
      if (updater.getState().hasFailed) scheduleUpdate()
    }),
  ]
  scheduleUpdate()
  return () => cleanups.forEach(cleanup => cleanup())
}
