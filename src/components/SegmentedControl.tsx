import { I18nManager, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'
import type { ColorName } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics'
import { ENTRY_SPRING } from '@/theme/motion'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { playHaptic } from '@/utils/haptics'
import { AppText } from './AppText'
import { TAB_ROLE } from './tabRole'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[]
  labels: Record<Value, string>
  selectedValue: Value
  onChange: (value: Value) => void
  fill?: ColorName
}

export const SegmentedControl = <Value extends string>({
  values,
  labels,
  selectedValue,
  onChange,
  fill = 'controlFill',
}: SegmentedControlProps<Value>) => {
  const colors = useColors()
  const offsetPercent = values.indexOf(selectedValue) * (I18nManager.isRTL ? -100 : 100)
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(`${offsetPercent}%` as const, ENTRY_SPRING) }],
  }))
  const thumbStyle = {
    width: `${100 / values.length}%` as const,
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  }
  const selectValue = (value: Value) => {
    if (value === selectedValue) return
    playHaptic('selection')
    onChange(value)
  }

  return (
    <View style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors[fill] }]}>
        <Animated.View style={[styles.thumb, thumbStyle, thumbPosition]} />
      </View>
      <View role="tablist" style={styles.segments}>
        {values.map(value => (
          <Touchable
            key={value}
            role={TAB_ROLE}
            aria-selected={value === selectedValue}
            onPress={() => selectValue(value)}
            style={styles.segment}>
            <AppText
              variant="segment"
              color={value === selectedValue ? 'textPrimary' : 'textSecondary'}
              maxScale={BAR_MAX_FONT_SCALE}
              isCentered>
              {labels[value]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

const TRACK_PADDING = 2

const styles = StyleSheet.create({
  control: { height: MIN_TOUCH_SIZE },
  track: {
    ...StyleSheet.absoluteFill,
    top: 4,
    bottom: 4,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
  },
  thumb: { borderRadius: radii.control },
  segments: { flex: 1, flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  segment: { flex: 1, justifyContent: 'center' },
})
