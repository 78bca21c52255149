import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Touchable } from '@/components/Touchable'
import { usePageSwipe } from '@/components/usePageSwipe'
import { useClockStore, useSettingsStore, useTimelineStore } from '@/store/appContext'
import type { RangeEvents } from '@/store/useRangeEvents'
import { radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { MODE_NAMES, MODES } from '@/types/mode'
import type { Period } from '@/types/time'
import { containsTime } from '@/utils/timeRange'
import { PeriodTitleButton } from './PeriodTitleButton'

const SWIPE_ACTIVATION_DISTANCE = 16
const MIN_SWIPE_DISTANCE = 24

const TodayButton = () => {
  const colors = useColors()
  const showToday = useTimelineStore(state => state.showToday)
  return (
    <Touchable onPress={() => showToday()} style={styles.today}>
      <View style={[styles.todayPill, { backgroundColor: colors.accentFill }]}>
        <AppText variant="segment" color="accent" maxScale={BAR_MAX_FONT_SCALE}>
          Today
        </AppText>
      </View>
    </Touchable>
  )
}

interface TimelineHeaderProps {
  period: Period
  rangeEvents: RangeEvents
  onChooseDate: () => void
}

export const TimelineHeader = ({ period, rangeEvents, onChooseDate }: TimelineHeaderProps) => {
  const isCurrent = useClockStore(state => containsTime(period.extent, state.now))
  const updateSettings = useSettingsStore(state => state.updateSettings)
  const shiftPeriod = useTimelineStore(state => state.shiftPeriod)

  const swipe = usePageSwipe({
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    minSwipeDistance: MIN_SWIPE_DISTANCE,
    onShift: shiftPeriod,
  })

  return (
    <View style={styles.header}>
      <SegmentedControl
        values={MODES}
        labels={MODE_NAMES}
        selectedValue={period.mode}
        onChange={lastMode => updateSettings({ lastMode })}
      />
      <GestureDetector gesture={swipe}>
        <View testID="period-header" collapsable={false} style={styles.titleRow}>
          <PeriodTitleButton period={period} rangeEvents={rangeEvents} onPress={onChooseDate} />
          {!isCurrent && <TodayButton />}
          <IconButton
            glyph={ChevronLeft}
            isDirectional
            fill="controlFill"
            accessibilityLabel={`Previous ${period.mode}`}
            onPress={() => shiftPeriod(-1)}
          />
          <IconButton
            glyph={ChevronRight}
            isDirectional
            fill="controlFill"
            accessibilityLabel={`Next ${period.mode}`}
            onPress={() => shiftPeriod(1)}
          />
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.xs,
    paddingTop: spacing.sm,
  },
  today: { padding: spacing.xs },
  todayPill: {
    height: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
})
