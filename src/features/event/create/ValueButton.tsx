import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

interface ValueButtonProps {
  /** Names the field for screen readers. */
  label: string
  text: string
  isExpanded: boolean
  isInvalid: boolean
  onPress: () => void
}

/** Shows a date or a time, and toggles its picker. */
export const ValueButton = ({ label, text, isExpanded, isInvalid, onPress }: ValueButtonProps) => {
  const colors = useColors()
  const backgroundColor = colors[isExpanded ? 'accentFill' : 'cardControlFill']
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.fill, { backgroundColor }]}>
        <AppText
          variant="callout"
          color={isExpanded ? 'accent' : 'textPrimary'}
          style={[styles.text, isInvalid && styles.invalid]}>
          {text}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 5 },
  fill: { paddingHorizontal: spacing.sm, paddingVertical: 7, borderRadius: radii.control },
  // Digits of equal width keep the start and end buttons aligned.
  text: { fontVariant: ['tabular-nums'] },
  invalid: { textDecorationLine: 'line-through' },
})
