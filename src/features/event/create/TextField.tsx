import type { Ref } from 'react'
import {
  I18nManager,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import type { TextVariant } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useTextStyle } from '@/theme/useFontScale'

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>
  label: string
  variant?: TextVariant
}

/** A text input that fills a row of a `Card`. */
export const TextField = ({ label, variant = 'body', style, ...inputProps }: TextFieldProps) => {
  const colors = useColors()
  // iOS misplaces the text of a single-line input that has a `lineHeight`.
  const { fontFamily, fontSize } = useTextStyle(variant)
  // Unlike `Text`, `TextInput` does not mirror `textAlign`.
  const textAlign = I18nManager.isRTL ? 'right' : 'left'
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      allowFontScaling={false}
      autoComplete="off"
      style={[styles.input, { fontFamily, fontSize, textAlign, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE + 4, paddingHorizontal: spacing.md, paddingVertical: 13 },
})
