import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Icon, type IconProps } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps extends IconProps {
  accessibilityLabel: string
  onPress: () => void
  /** The colour of the circle behind the icon; none by default. */
  fill?: ColorName
}

export const IconButton = ({
  accessibilityLabel,
  onPress,
  fill,
  ...iconProps
}: IconButtonProps) => {
  const colors = useColors()
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, fill && { backgroundColor: colors[fill] }]}>
        <Icon {...iconProps} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
