import { useMemo } from 'react'
import { useShallow } from 'zustand/shallow'
import { useRegionalSettings, useSettingsStore, useTimelineStore } from '@/store/appContext'
import type { PeriodSettings } from '@/types/settings'
import type { Period } from '@/types/time'
import { getPeriod } from '@/utils/period'

export const usePeriodSettings = (): PeriodSettings =>
  useSettingsStore(
    useShallow(({ settings: { dayStartHour, dayEndHour, endsNextDay, weekStart } }) => ({
      dayStartHour,
      dayEndHour,
      endsNextDay,
      weekStart,
    })),
  )

/** Returns the period that the Timeline shows. Its identity is stable while its bounds are. */
export const useSelectedPeriod = (): Period => {
  const mode = useSettingsStore(state => state.settings.lastMode)
  const selectedDate = useTimelineStore(state => state.selectedDate)
  const settings = usePeriodSettings()
  // A change of time zone moves the bounds of the same date.
  useRegionalSettings()
  const { date, start, end, extent } = getPeriod(mode, selectedDate, settings)
  return useMemo(
    () => ({ mode, date, start, end, extent: { start: extent.start, end: extent.end } }),
    [mode, date, start, end, extent.start, extent.end],
  )
}
