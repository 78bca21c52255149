import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { AppText } from './AppText'
import { TextButton } from './TextButton'

interface HeaderActionProps {
  label: string
  onPress: () => void
  isPrimary?: boolean
  disabled?: boolean
}

export const HeaderAction = ({ isPrimary, ...buttonProps }: HeaderActionProps) => (
  <TextButton
    variant={isPrimary ? 'bodyStrong' : 'body'}
    maxScale={BAR_MAX_FONT_SCALE}
    {...buttonProps}
  />
)

interface ScreenHeaderProps {
  title: string
  leading?: ReactNode
  trailing?: ReactNode
}

/** The bar at the top of a modal screen or sheet. */
export const ScreenHeader = ({ title, leading, trailing }: ScreenHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.leading}>{leading}</View>
    <AppText
      role="heading"
      variant="bodyStrong"
      maxScale={BAR_MAX_FONT_SCALE}
      isCentered
      style={styles.title}>
      {title}
    </AppText>
    <View style={styles.trailing}>{trailing}</View>
  </View>
)

const SIDE_MIN_WIDTH = 76

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  leading: { minWidth: SIDE_MIN_WIDTH, alignItems: 'flex-start' },
  trailing: { minWidth: SIDE_MIN_WIDTH, alignItems: 'flex-end' },
  title: { flex: 1 },
})
