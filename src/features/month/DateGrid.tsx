import { StyleSheet, View } from 'react-native'
import { Calendar, type CalendarProps } from 'react-native-calendars'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { FadeIn } from 'react-native-reanimated'
import { usePageSwipe } from '@/components/usePageSwipe'
import { useSettingsStore } from '@/store/appContext'
import { spacing } from '@/theme/metrics'
import { REPOSITION_DURATION_MS } from '@/theme/motion'
import type { DateKey } from '@/types/time'
import { DayButton, useDayMetrics } from './DayButton'
import { WeekdayRow } from './WeekdayRow'

const MAX_WEEK_COUNT = 6
const SWIPE_SLOP = 10
const MIN_SWIPE_DISTANCE = 40

/** The weeks share a fixed height, so the sheet keeps its size in months of four to six weeks. */
const CALENDAR_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: { flex: 1 },
    week: { flex: 1, flexDirection: 'row' },
  },
} as CalendarProps['theme']

const EmptyHeader = () => null

interface DateGridProps {
  firstDate: DateKey
  onSelectDate: (date: DateKey) => void
  onShiftMonth: (monthCount: number) => void
}

export const DateGrid = ({ firstDate, onSelectDate, onShiftMonth }: DateGridProps) => {
  const weekStart = useSettingsStore(state => state.settings.weekStart)
  const height = MAX_WEEK_COUNT * useDayMetrics().height

  // `enableSwipeMonths` uses PanResponder, which the sheet's native pan gesture cancels.
  const swipeGesture = usePageSwipe({
    testID: 'month-swipe',
    activeOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    failOffsetY: [-2 * SWIPE_SLOP, 2 * SWIPE_SLOP],
    minSwipeDistance: MIN_SWIPE_DISTANCE,
    onShift: onShiftMonth,
  })

  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID="date-grid" style={styles.grid}>
        <WeekdayRow firstDay={weekStart} />
        <Animated.View key={firstDate} entering={FadeIn.duration(REPOSITION_DURATION_MS)}>
          <Calendar
            current={firstDate}
            firstDay={weekStart}
            hideExtraDays
            disableMonthChange
            customHeader={EmptyHeader}
            dayComponent={DayButton}
            theme={CALENDAR_THEME}
            style={{ height }}
            onDayPress={day => onSelectDate(day.dateString)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
})
