import { getTextMetrics, measureText } from '@/features/timeline/layout/text/textWidth'

/** Inter Bold is at most this much wider than Inter SemiBold. */
const BOLD_WIDTH_RATIO = 1.05

/** Measures Inter SemiBold. */
export const measureNameWidth = (text: string, fontSize: number): number =>
  measureText(text, { ...getTextMetrics('label', 1), fontSize })

/** Measures Inter Medium. */
export const measureTimeWidth = (text: string, fontSize: number): number =>
  measureText(text, { ...getTextMetrics('caption', 1), fontSize })

export const measureHeaderWidth = (text: string, fontSize: number): number =>
  measureNameWidth(text, fontSize) * BOLD_WIDTH_RATIO
