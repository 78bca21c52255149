import {
  WIDGET_FORMAT_VERSION,
  type StoredWidgetSnapshot,
  type WidgetEvent,
  type WidgetFallback,
  type WidgetRecord,
} from '@/types/widget'
import { OPEN_TO_DRAW, OPEN_TO_REFRESH } from '../record/snapshotText'
import { getUtcOffsetMinutes } from '../utcOffset'
import { UPCOMING_EVENT_COUNT } from '../widgetSizes'

// The Swift and Kotlin widgets implement the same rules, and are tested against their results.

export type WidgetContent =
  | { kind: 'snapshot'; points: WidgetRecord['points']; snapshot: StoredWidgetSnapshot }
  | { kind: 'fallback'; points: WidgetRecord['points']; fallback: WidgetFallback }
  | { kind: 'placeholder'; text: string }

const isValidAt = (snapshot: StoredWidgetSnapshot, now: number): boolean => {
  const validFrom = Date.parse(snapshot.validFrom)
  return (
    validFrom <= now &&
    now < Date.parse(snapshot.validUntil) &&
    getUtcOffsetMinutes(validFrom) === snapshot.utcOffsetMinutes
  )
}

export const selectContent = (record: WidgetRecord | null, now: number): WidgetContent => {
  if (record === null) return { kind: 'placeholder', text: OPEN_TO_DRAW }
  if (record.version !== WIDGET_FORMAT_VERSION) {
    return { kind: 'placeholder', text: OPEN_TO_REFRESH }
  }
  const { points, fallback } = record
  if (fallback === null || points.length < 2) return { kind: 'placeholder', text: OPEN_TO_DRAW }
  const snapshot = record.snapshots.find(candidate => isValidAt(candidate, now))
  return snapshot ? { kind: 'snapshot', points, snapshot } : { kind: 'fallback', points, fallback }
}

export const isFinished = (event: WidgetEvent, now: number): boolean => Date.parse(event.end) <= now

export const getUpcomingEvents = (snapshot: StoredWidgetSnapshot, now: number): WidgetEvent[] =>
  snapshot.listOrder
    .map(index => snapshot.events[index])
    .filter(event => !isFinished(event, now))
    .slice(0, UPCOMING_EVENT_COUNT)

export const describeContent = (content: WidgetContent, now: number): string => {
  if (content.kind === 'placeholder') return content.text
  if (content.kind === 'fallback') return content.fallback.summary
  const events = getUpcomingEvents(content.snapshot, now)
  return [
    content.snapshot.summary,
    ...events.map(event => `${event.title}, ${event.spokenTime}`),
  ].join('. ')
}
