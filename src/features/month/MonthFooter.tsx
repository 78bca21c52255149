import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { TextButton } from '@/components/TextButton'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useCalendarStore } from '@/store/appContext'
import type { RangeStatus } from '@/store/useRangeEvents'
import { spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { formatMonthSummary } from './monthText'

interface MonthFooterProps {
  status: RangeStatus
  eventCount: number
  /** Replaced by a retry after a failed read. */
  action: { label: string; onPress: () => void }
}

export const MonthFooter = ({ status, eventCount, action }: MonthFooterProps) => {
  const refreshCalendars = useCalendarStore(state => state.refreshCalendars)
  const retryAction = { label: 'Try again', onPress: refreshCalendars }
  const summary = formatMonthSummary(status, eventCount)
  const hasProblem = status !== 'ready' && status !== 'loading'
  useAnnouncement(hasProblem ? summary : null)
  return (
    <View style={styles.footer}>
      <AppText
        variant={hasProblem ? 'label' : 'footnote'}
        color={hasProblem ? 'warning' : 'textSecondary'}
        maxScale={BAR_MAX_FONT_SCALE}
        style={styles.summary}>
        {summary}
      </AppText>
      <TextButton
        variant="subtitle"
        maxScale={BAR_MAX_FONT_SCALE}
        {...(status === 'failed' ? retryAction : action)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    marginBottom: -spacing.sm,
  },
  summary: { flex: 1 },
})
