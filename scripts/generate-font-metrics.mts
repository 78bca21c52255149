// Writes the advance widths that the timeline layout measures text with.
// Run `npx tsx scripts/generate-font-metrics.mts` after replacing a font in assets/fonts.
import { writeFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { type Font, openSync } from 'fontkit'
import { format, resolveConfig } from 'prettier'

const FONT_NAMES = ['Inter-Medium', 'Inter-SemiBold']

/** Inclusive code point ranges: Latin, Greek, Cyrillic, Vietnamese, punctuation and currencies. */
const RANGES = [
  [0x20, 0x17f],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
]

const resolvePath = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url))

/** Returns the advance in thousandths of an em, or 0 when `font` has no glyph for `codePoint`. */
const getAdvance = (font: Font, codePoint: number): number =>
  font.hasGlyphForCodePoint(codePoint)
    ? Math.ceil((1000 * font.glyphForCodePoint(codePoint).advanceWidth) / font.unitsPerEm)
    : 0

const readRanges = (fontName: string) => {
  const font = openSync(resolvePath(`assets/fonts/${fontName}.ttf`)) as Font
  return RANGES.map(([first, last]) => ({
    first,
    advances: Array.from({ length: last - first + 1 }, (_, index) =>
      getAdvance(font, first + index),
    ),
  }))
}

const filepath = resolvePath('src/features/timeline/layout/text/fontMetrics.json')
const metrics = Object.fromEntries(FONT_NAMES.map(fontName => [fontName, readRanges(fontName)]))
const options = await resolveConfig(filepath)
await writeFile(filepath, await format(JSON.stringify(metrics), { ...options, filepath }))
