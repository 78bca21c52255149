import { I18nManager, type TextStyle } from 'react-native'
import type { TextVariant } from './typography'
import { useColors } from './useColors'
import { useTextStyle } from './useFontScale'

/** Returns the text style of a `TextInput`. Use it with `allowFontScaling={false}`. */
export const useInputStyle = (variant: TextVariant, maxScale?: number): TextStyle => {
  // iOS misplaces the text of a single-line input that has a `lineHeight`.
  const { fontFamily, fontSize } = useTextStyle(variant, maxScale)
  // Unlike `Text`, `TextInput` does not mirror `textAlign`.
  const textAlign = I18nManager.isRTL ? 'right' : 'left'
  return { fontFamily, fontSize, textAlign, color: useColors().textPrimary }
}
