import type { Ref } from 'react'
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native'
import { ROW_HEIGHT, spacing } from '@/theme/metrics'
import type { TextVariant } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useInputStyle } from '@/theme/useInputStyle'

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>
  label: string
  variant?: TextVariant
}

/** A text input that fills a row of a `Card`. */
export const TextField = ({ label, variant = 'body', style, ...inputProps }: TextFieldProps) => {
  const colors = useColors()
  const inputStyle = useInputStyle(variant)
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      allowFontScaling={false}
      autoComplete="off"
      style={[styles.input, inputStyle, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: { minHeight: ROW_HEIGHT, paddingHorizontal: spacing.md, paddingVertical: 13 },
})
