import { getAppLayoutStyle } from '@/features/timeline/layout/layoutStyle'
import { getPriorityTime } from '@/features/timeline/layout/priorityTime'
import type { TimelineLayoutInput } from '@/features/timeline/layout/types'
import type { Mode } from '@/types/mode'
import { FORMAT_OPTIONS } from '../builders'
import { createDrawingPoints, type DrawingName } from './drawings'
import { generateEvents, getWorkloadPeriod } from './events'

/** The current time of every workload, as a fraction of its period. */
export const NOW_FRACTION = 0.4

/** Returns the Timeline's input on a phone, with generated events. */
export const createLayoutInput = (
  drawingName: DrawingName,
  mode: Mode,
  eventCount: number,
  seed: number,
): TimelineLayoutInput => {
  const period = getWorkloadPeriod(mode)
  const events = generateEvents(period, eventCount, seed)
  const now = period.start + NOW_FRACTION * (period.end - period.start)
  return {
    points: createDrawingPoints(drawingName),
    fit: 'bounds',
    period,
    events,
    viewport: { width: 390, height: 520 },
    priorityTime: getPriorityTime(events, period, now),
    style: getAppLayoutStyle(1),
    formatOptions: FORMAT_OPTIONS,
  }
}
