import { darkColors, illustrationColors, lightColors, type Colors } from '../../src/theme/colors'

/** A colour, `#RRGGBB` or `#RRGGBBAA`, for each path id in mark.svg. */
export type Palette = Record<
  'elapsedLine' | 'remainingLine' | 'previousDot' | 'nextDot' | 'nowTick',
  string
>

export const BACKGROUND_GRADIENT = { top: '#0F4A78', bottom: '#061B30' }

const getLaunchPalette = (colors: Colors): Palette => ({
  elapsedLine: colors.lineElapsed,
  remainingLine: colors.lineRemaining,
  previousDot: illustrationColors.orange,
  nextDot: darkColors.accent,
  nowTick: colors.nowTick,
})

const icon: Palette = {
  elapsedLine: '#7FA9CB',
  remainingLine: '#FFFFFF',
  previousDot: '#FFB524',
  nextDot: darkColors.accent,
  nowTick: darkColors.nowTick,
}

export const PALETTES = {
  icon,
  /** iOS draws its own dark background behind this one. */
  darkIcon: { ...icon, elapsedLine: '#68737F' },
  /** Android uses only the alpha channel; iOS uses the brightness over black. */
  monochrome: {
    elapsedLine: '#FFFFFF73',
    remainingLine: '#FFFFFF',
    previousDot: '#FFFFFF',
    nextDot: '#FFFFFF',
    nowTick: '#FFFFFF',
  },
  light: getLaunchPalette(lightColors),
  dark: getLaunchPalette(darkColors),
} satisfies Record<string, Palette>
