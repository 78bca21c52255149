import { fonts } from '@/theme/typography'
import type { WidgetColors } from '@/theme/widgetColors'
import type { StoredWidgetSnapshot, WidgetLayout, WidgetList, WidgetText } from '@/types/widget'
import { getUpcomingEvents, isFinished } from './selectContent'

/** One line of text with its font and colour resolved. */
export interface TextBox extends Omit<WidgetText, 'role'> {
  fontFamily: string
  color: keyof WidgetColors
}

const ROLE_STYLES = {
  header: { fontFamily: fonts.bold, color: 'widgetHeader' },
  note: { fontFamily: fonts.semiBold, color: 'textSecondary' },
  scale: { fontFamily: fonts.medium, color: 'textSecondary' },
} as const

const TITLE_STYLE = { fontFamily: fonts.semiBold, color: 'textPrimary' } as const

export const toTextBox = ({ role, ...text }: WidgetText): TextBox => ({
  ...text,
  ...ROLE_STYLES[role],
})

const getListBoxes = (
  list: WidgetList,
  fontSize: number,
  snapshot: StoredWidgetSnapshot | null,
  now: number,
): TextBox[] => {
  const events = snapshot ? getUpcomingEvents(snapshot, now) : []
  if (events.length === 0) return list.emptyTexts.map(toTextBox)
  return events.flatMap(({ timeText, title }, index): TextBox[] => {
    const { timeRect, titleRect } = list.rows[index]
    return [
      { ...ROLE_STYLES.scale, text: timeText, rect: timeRect, fontSize, align: 'left' },
      { ...TITLE_STYLE, text: title, rect: titleRect, fontSize, align: 'left' },
    ]
  })
}

/** `snapshot` is null for the fallback. */
export const getTextBoxes = (
  { labels, texts, list, fontSize }: WidgetLayout,
  snapshot: StoredWidgetSnapshot | null,
  now: number,
): TextBox[] => {
  const events = snapshot?.events ?? []
  const labelBoxes = labels.map(({ event, rect, align }): TextBox => {
    const style = isFinished(events[event], now) ? ROLE_STYLES.note : TITLE_STYLE
    return { ...style, text: events[event].title, rect, fontSize, align }
  })
  const listBoxes = list ? getListBoxes(list, fontSize, snapshot, now) : []
  return [...labelBoxes, ...texts.map(toTextBox), ...listBoxes]
}
