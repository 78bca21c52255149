import { useEffect } from 'react'
import { useAppStores, useCalendarStore } from '@/store/appContext'
import type { Period } from '@/types/time'
import { getAdjacentPeriod, getPeriod } from '@/utils/period'
import { usePeriodSettings } from './useSelectedPeriod'

/** A year is too large to read without a sign that it will be shown. */
const PREFETCHED_MODES = ['day', 'week', 'month'] as const

/** Once `period` has loaded, reads the periods that one tap leads to. */
export const usePrefetch = (period: Period, isLoaded: boolean): void => {
  const { eventCache, timeline } = useAppStores()
  const revision = useCalendarStore(state => state.revision)
  const settings = usePeriodSettings()

  useEffect(() => {
    if (!isLoaded) return
    const { selectedDate } = timeline.getState()
    const periods = [
      getAdjacentPeriod(period, 1, settings),
      getAdjacentPeriod(period, -1, settings),
      ...PREFETCHED_MODES.map(mode => getPeriod(mode, selectedDate, settings)),
    ]
    for (const { extent } of periods) eventCache.getState().loadRange(extent)
  }, [eventCache, timeline, period, settings, isLoaded, revision])
}
