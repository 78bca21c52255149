import { AppState } from 'react-native'
import type { CalendarGateway } from '@/services/CalendarGateway'
import { MINUTE_MS } from '@/utils/timeRange'
import type { AppStores } from './createAppStores'

export const CHANGE_DEBOUNCE_MS = 300

/**
 * Keeps the stores current with the clock, calendar changes and returns to the foreground.
 * Returns a function that stops it.
 */
export const startSystemSync = (stores: AppStores, gateway: CalendarGateway): (() => void) => {
  const { refreshCalendars } = stores.calendar.getState()
  const { refreshClock } = stores.clock.getState()
  let minuteTimer: ReturnType<typeof setTimeout> | undefined
  let changeTimer: ReturnType<typeof setTimeout> | undefined

  const restartClock = () => {
    refreshClock()
    clearTimeout(minuteTimer)
    minuteTimer = setTimeout(handleMinuteTick, MINUTE_MS - (Date.now() % MINUTE_MS))
  }

  const handleMinuteTick = () => {
    restartClock()
    if (stores.calendar.getState().status === 'failed') refreshCalendars()
  }

  const handleForeground = () => {
    restartClock()
    refreshCalendars()
  }

  const removeChangeListener = gateway.onChange(() => {
    clearTimeout(changeTimer)
    changeTimer = setTimeout(refreshCalendars, CHANGE_DEBOUNCE_MS)
  })
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') handleForeground()
  })
  handleForeground()

  return () => {
    clearTimeout(minuteTimer)
    clearTimeout(changeTimer)
    removeChangeListener()
    appStateSubscription.remove()
  }
}
