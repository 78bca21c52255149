import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { ROW_HEIGHT, spacing } from '@/theme/metrics'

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
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
})
