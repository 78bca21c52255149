import type { WidgetEvent, WidgetLayout, WidgetListRow, WidgetText } from '@/types/widget'
import type { Steps } from '@/utils/steps'
import { UPCOMING_EVENT_COUNT, WIDGET_DIMENSIONS } from '../widgetSizes'
import { encodeRect } from './encoding'
import { layOutLine } from './layOutLine'
import { OPEN_TO_ALLOW_ACCESS } from './snapshotText'
import { measureTimeWidth } from './textWidth'
import type { Scene } from './types'

const { width: WIDTH, height: HEIGHT } = WIDGET_DIMENSIONS.lockScreen
const LINE_RECT = { x: 0, y: 2, width: 48, height: HEIGHT - 4 }
const LIST_LEFT = 52
const ROW_HEIGHT = 18
const COLUMN_GAP = 4

/** Returns the top of row `index` when `rowCount` rows are centred vertically. */
const getRowTop = (index: number, rowCount: number): number =>
  (HEIGHT - rowCount * ROW_HEIGHT) / 2 + index * ROW_HEIGHT

const layOutRows = (events: readonly WidgetEvent[], fontSize: number): WidgetListRow[] => {
  const timeWidth = Math.max(0, ...events.map(event => measureTimeWidth(event.timeText, fontSize)))
  const titleLeft = LIST_LEFT + timeWidth + COLUMN_GAP
  return Array.from({ length: UPCOMING_EVENT_COUNT }, (_, index) => {
    const row = { y: getRowTop(index, UPCOMING_EVENT_COUNT), height: ROW_HEIGHT }
    return {
      timeRect: encodeRect({ ...row, x: LIST_LEFT, width: timeWidth + COLUMN_GAP }),
      titleRect: encodeRect({ ...row, x: titleLeft, width: WIDTH - titleLeft }),
    }
  })
}

const getEmptyLines = ({ note, omittedCount, period }: Scene): string[] => {
  if (note === OPEN_TO_ALLOW_ACCESS) return ['Open to allow', 'access']
  if (note !== null) return [note]
  if (omittedCount > 0) return ['Open for more']
  return [period.mode === 'day' ? 'All done' : 'Nothing ahead']
}

const layOutEmptyTexts = (scene: Scene, fontSize: number): WidgetText[] => {
  const lines = [
    ...(scene.header === null ? [] : [{ text: scene.header, role: 'header' as const }]),
    ...getEmptyLines(scene).map(text => ({ text, role: 'note' as const })),
  ]
  return lines.map((line, index) => ({
    ...line,
    fontSize,
    rect: [LIST_LEFT, getRowTop(index, lines.length), WIDTH - LIST_LEFT, ROW_HEIGHT],
    align: 'left',
  }))
}

/** `events` are the encoded `scene.events`. */
export function* layOutLockScreenWidget(
  scene: Scene,
  events: readonly WidgetEvent[],
): Steps<WidgetLayout> {
  const layout = yield* layOutLine(scene, 'lockScreen', LINE_RECT)
  return {
    ...layout,
    list: {
      rows: layOutRows(events, layout.fontSize),
      emptyTexts: layOutEmptyTexts(scene, layout.fontSize),
    },
  }
}
