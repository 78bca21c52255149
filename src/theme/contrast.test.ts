import { colord } from 'colord'
import fc from 'fast-check'
import { darkColors, lightColors } from './colors'
import { getVisibleColor } from './contrast'

const TEXT_ON_FILL = [
  ['textSecondary', 'background'],
  ['textSecondary', 'groupedBackground'],
  ['textSecondary', 'sheetCard'],
  ['textSecondary', 'warningFill'],
  ['accent', 'groupedBackground'],
  ['accent', 'accentFill'],
  ['accent', 'warningFill'],
  ['accentText', 'accent'],
  ['destructive', 'sheetCard'],
  ['destructive', 'sheetBackground'],
  ['nowText', 'nowFill'],
  ['inverseAccent', 'inverseBackground'],
]

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_, colors) => {
  test.each(TEXT_ON_FILL)('%s on %s has a contrast of 4.5', (text, fill) => {
    expect(colord(colors[text]).contrast(colors[fill])).toBeGreaterThanOrEqual(4.5)
  })

  test('any calendar colour becomes visible on the background', () => {
    const channel = fc.constantFrom(0, 10, 128, 245, 255)
    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), rgb => {
        const color = getVisibleColor(colord(rgb).toHex(), colors.background)
        expect(colord(color).contrast(colors.background)).toBeGreaterThanOrEqual(2)
      }),
    )
  })
})

test('a colour that is already visible is unchanged', () => {
  expect(getVisibleColor('#2196f3', lightColors.background)).toBe('#2196f3')
})
