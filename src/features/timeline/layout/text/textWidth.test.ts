import { getShapedWidth } from '../../../../../test/workloads/readableLabels'
import { getTextMetrics, measurePrefix, measureText, measureTruncatedText } from './textWidth'

const METRICS = getTextMetrics('label', 1)

describe('measureText', () => {
  it.each([
    'Dentist',
    'WWW Quarterly review',
    'effort trt rft',
    'Zahnärztin – Größe',
    'Встреча',
    'Họp nhóm',
    '1:1 (10:30)',
  ])('is a little over the shaped width of "%s"', text => {
    const shapedWidth = getShapedWidth(text, 13)
    expect(measureText(text, METRICS)).toBeGreaterThan(shapedWidth)
    expect(measureText(text, METRICS)).toBeLessThan(1.06 * shapedWidth + 2)
  })

  it.each([
    ['春节假期', 4],
    ['회의', 2],
    ['🎂🎉', 2.7],
    ['❤️', 1.35],
    ['اجتماع', 3.6],
  ])('gives "%s" at least %d font sizes', (text, minWidthInEms) => {
    expect(measureText(text, METRICS)).toBeGreaterThanOrEqual(13 * minWidthInEms)
  })

  it('follows the font scale', () => {
    expect(measureText('Design review', getTextMetrics('label', 2))).toBeGreaterThan(
      getShapedWidth('Design review', 26),
    )
  })
})

describe('measurePrefix', () => {
  it('counts a surrogate pair as one character', () => {
    expect(measurePrefix('🎂🎉🎈', 2, METRICS)).toBe(measureText('🎂🎉…', METRICS))
  })
})

describe('measureTruncatedText', () => {
  it('ends at the last whole character', () => {
    const expectedWidth = measureText('Quarterl…', METRICS)
    expect(measureTruncatedText('Quarterly review', expectedWidth + 3, METRICS)).toBe(expectedWidth)
  })
})
