import { useRef } from 'react'
import {
  Pressable,
  StyleSheet,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/metrics'
import { focusOrigin } from './focusOrigin'

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button with pressed and disabled states. */
export const Touchable = ({ onPress, style, disabled, ...pressableProps }: TouchableProps) => {
  const ref = useRef<HostInstance>(null)
  const handlePress = () => {
    focusOrigin.current = ref.current
    onPress()
  }
  return (
    <Pressable
      ref={ref}
      role="button"
      disabled={disabled}
      onPress={handlePress}
      // Without it VoiceOver sends a touch, which a surrounding gesture could take.
      onAccessibilityTap={disabled ? undefined : handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
