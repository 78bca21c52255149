import { getPriorityTime } from '@/features/timeline/layout/priorityTime'
import type { TimelineEvent } from '@/types/calendar'
import type { Period, TimeRange } from '@/types/time'
import {
  WIDGET_FORMAT_VERSION,
  type StoredWidgetSnapshot,
  type WidgetFallback,
  type WidgetRecord,
} from '@/types/widget'
import { getDateRange, toDateKey } from '@/utils/dateKey'
import { getPeriodAt } from '@/utils/period'
import type { Steps } from '@/utils/steps'
import { overlapsRange } from '@/utils/timeRange'
import { getUtcOffsetMinutes } from '../utcOffset'
import { encodeInstant } from './encoding'
import { selectDayEvents, selectPeriodEvents } from './selectEvents'
import { buildLayouts, buildSnapshotContent } from './snapshotContent'
import {
  formatPeriodName,
  getEmptyNote,
  OPEN_TO_ALLOW_ACCESS,
  OPEN_TO_REFRESH,
} from './snapshotText'
import { findSplitTime } from './splitTime'
import type { Scene, WidgetRecordInput } from './types'

/** Bounds the record for the widget's memory limit. Beyond it, the record expires early. */
const MAX_SNAPSHOT_COUNT = 150

/** Instants have no fractional seconds; rounding down could end a snapshot before it starts. */
const roundUpToSecond = (time: number): number => Math.ceil(time / 1000) * 1000

const getDay = (period: Period, time: number): TimeRange =>
  period.mode === 'day' ? period.extent : getDateRange(toDateKey(time))

/** Returns the events of the day or, in the longer modes, of the period from `day` on. */
const getCandidates = (
  events: readonly TimelineEvent[],
  period: Period,
  day: TimeRange,
): TimelineEvent[] => {
  if (period.mode !== 'day') {
    const remainder = { start: day.start, end: period.end }
    return events.filter(event => overlapsRange(event, remainder))
  }
  return events.filter(event => overlapsRange(event, event.allDay ? period.extent : period))
}

function* buildSnapshot(input: WidgetRecordInput, time: number): Steps<StoredWidgetSnapshot> {
  const { mode, points, formatOptions } = input
  const period = getPeriodAt(mode, time, input.settings)
  const day = getDay(period, time)
  const candidates = getCandidates(input.events, period, day)
  const emptyNote = input.hasAccess ? getEmptyNote(period, day.start) : OPEN_TO_ALLOW_ACCESS
  const selection =
    mode === 'day'
      ? selectDayEvents(candidates, time)
      : yield* selectPeriodEvents(candidates, period, day.start, time)
  yield
  const scene: Scene = {
    ...selection,
    points,
    period,
    day,
    formatOptions,
    priorityTime: getPriorityTime(selection.events, period, time),
    header: formatPeriodName(period, formatOptions),
    note: candidates.length === 0 ? emptyNote : null,
  }
  const content = yield* buildSnapshotContent(scene)
  const splitTime =
    mode === 'day' ? findSplitTime(candidates, scene, content.layouts, time) : Infinity
  // The first snapshot is backdated, so that a clock correction does not invalidate it.
  const validFrom = time === input.now ? day.start : time
  return {
    mode,
    periodStart: encodeInstant(period.start),
    periodEnd: encodeInstant(period.end),
    generatedAt: encodeInstant(input.now),
    validFrom: encodeInstant(validFrom),
    validUntil: encodeInstant(roundUpToSecond(Math.min(splitTime, day.end, input.coverageEnd))),
    utcOffsetMinutes: getUtcOffsetMinutes(validFrom),
    ...content,
  }
}

function* buildFallback({ mode, points, now, ...input }: WidgetRecordInput): Steps<WidgetFallback> {
  const period = getPeriodAt(mode, now, input.settings)
  const scene: Scene = {
    events: [],
    focusEvents: [],
    omittedCount: 0,
    points,
    period,
    day: period.extent,
    formatOptions: input.formatOptions,
    priorityTime: period.end,
    header: null,
    note: OPEN_TO_REFRESH,
  }
  return { summary: OPEN_TO_REFRESH, layouts: yield* buildLayouts(scene, []) }
}

/** Builds the record of one mode, with snapshots from `input.now` to `input.coverageEnd`. */
export function* buildWidgetRecord(input: WidgetRecordInput): Steps<WidgetRecord> {
  const { mode, points, now, coverageEnd } = input
  const header = { version: WIDGET_FORMAT_VERSION, mode, generatedAt: encodeInstant(now), points }
  if (points.length === 0) return { ...header, snapshots: [], fallback: null }

  const snapshots: StoredWidgetSnapshot[] = []
  let time = now
  while (time < coverageEnd && snapshots.length < MAX_SNAPSHOT_COUNT) {
    const snapshot = yield* buildSnapshot(input, time)
    snapshots.push(snapshot)
    time = Date.parse(snapshot.validUntil)
  }
  return { ...header, snapshots, fallback: yield* buildFallback(input) }
}
