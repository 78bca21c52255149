import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'

export const SettingsTitle = () => (
  <AppText role="heading" variant="title" maxScale={BAR_MAX_FONT_SCALE} style={styles.title}>
    Settings
  </AppText>
)

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.xs },
})
