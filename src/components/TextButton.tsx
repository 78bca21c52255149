import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import { AppText, type AppTextProps } from './AppText'
import { Touchable } from './Touchable'

interface TextButtonProps extends Pick<AppTextProps, 'variant' | 'color' | 'maxScale'> {
  label: string
  onPress: () => void
  accessibilityLabel?: string
  disabled?: boolean
}

export const TextButton = ({
  label,
  onPress,
  accessibilityLabel,
  disabled,
  color = 'accent',
  ...textProps
}: TextButtonProps) => (
  <Touchable
    onPress={onPress}
    disabled={disabled}
    aria-label={accessibilityLabel}
    style={styles.button}>
    <AppText color={disabled ? 'textSecondary' : color} {...textProps}>
      {label}
    </AppText>
  </Touchable>
)

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
