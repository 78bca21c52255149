import { FlatList, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorSwatch } from '@/components/ColorSwatch'
import { TextButton } from '@/components/TextButton'
import { Touchable } from '@/components/Touchable'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE, textStyles } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useFontScale } from '@/theme/useFontScale'
import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { getShortWeekdayName, getWeekdayName } from '@/utils/dateFormat'
import { formatHiddenCounts, getUnplacedEvents } from '../unplacedEvents'

const CHIP_PADDING = 6
const CHIP_MARGIN = 8

export const useAllDayRowHeight = (): number =>
  textStyles.label.lineHeight * useFontScale() + 2 * (CHIP_PADDING + CHIP_MARGIN)

interface AllDayRowProps {
  period: Period
  events: readonly TimelineEvent[]
  onSelectEvents: (events: readonly TimelineEvent[]) => void
}

/** The day's events that have no dot. The row keeps its height when empty, so the line stays put. */
export const AllDayRow = ({ period, events, onSelectEvents }: AllDayRowProps) => {
  const colors = useColors()
  const height = useAllDayRowHeight()
  const unplaced = getUnplacedEvents(events, period)
  const hiddenCounts = formatHiddenCounts(unplaced)

  // A night shift touches two dates.
  const startsOnNextDate = (event: TimelineEvent) => event.start > period.start

  const renderChip = ({ item: event }: { item: TimelineEvent }) => (
    <Touchable
      testID="all-day-chip"
      aria-label={`${event.title}, all day${startsOnNextDate(event) ? ` on ${getWeekdayName(event.start)}` : ''}`}
      onPress={() => onSelectEvents([event])}
      style={styles.chipButton}>
      <View style={[styles.chip, { backgroundColor: colors.controlFill }]}>
        <ColorSwatch color={event.color} />
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {event.title}
        </AppText>
        {startsOnNextDate(event) && (
          <AppText variant="label" color="textSecondary">
            {getShortWeekdayName(event.start)}
          </AppText>
        )}
      </View>
    </Touchable>
  )

  return (
    <View style={[styles.row, { height }]}>
      <FlatList
        horizontal
        data={unplaced.allDay}
        renderItem={renderChip}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
      {hiddenCounts !== '' && (
        <View style={styles.note}>
          <TextButton
            variant="label"
            maxScale={BAR_MAX_FONT_SCALE}
            label={hiddenCounts}
            accessibilityLabel={`${hiddenCounts}, outside your day hours`}
            onPress={() => onSelectEvents([...unplaced.earlier, ...unplaced.later])}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
  chipButton: { minHeight: MIN_TOUCH_SIZE, paddingVertical: CHIP_MARGIN },
  chip: {
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: CHIP_PADDING,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
  note: { justifyContent: 'center', paddingStart: spacing.sm, paddingEnd: spacing.md },
})
