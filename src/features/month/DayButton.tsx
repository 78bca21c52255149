import { createContext, useContext } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { useRegionalSettings, useTimelineStore } from '@/store/appContext'
import type { RangeStatus } from '@/store/useRangeEvents'
import type { ColorName } from '@/theme/colors'
import { getVisibleColor } from '@/theme/contrast'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { useFontScale } from '@/theme/useFontScale'
import type { DayMarker } from './dayMarkers'
import { formatDayLabel } from './monthText'

const NUMBER_SIZE = 32
const DOT_SIZE = 5
const DOT_MARGIN = 2
const ROW_GAP = 8
/** The window width that seven two-digit columns need at a font scale of 1. */
const MIN_WINDOW_WIDTH = 196

export interface MonthMarkers {
  markers: readonly DayMarker[]
  status: RangeStatus
}

/** Reaches the day buttons, which react-native-calendars creates. */
export const MonthMarkersContext = createContext<MonthMarkers>({ markers: [], status: 'loading' })

/** Returns the sizes of a day button at the largest text size that fits its column. */
export const useDayMetrics = (): { fontScale: number; numberSize: number; height: number } => {
  const windowScale = useWindowDimensions().width / MIN_WINDOW_WIDTH
  const fontScale = Math.min(useFontScale(), windowScale)
  const numberSize = Math.max(NUMBER_SIZE, 26 * fontScale)
  return { fontScale, numberSize, height: numberSize + DOT_MARGIN + DOT_SIZE + ROW_GAP }
}

const getTextColor = (isSelected: boolean, isToday: boolean): ColorName => {
  if (isSelected) return 'accentText'
  return isToday ? 'accent' : 'textPrimary'
}

interface DayButtonProps {
  date?: DateData
  onPress?: (date?: DateData) => void
}

export const DayButton = ({ date, onPress }: DayButtonProps) => {
  const colors = useColors()
  const regional = useRegionalSettings()
  const { fontScale, numberSize } = useDayMetrics()
  const { markers, status } = useContext(MonthMarkersContext)
  const isToday = useTimelineStore(state => state.today === date?.dateString)
  const isSelected = useTimelineStore(state => state.selectedDate === date?.dateString)
  if (!date) return null

  const marker = markers[date.day - 1]
  const labelParts = [
    isToday && 'Today',
    formatDayLabel(marker, status, regional),
    isSelected && 'selected',
  ]
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress?.(date)}
      style={styles.button}>
      <View
        style={[
          styles.number,
          { height: numberSize, maxWidth: numberSize },
          isToday && [styles.today, { borderColor: colors.accent }],
          isSelected && { backgroundColor: colors.accent },
        ]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={getTextColor(isSelected, isToday)}
          maxScale={fontScale}
          isCentered>
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {marker.dotColors.map((color, index) => (
          <View
            key={index}
            testID="day-dot"
            style={[styles.dot, { backgroundColor: getVisibleColor(color, colors.sheetCard) }]}
          />
        ))}
        {status !== 'ready' && marker.eventCount === 0 && (
          <View style={[styles.unknown, { backgroundColor: colors.cardControlFill }]} />
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  number: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NUMBER_SIZE / 2,
  },
  today: { borderWidth: 1.5 },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2, marginTop: DOT_MARGIN },
  dot: { width: DOT_SIZE, borderRadius: radii.pill },
  unknown: { width: 4 * DOT_SIZE, borderRadius: radii.pill },
})
