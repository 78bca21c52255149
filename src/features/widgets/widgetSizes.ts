import type { Size } from '@/types/geometry'
import type { WidgetSize } from '@/types/widget'

/** The sizes, in points, that layouts are computed for. */
export const WIDGET_DIMENSIONS: Record<WidgetSize, Size> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
  lockScreen: { width: 160, height: 72 },
}

export const HOME_WIDGET_SIZES = ['small', 'medium', 'large'] as const
export type HomeWidgetSize = (typeof HOME_WIDGET_SIZES)[number]

/** The number of upcoming events that are listed on the Lock Screen and spoken. */
export const UPCOMING_EVENT_COUNT = 3
