import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorSwatch } from '@/components/ColorSwatch'
import { TextButton } from '@/components/TextButton'
import { useAppStores, useRegionalSettings, useTimelineStore } from '@/store/appContext'
import { radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import type { TimelineEvent } from '@/types/calendar'
import type { Period, TimeRange } from '@/types/time'
import { getDateAt } from '@/utils/period'
import { formatSlot } from './slots'

const MAX_LISTED_EVENT_COUNT = 3

interface ScrubberReadoutProps {
  period: Period
  slot: TimeRange
  events: readonly TimelineEvent[]
  /** False while events are loading or unavailable, when an empty slot is not known to be free. */
  isComplete: boolean
}

export const ScrubberReadout = ({ period, slot, events, isComplete }: ScrubberReadoutProps) => {
  const colors = useColors()
  const regional = useRegionalSettings()
  const { settings } = useAppStores()
  const showDay = useTimelineStore(state => state.showDay)
  const unlistedCount = events.length - MAX_LISTED_EVENT_COUNT
  const cardStyle = {
    backgroundColor: colors.card,
    borderColor: colors.separator,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  }
  const openDay = () => {
    const slotMiddle = (slot.start + slot.end) / 2
    showDay(getDateAt('day', slotMiddle, settings.getState().settings))
  }

  return (
    <View testID="scrubber-readout" style={[styles.card, cardStyle]}>
      <View style={styles.lines}>
        <AppText maxScale={BAR_MAX_FONT_SCALE} variant="subtitle">
          {formatSlot(period, slot, regional)}
        </AppText>
        {events.slice(0, MAX_LISTED_EVENT_COUNT).map(event => (
          <View key={event.id} style={styles.event}>
            <ColorSwatch color={event.color} />
            <AppText
              maxScale={BAR_MAX_FONT_SCALE}
              variant="footnote"
              numberOfLines={1}
              style={styles.title}>
              {event.title}
            </AppText>
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText maxScale={BAR_MAX_FONT_SCALE} variant="footnote" color="textSecondary">
            and {unlistedCount} more
          </AppText>
        )}
        {events.length === 0 && isComplete && (
          <AppText maxScale={BAR_MAX_FONT_SCALE} variant="footnote" color="textSecondary">
            Free
          </AppText>
        )}
      </View>
      {period.mode !== 'day' && (
        <TextButton
          maxScale={BAR_MAX_FONT_SCALE}
          variant="segment"
          label="Open day"
          onPress={openDay}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 12,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
  },
  lines: { flexShrink: 1, gap: 2, paddingVertical: spacing.sm },
  event: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
})
