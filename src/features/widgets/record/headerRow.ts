import type { TimelineEvent } from '@/types/calendar'
import type { Rect } from '@/types/geometry'
import type { WidgetLayout, WidgetText } from '@/types/widget'
import { encodeCircle, encodeRect } from './encoding'
import { measureHeaderWidth, measureNameWidth } from './textWidth'
import type { Scene } from './types'

const GAP = 6
const DOT_RADIUS = 3
const DOT_ADVANCE = 2 * DOT_RADIUS + 3

/** A second name is shown only if each has this much space. */
const MIN_NAME_WIDTH = 80
const MAX_NAME_COUNT = 2

type HeaderRow = Pick<WidgetLayout, 'texts' | 'dots' | 'labels'>

/** Tells that the widget omits events, so that the rest of the line does not read as free time. */
const formatOverflow = (scene: Scene, unnamedCount: number, hasNames: boolean): string | null => {
  const count = scene.omittedCount + unnamedCount
  if (count === 0) return null
  if (scene.period.mode !== 'day') {
    return scene.period.mode === 'week' ? 'Next events' : 'Highlights'
  }
  return hasNames ? `+${count}` : `+${count} more`
}

/** Places `events` so that the last name ends at the right edge of `rect`. */
const placeNames = (
  scene: Scene,
  events: TimelineEvent[],
  rect: Rect,
  fontSize: number,
): Omit<HeaderRow, 'texts'> => {
  const maxWidth = (rect.width + GAP) / events.length - GAP - DOT_ADVANCE
  const widths = events.map(event => Math.min(maxWidth, measureNameWidth(event.title, fontSize)))
  const names = events.map((event, index) => {
    const advance = widths.slice(index).reduce((sum, width) => sum + width + GAP + DOT_ADVANCE, 0)
    const x = rect.x + rect.width - advance + GAP
    return { event: scene.events.indexOf(event), x, width: widths[index] }
  })
  return {
    dots: names.map(({ event, x }) => ({
      event,
      circle: encodeCircle({ x: x + DOT_RADIUS, y: rect.y + rect.height / 2 }, DOT_RADIUS),
    })),
    labels: names.map(({ event, x, width }) => ({
      event,
      rect: encodeRect({ ...rect, x: x + DOT_ADVANCE, width }),
      align: 'left',
    })),
  }
}

/** Lays out the period's name, `focusEvents`, Day mode's all-day events and a count of the rest. */
export const layOutHeaderRow = (
  scene: Scene,
  focusEvents: readonly TimelineEvent[],
  rect: Rect,
  fontSize: number,
): HeaderRow => {
  if (scene.header === null) return { texts: [], dots: [], labels: [] }

  const header = scene.header.toUpperCase()
  const headerWidth = measureHeaderWidth(header, fontSize)
  const freeWidth = rect.width - headerWidth - GAP
  const nameCapacity = Math.min(MAX_NAME_COUNT, Math.max(1, Math.floor(freeWidth / MIN_NAME_WIDTH)))
  const allDayEvents = scene.period.mode === 'day' ? scene.events.filter(event => event.allDay) : []
  const namedEvents = [...focusEvents, ...allDayEvents].slice(0, nameCapacity)
  const unnamedCount = allDayEvents.filter(event => !namedEvents.includes(event)).length
  const overflow = formatOverflow(scene, unnamedCount, namedEvents.length > 0)

  const texts: WidgetText[] = [
    {
      text: header,
      role: 'header',
      fontSize,
      rect: encodeRect({ ...rect, width: headerWidth }),
      align: 'left',
    },
  ]
  const overflowWidth = overflow === null ? 0 : measureNameWidth(overflow, fontSize) + GAP / 2
  if (overflow !== null && overflowWidth <= freeWidth) {
    const overflowRect = { ...rect, x: rect.x + rect.width - overflowWidth, width: overflowWidth }
    texts.push({
      text: overflow,
      role: 'note',
      fontSize,
      rect: encodeRect(overflowRect),
      align: 'right',
    })
  }
  const namesRect = { ...rect, x: rect.x + headerWidth + GAP, width: freeWidth - overflowWidth }
  return { texts, ...placeNames(scene, namedEvents, namesRect, fontSize) }
}
