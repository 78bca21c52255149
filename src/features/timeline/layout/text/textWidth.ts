import { textStyles } from '@/theme/typography'
import fontMetrics from './fontMetrics.json'

/** A font at one size. `advances` is indexed by UTF-16 code unit, in thousandths of an em. */
export interface TextMetrics {
  advances: Uint16Array
  fontSize: number
  lineHeight: number
}

const TABLE_SIZE = 0x2100
const ELLIPSIS_CODE = 0x2026

/** Covers positive kerning and the rounding of glyph positions to pixels. */
const WIDTH_MARGIN_RATIO = 1.015
const WIDTH_MARGIN = 0.5

/**
 * Upper estimates for the characters that system fonts render, as [last code unit, advance].
 * A surrogate pair, which is usually an emoji, is counted at its high surrogate.
 */
const FALLBACK_ADVANCES = [
  [0x02ff, 750], // Extended Latin
  [0x036f, 0], // Combining marks
  [0x058f, 850], // Greek, Cyrillic, Armenian
  [0x05ff, 680], // Hebrew
  [0x08ff, 720], // Arabic
  [0x0b7f, 850], // Devanagari to Odia
  [0x0dff, 1150], // Tamil to Sinhala
  [0x0eff, 720], // Thai, Lao
  [0x200a, 1050],
  [0x200f, 0], // Joiners and direction marks
  [0x2bff, 1400], // Symbols, many of them rendered as emoji
  [0xd7ff, 1050], // CJK, kana, Hangul
  [0xdbff, 1450], // High surrogates
  [0xdfff, 0], // Low surrogates
  [0xfdff, 1100],
  [0xfe0f, 400], // Variation selectors, which can widen a character into an emoji
  [0xffff, 1050],
]

const getFallbackAdvance = (code: number): number => {
  let index = 0
  while (code > FALLBACK_ADVANCES[index][0]) index++
  return FALLBACK_ADVANCES[index][1]
}

const createAdvanceTable = (fontName: keyof typeof fontMetrics): Uint16Array => {
  const table = new Uint16Array(TABLE_SIZE)
  for (const { first, advances } of fontMetrics[fontName]) table.set(advances, first)
  return table
}

const SEMI_BOLD_ADVANCES = createAdvanceTable('Inter-SemiBold')
const ADVANCES_BY_VARIANT = {
  label: SEMI_BOLD_ADVANCES,
  caption: createAdvanceTable('Inter-Medium'),
  captionStrong: SEMI_BOLD_ADVANCES,
}

export const getTextMetrics = (
  variant: keyof typeof ADVANCES_BY_VARIANT,
  fontScale: number,
): TextMetrics => ({
  advances: ADVANCES_BY_VARIANT[variant],
  fontSize: textStyles[variant].fontSize * fontScale,
  lineHeight: textStyles[variant].lineHeight * fontScale,
})

const toWidth = (advance: number, metrics: TextMetrics): number =>
  Math.ceil((advance / 1000) * metrics.fontSize * WIDTH_MARGIN_RATIO + WIDTH_MARGIN)

/** Returns a whole number of points in which `text` fits on one line. */
export const measureText = (text: string, metrics: TextMetrics): number => {
  const { advances } = metrics
  let advance = 0
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index)
    advance += advances[code] || getFallbackAdvance(code)
  }
  return toWidth(advance, metrics)
}

/** Returns the width of the first `characterCount` code points of `text` and an ellipsis. */
export const measurePrefix = (
  text: string,
  characterCount: number,
  metrics: TextMetrics,
): number => {
  let length = 0
  for (let count = 0; count < characterCount && length < text.length; count++) {
    length += (text.codePointAt(length) ?? 0) > 0xffff ? 2 : 1
  }
  return measureText(`${text.slice(0, length)}…`, metrics)
}

/** Returns the width of the longest prefix of `text` that fits `maxWidth` with an ellipsis. */
export const measureTruncatedText = (
  text: string,
  maxWidth: number,
  metrics: TextMetrics,
): number => {
  const { advances } = metrics
  const maxAdvance = Math.round(
    ((maxWidth - WIDTH_MARGIN) * 1000) / (metrics.fontSize * WIDTH_MARGIN_RATIO),
  )
  let advance = advances[ELLIPSIS_CODE]
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index)
    const nextAdvance = advance + (advances[code] || getFallbackAdvance(code))
    if (nextAdvance > maxAdvance) break
    advance = nextAdvance
  }
  return Math.min(maxWidth, toWidth(advance, metrics))
}
