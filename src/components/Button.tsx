import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { fill: 'accent', text: 'accentText' },
  secondary: { fill: 'accentFill', text: 'accent' },
  sheet: { fill: 'sheetCard', text: 'accent' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export const Button = ({ label, onPress, variant = 'primary', disabled, style }: ButtonProps) => {
  const colors = useColors()
  const { fill, text } = VARIANTS[variant]
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}>
      <AppText variant="bodyStrong" color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
})
