import { useEffect } from 'react'
import { useClockStore, useServices } from './appContext'

/** Restarts JavaScript after the device has changed time zone, because Hermes keeps the old one. */
export const useTimeZoneRestart = (): void => {
  const { system } = useServices()
  const timeZone = useClockStore(state => state.regional.timeZone)
  useEffect(() => {
    if (system.isTimeZoneStale()) system.requestRestart()
  }, [system, timeZone])
}

/** Postpones that restart while the calling screen, which holds unsaved input, is mounted. */
export const useRestartBlock = (): void => {
  const { system } = useServices()
  useEffect(() => system.blockRestart(), [system])
}
