import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'
import mixPlugin from 'colord/plugins/mix'

extend([a11yPlugin, mixPlugin])

const MIN_MARK_CONTRAST = 2
const LIGHTNESS_STEP = 0.05

/** Shifts the lightness of `color` until a dot of that colour is visible on `background`. */
export const getVisibleColor = (color: string, background: string): string => {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP
  let candidate = colord(color).alpha(1)
  while (candidate.contrast(background) < MIN_MARK_CONTRAST) candidate = candidate.lighten(step)
  return candidate.toHex()
}

const FADE_RATIO = 0.55

/** Blends `color` into `background`. Unlike opacity, it hides what lies underneath. */
export const getFadedColor = (color: string, background: string): string =>
  colord(color).mix(background, FADE_RATIO).toHex()
