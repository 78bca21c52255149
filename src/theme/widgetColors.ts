import { darkColors, lightColors, type Colors } from './colors'

/** The native widgets define the same values, and are tested against them. */
const createWidgetColors = (colors: Colors) => ({
  widgetBackground: colors.widgetBackground,
  widgetHeader: colors.widgetHeader,
  textPrimary: colors.textPrimary,
  textSecondary: colors.textSecondary,
  lineRemaining: colors.lineRemaining,
  lineElapsed: colors.lineElapsed,
  nowTick: colors.nowTick,
})

export type WidgetColors = ReturnType<typeof createWidgetColors>

/** Stands for the wallpaper behind the widgets in Settings → Widgets. */
export const wallpaperColors = { background: '#245273', text: '#FFFFFF' }

export const widgetColors = {
  light: createWidgetColors(lightColors),
  dark: createWidgetColors(darkColors),
  monochrome: {
    widgetBackground: wallpaperColors.background,
    widgetHeader: '#FFFFFF',
    textPrimary: '#FFFFFF',
    textSecondary: '#FFFFFFB3',
    lineRemaining: '#FFFFFF',
    lineElapsed: '#FFFFFF59',
    nowTick: '#FFFFFF',
  },
} satisfies Record<string, WidgetColors>

export type WidgetAppearance = keyof typeof widgetColors
