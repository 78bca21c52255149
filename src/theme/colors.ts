export const lightColors = {
  background: '#FFFFFF',
  groupedBackground: '#F2F2F6',
  card: '#FFFFFF',
  sheetBackground: '#F2F2F6',
  sheetCard: '#FFFFFF',
  controlFill: '#F2F2F6',
  /** A control on a card. */
  cardControlFill: '#F2F2F6',
  selectedSegment: '#FFFFFF',
  textPrimary: '#1C1C1E',
  textSecondary: '#6C6C70',
  separator: '#C6C6C8',
  lineRemaining: '#1C1C1E',
  lineElapsed: '#C6C6C8',
  linePrevious: '#E5E5EA',
  accent: '#0074B0',
  accentText: '#FFFFFF',
  accentFill: '#E3F4FD',
  nowTick: '#FF3B30',
  /** Behind `nowText`; darker than `nowTick` to reach a contrast of 4.5. */
  nowFill: '#D70015',
  nowText: '#FFFFFF',
  destructive: '#D70015',
  warning: '#A85100',
  warningFill: '#FFF4E5',
  inverseBackground: '#1C1C1E',
  inverseText: '#F5F5F7',
  inverseAccent: '#2EBDFF',
  switchThumb: '#FFFFFF',
  widgetBackground: '#FFFFFF',
  widgetHeader: '#D70015',
  shadow: '#0000001F',
}

export type ColorName = keyof typeof lightColors

export type Colors = Record<ColorName, string>

export const darkColors: Colors = {
  background: '#000000',
  groupedBackground: '#000000',
  card: '#1C1C1E',
  sheetBackground: '#1C1C1E',
  sheetCard: '#2C2C2E',
  controlFill: '#1C1C1E',
  cardControlFill: '#3A3A3C',
  selectedSegment: '#48484A',
  textPrimary: '#F5F5F7',
  textSecondary: '#98989F',
  separator: '#48484A',
  lineRemaining: '#F5F5F7',
  lineElapsed: '#48484A',
  linePrevious: '#2C2C2E',
  accent: '#2EBDFF',
  accentText: '#00212F',
  accentFill: '#06283A',
  nowTick: '#FF453A',
  nowFill: '#D70015',
  nowText: '#FFFFFF',
  destructive: '#FF6961',
  warning: '#FFB340',
  warningFill: '#2B1D08',
  inverseBackground: '#F2F2F6',
  inverseText: '#1C1C1E',
  inverseAccent: '#0074B0',
  switchThumb: '#FFFFFF',
  widgetBackground: '#1C1C1E',
  widgetHeader: '#FF453A',
  shadow: '#00000066',
}

/** Used for a calendar whose own colour is missing or invalid. */
export const DEFAULT_CALENDAR_COLOR = '#8e8e93'

export const illustrationColors = { orange: '#FF9500', purple: '#AF52DE', green: '#30C0A0' }
