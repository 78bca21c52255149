import { spacing } from '@/theme/metrics'
import { MAX_FONT_SCALE } from '@/theme/typography'
import type { LayoutStyle } from './types'

/** Returns the style of the Timeline and the Draw preview at the system's `fontScale`. */
export const getAppLayoutStyle = (fontScale: number): LayoutStyle => ({
  lineWidth: 3,
  maxDotRadius: 7,
  tickLength: 26,
  fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  showsScale: true,
  showsStartTimes: true,
  showsLabels: true,
  showsNowBadge: true,
  sideMargin: spacing.xs,
})
