import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'

extend([a11yPlugin])

const MIN_MARK_CONTRAST = 2
const LIGHTNESS_STEP = 0.05

/** Shifts the lightness of `color` until a dot of that colour is visible on `background`. */
export const getVisibleColor = (color: string, background: string): string => {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP
  let candidate = colord(color).alpha(1)
  while (candidate.contrast(background) < MIN_MARK_CONTRAST) candidate = candidate.lighten(step)
  return candidate.toHex()
}

const FADED_OPACITY = 0.45

/** Blends `color` into `background`. Unlike opacity, it hides what lies underneath. */
export const getFadedColor = (color: string, background: string): string => {
  const [front, back] = [colord(color).toRgb(), colord(background).toRgb()]
  const blendChannel = (channel: 'r' | 'g' | 'b') =>
    back[channel] + (front[channel] - back[channel]) * FADED_OPACITY
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex()
}
