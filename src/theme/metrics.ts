export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 }

export const radii = { control: 8, card: 12, sheet: 24, pill: 999 }

export const MIN_TOUCH_SIZE = 44
/** The minimum height of a row of a card. */
export const ROW_HEIGHT = 48
/** A row of a card with a leading element. */
export const CARD_ROW = {
  minHeight: ROW_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: spacing.md,
} as const

/** Forms and sheets are centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 560
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const

export const PRESSED_OPACITY = 0.6

export const DISABLED_OPACITY = 0.4
