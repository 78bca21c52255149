import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Separator } from '@/components/Card'
import { ColorSwatch } from '@/components/ColorSwatch'
import { Touchable } from '@/components/Touchable'
import { useClockStore, useRegionalSettings } from '@/store/appContext'
import { radii, spacing } from '@/theme/metrics'
import { textStyles } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import type { TimelineEvent } from '@/types/calendar'
import { formatDate, formatDuration } from '@/utils/dateFormat'
import { describeEvent, formatEventTime } from '@/utils/eventText'
import { containsTime } from '@/utils/timeRange'
import type { AgendaItem } from './agendaItems'

const ROW_PADDING = 9

/** Rows have known heights, so that the sheet can fit a short list without measuring it. */
export const getRowHeight = (item: AgendaItem, fontScale: number): number => {
  const titleHeight = item.kind === 'event' ? textStyles.body.lineHeight : 0
  const spaceAbove = item.kind === 'date' ? spacing.xs : 0
  return (titleHeight + textStyles.footnote.lineHeight) * fontScale + 2 * ROW_PADDING + spaceAbove
}

interface EventRowProps {
  event: TimelineEvent
  onPress: (event: TimelineEvent) => void
}

const EventRow = ({ event, onPress }: EventRowProps) => {
  const regional = useRegionalSettings()
  const isFinished = useClockStore(state => event.end <= state.now)
  const isRunning = useClockStore(state => !event.allDay && containsTime(event, state.now))
  return (
    <Touchable
      aria-label={describeEvent(event, regional)}
      onPress={() => onPress(event)}
      style={styles.event}>
      <ColorSwatch shape="bar" color={event.color} />
      <View style={styles.text}>
        <AppText color={isFinished ? 'textSecondary' : 'textPrimary'} numberOfLines={1}>
          {event.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {[formatEventTime(event, regional), event.location].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {isRunning && (
        <AppText variant="label" color="destructive" style={styles.now}>
          Now
        </AppText>
      )}
    </Touchable>
  )
}

interface AgendaRowProps {
  item: AgendaItem
  height: number
  /** Adjacent event rows form one card. */
  startsCard: boolean
  endsCard: boolean
  onPressEvent: (event: TimelineEvent) => void
}

export const AgendaRow = memo(
  ({ item, height, startsCard, endsCard, onPressEvent }: AgendaRowProps) => {
    const colors = useColors()
    const regional = useRegionalSettings()

    if (item.kind === 'event') {
      const fill = { height, backgroundColor: colors.sheetCard }
      return (
        <View style={[fill, startsCard && styles.cardStart, endsCard && styles.cardEnd]}>
          {!startsCard && <Separator />}
          <EventRow event={item.event} onPress={onPressEvent} />
        </View>
      )
    }
    return (
      <View style={[styles.caption, { height }]}>
        {item.kind === 'date' ? (
          <AppText role="heading" variant="label" color="textSecondary" numberOfLines={1}>
            {formatDate(item.time, 'weekdayDayMonth', regional)}
          </AppText>
        ) : (
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            Free for {formatDuration(item.range.end - item.range.start)}
          </AppText>
        )}
      </View>
    )
  },
)

const styles = StyleSheet.create({
  cardStart: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardEnd: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  event: {
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: ROW_PADDING,
  },
  text: { flex: 1 },
  now: { alignSelf: 'center' },
  caption: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingBottom: ROW_PADDING,
  },
})
