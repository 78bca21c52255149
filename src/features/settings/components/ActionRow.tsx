import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'

export interface ActionRowProps {
  label: string
  onPress: () => void
}

export const ActionRow = ({ label, onPress }: ActionRowProps) => (
  <Touchable onPress={onPress} style={styles.row}>
    <AppText color="accent">{label}</AppText>
  </Touchable>
)

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 4,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
})
