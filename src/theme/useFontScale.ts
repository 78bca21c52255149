import { useWindowDimensions, type TextStyle } from 'react-native'
import { MAX_FONT_SCALE, textStyles, type TextVariant } from './typography'

/** Rows switch from side by side to stacked at this scale. */
const LARGE_TEXT_SCALE = 1.4

/** Returns the system text size as a multiplier, limited to `maxScale`. */
export const useFontScale = (maxScale = MAX_FONT_SCALE): number =>
  Math.min(useWindowDimensions().fontScale, maxScale)

export const useIsLargeText = (): boolean => useFontScale() >= LARGE_TEXT_SCALE

/**
 * Applies the system text size linearly, as the timeline layout does when it measures text;
 * Android's own scaling is non-linear. Use it with `allowFontScaling={false}`.
 */
export const useTextStyle = (variant: TextVariant, maxScale?: number): TextStyle => {
  const scale = useFontScale(maxScale)
  const { fontFamily, fontSize, lineHeight } = textStyles[variant]
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale }
}
