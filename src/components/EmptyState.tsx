import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './AppText'

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode
  title: string
  message: string
}

/** A centred message; `children` are its buttons. */
export const EmptyState = ({ illustration, title, message, children }: EmptyStateProps) => (
  <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
    {illustration}
    <AppText role="heading" variant="heading" isCentered style={styles.title}>
      {title}
    </AppText>
    <AppText variant="callout" color="textSecondary" isCentered style={styles.message}>
      {message}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </ScrollView>
)

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320, marginTop: spacing.sm },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.lg },
})
