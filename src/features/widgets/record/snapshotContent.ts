import { darkColors, lightColors } from '@/theme/colors'
import { getVisibleColor } from '@/theme/contrast'
import type { TimelineEvent } from '@/types/calendar'
import type { StoredWidgetSnapshot, WidgetEvent, WidgetLayouts } from '@/types/widget'
import type { Steps } from '@/utils/steps'
import { encodeInstant, encodeTitle } from './encoding'
import { layOutHomeWidget } from './homeLayout'
import { layOutLockScreenWidget } from './lockScreenLayout'
import { formatSpokenTime, formatSummary, formatTimeText } from './snapshotText'
import type { Scene } from './types'

export type SnapshotContent = Pick<
  StoredWidgetSnapshot,
  'summary' | 'events' | 'listOrder' | 'layouts'
>

const encodeEvent = (event: TimelineEvent, scene: Scene): WidgetEvent => ({
  title: encodeTitle(event.title),
  color: event.color,
  lightColor: getVisibleColor(event.color, lightColors.widgetBackground),
  darkColor: getVisibleColor(event.color, darkColors.widgetBackground),
  start: encodeInstant(event.start),
  end: encodeInstant(event.end),
  allDay: event.allDay,
  timeText: formatTimeText(event, scene),
  spokenTime: formatSpokenTime(event, scene),
})

/** Events that last all day come last, because they would otherwise hold a row until midnight. */
const getListOrder = ({ events, day, period }: Scene): number[] => {
  const isListedLast = (index: number) => {
    const { allDay, start, end } = events[index]
    return (allDay && period.mode === 'day') || (start <= day.start && end >= day.end)
  }
  const indexes = events.map((_, index) => index)
  return [...indexes.filter(index => !isListedLast(index)), ...indexes.filter(isListedLast)]
}

export function* buildLayouts(scene: Scene, events: readonly WidgetEvent[]): Steps<WidgetLayouts> {
  return {
    small: yield* layOutHomeWidget(scene, 'small'),
    medium: yield* layOutHomeWidget(scene, 'medium'),
    large: yield* layOutHomeWidget(scene, 'large'),
    lockScreen: yield* layOutLockScreenWidget(scene, events),
  }
}

export function* buildSnapshotContent(scene: Scene): Steps<SnapshotContent> {
  const events = scene.events.map(event => encodeEvent(event, scene))
  const layouts = yield* buildLayouts(scene, events)
  return { summary: formatSummary(scene), events, listOrder: getListOrder(scene), layouts }
}
