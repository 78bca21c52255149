import { useCallback } from 'react'
import { useAppStores } from '@/store/appContext'
import type { CalendarRef } from '@/types/calendar'
import { toggleCalendars } from '@/utils/calendarSelection'
import { playHaptic } from '@/utils/haptics'

export type ToggleCalendars = (targets: readonly CalendarRef[]) => void

/** Returns a function with a stable identity, so that memoised rows skip unrelated changes. */
export const useToggleCalendars = (): ToggleCalendars => {
  const { calendar, settings } = useAppStores()
  return useCallback(
    targets => {
      settings.getState().updateSettings(toggleCalendars(calendar.getState(), targets))
      playHaptic('selection')
    },
    [calendar, settings],
  )
}
