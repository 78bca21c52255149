import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import { truncateText } from '@/utils/text'

const MAX_TITLE_LENGTH = 120

interface SectionProps extends PropsWithChildren {
  title?: string
  /** A button that trails `title`. */
  action?: ReactNode
  footer?: string
}

/** A card of rows with an optional title above and explanation below. */
export const Section = ({ title, action, footer, children }: SectionProps) => (
  <View style={title === undefined && styles.untitled}>
    {title !== undefined && (
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {truncateText(title, MAX_TITLE_LENGTH)}
        </AppText>
        {action}
      </View>
    )}
    <Card>{children}</Card>
    {!!footer && (
      <AppText variant="footnote" color="textSecondary" style={styles.footer}>
        {footer}
      </AppText>
    )}
  </View>
)

const styles = StyleSheet.create({
  untitled: { marginTop: spacing.md },
  // The top padding moves the text towards its card and keeps the action's full touch height.
  header: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: 12 },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
})
