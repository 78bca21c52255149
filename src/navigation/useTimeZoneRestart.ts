import { useEffect } from 'react'
import { useClockStore, useServices } from '@/store/appContext'

/**
 * Restarts JavaScript after the device has changed time zone, because Hermes keeps the old offset.
 * `isAllowed` is false while a form or a stroke is open, so that a restart loses no input.
 */
export const useTimeZoneRestart = (isAllowed: boolean): void => {
  const { system } = useServices()
  const timeZone = useClockStore(state => state.regional.timeZone)
  useEffect(() => {
    if (isAllowed && system.isTimeZoneStale()) system.restart()
  }, [system, isAllowed, timeZone])
}
