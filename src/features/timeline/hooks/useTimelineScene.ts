import { useMemo } from 'react'
import { useClockStore, useRegionalSettings } from '@/store/appContext'
import { useFontScale } from '@/theme/useFontScale'
import type { Point, Size } from '@/types/geometry'
import { computeTimelineLayout } from '../layout/computeTimelineLayout'
import { getAppLayoutStyle } from '../layout/layoutStyle'
import { getPriorityTime } from '../layout/priorityTime'
import type { TimelineLayout, TimelineLayoutInput } from '../layout/types'

interface LayoutOptions extends Pick<TimelineLayoutInput, 'fit' | 'period' | 'events'> {
  points: readonly Point[] | null
  viewport: Size | null
}

/** A layout with the inputs that its rendering depends on. */
export interface TimelineScene extends Pick<TimelineLayoutInput, 'period' | 'priorityTime'> {
  layout: TimelineLayout
}

/** Returns null until `points` and `viewport` exist. A minute tick does not recompute it. */
export const useTimelineScene = ({
  points,
  fit,
  period,
  events,
  viewport,
}: LayoutOptions): TimelineScene | null => {
  const now = useClockStore(state => state.now)
  const priorityTime = useMemo(() => getPriorityTime(events, period, now), [events, period, now])
  const formatOptions = useRegionalSettings()
  const fontScale = useFontScale()

  return useMemo(() => {
    if (!points || !viewport) return null
    const style = getAppLayoutStyle(fontScale)
    const input = { points, fit, period, events, viewport, priorityTime, style, formatOptions }
    return { layout: computeTimelineLayout(input), period, priorityTime }
  }, [points, fit, period, events, viewport, priorityTime, fontScale, formatOptions])
}
