import type { TimelineEvent } from '@/types/calendar'
import type { Rect, Size } from '@/types/geometry'
import type { WidgetLayout, WidgetText } from '@/types/widget'
import type { Steps } from '@/utils/steps'
import { WIDGET_DIMENSIONS, type HomeWidgetSize } from '../widgetSizes'
import { decodeRect } from './encoding'
import { layOutHeaderRow } from './headerRow'
import { FONT_SIZES, layOutLine } from './layOutLine'
import type { Scene } from './types'

/** Keeps the header and the note clear of the widget's rounded corners. */
const TEXT_INSET = 14
const ROW_HEIGHT = 16
const HEADER_TOP = 10
const NOTE_OFFSET = 28
const NOTE_FONT_SIZE = 12
const LINE_INSETS: Record<HomeWidgetSize, number> = { small: 7, medium: 8, large: 12 }

const decodeTextRect = (text: WidgetText): Rect => decodeRect(text.rect)

/** Returns `text` as the note in the bottom right corner of a home widget. */
export const layOutNote = (text: string, { width, height }: Size): WidgetText => ({
  text,
  role: 'note',
  fontSize: NOTE_FONT_SIZE,
  rect: [TEXT_INSET, height - NOTE_OFFSET, width - 2 * TEXT_INSET, ROW_HEIGHT],
  align: 'right',
})

const getUnlabelledFocusEvents = (scene: Scene, layout: WidgetLayout): TimelineEvent[] =>
  scene.focusEvents.filter(
    event => !layout.labels.some(label => scene.events[label.event] === event),
  )

/** A focus event that has no space for a label beside the line is named in the header row. */
export function* layOutHomeWidget(scene: Scene, size: HomeWidgetSize): Steps<WidgetLayout> {
  const { width, height } = WIDGET_DIMENSIONS[size]
  const inset = LINE_INSETS[size]
  const lineRect = { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset }
  const headerRect = {
    x: TEXT_INSET,
    y: HEADER_TOP,
    width: width - 2 * TEXT_INSET,
    height: ROW_HEIGHT,
  }
  const notes = scene.note === null ? [] : [layOutNote(scene.note, { width, height })]

  let headerRow = layOutHeaderRow(scene, [], headerRect, FONT_SIZES[size])
  const headerRects =
    headerRow.labels.length > 0 ? [headerRect] : headerRow.texts.map(decodeTextRect)
  let layout = yield* layOutLine(scene, size, lineRect, [
    ...headerRects,
    ...notes.map(decodeTextRect),
  ])
  if (getUnlabelledFocusEvents(scene, layout).length > 0) {
    layout = yield* layOutLine(scene, size, lineRect, [headerRect])
    headerRow = layOutHeaderRow(
      scene,
      getUnlabelledFocusEvents(scene, layout),
      headerRect,
      FONT_SIZES[size],
    )
  }
  return {
    ...layout,
    dots: [...layout.dots, ...headerRow.dots],
    labels: [...layout.labels, ...headerRow.labels],
    texts: [...headerRow.texts, ...layout.texts, ...notes],
  }
}
