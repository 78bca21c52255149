import type { WidgetPolyline, WidgetSize, WidgetText } from '@/types/widget'
import { layOutNote } from '../record/homeLayout'
import { WIDGET_DIMENSIONS } from '../widgetSizes'

export const PLACEHOLDER_LINE_WIDTH = 2

export interface Placeholder {
  diagonal: WidgetPolyline
  note: WidgetText
}

/** What a widget shows without a usable record. */
export const layOutPlaceholder = (size: WidgetSize, text: string): Placeholder => {
  const { width, height } = WIDGET_DIMENSIONS[size]
  const note = layOutNote(text, { width, height })
  if (size === 'lockScreen') {
    return { diagonal: [8, 60, 52, 12], note: { ...note, rect: [60, 28, 100, 16], align: 'left' } }
  }
  return { diagonal: [0.15 * width, 0.85 * height, 0.85 * width, 0.15 * height], note }
}
