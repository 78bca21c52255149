import { computeTimelineLayoutInSteps } from '@/features/timeline/layout/computeTimelineLayout'
import type { LayoutStyle } from '@/features/timeline/layout/types'
import { textStyles } from '@/theme/typography'
import type { Rect } from '@/types/geometry'
import type { WidgetLayout, WidgetSize } from '@/types/widget'
import type { Steps } from '@/utils/steps'
import { encodeLayout } from './encodeLayout'
import type { Scene } from './types'

/** The size of event names and of the header. */
export const FONT_SIZES: Record<WidgetSize, number> = {
  small: 11,
  medium: 11,
  large: 13,
  lockScreen: 12,
}

const createStyle = (size: WidgetSize, overrides: Partial<LayoutStyle>): LayoutStyle => ({
  lineWidth: 2,
  maxDotRadius: 4.5,
  tickLength: 16,
  fontScale: FONT_SIZES[size] / textStyles.label.fontSize,
  showsScale: false,
  showsStartTimes: false,
  showsLabels: true,
  showsNowBadge: false,
  ...overrides,
})

const STYLES: Record<WidgetSize, LayoutStyle> = {
  small: createStyle('small', { maxDotRadius: 4 }),
  medium: createStyle('medium', { tickLength: 18 }),
  large: createStyle('large', {
    lineWidth: 2.5,
    maxDotRadius: 6,
    tickLength: 22,
    showsScale: true,
  }),
  lockScreen: createStyle('lockScreen', {
    lineWidth: 1.25,
    maxDotRadius: 2.25,
    tickLength: 9,
    showsLabels: false,
  }),
}

const getStyle = (scene: Scene, size: WidgetSize): LayoutStyle => {
  const style = STYLES[size]
  // The fallback belongs to no period, so it has no scale.
  const showsScale = style.showsScale && scene.header !== null
  // With nothing to label, the drawing is centred and takes the space of the names.
  const showsLabels = style.showsLabels && (showsScale || scene.note === null)
  return { ...style, showsScale, showsLabels }
}

/**
 * Lays out the drawing and the events on it with the app's layout function. `rect` and
 * `reservedRects` are in the widget's coordinates.
 */
export function* layOutLine(
  scene: Scene,
  size: WidgetSize,
  rect: Rect,
  reservedRects: Rect[] = [],
): Steps<WidgetLayout> {
  yield
  const layout = yield* computeTimelineLayoutInSteps({
    points: scene.points,
    fit: 'bounds',
    period: scene.period,
    events: scene.events,
    viewport: { width: rect.width, height: rect.height },
    priorityTime: scene.priorityTime,
    style: getStyle(scene, size),
    formatOptions: scene.formatOptions,
    reservedRects: reservedRects.map(other => ({
      ...other,
      x: other.x - rect.x,
      y: other.y - rect.y,
    })),
  })
  yield
  return encodeLayout(layout, scene, rect)
}
