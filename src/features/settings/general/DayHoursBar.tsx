import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useRegionalSettings } from '@/store/appContext'
import { radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { formatHour, HOURS_PER_DAY, type HourSpan } from './dayHoursSummary'

const SCALE_HOURS = [0, 12, 24]

const toPercent = (hourCount: number) => `${(100 * hourCount) / HOURS_PER_DAY}%` as const

interface DayHoursBarProps {
  spans: readonly HourSpan[]
}

/** Highlights `spans` on a track from midnight to midnight. */
export const DayHoursBar = ({ spans }: DayHoursBarProps) => {
  const colors = useColors()
  const regional = useRegionalSettings()
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { backgroundColor: colors.cardControlFill }]}>
        {spans.map(({ startHour, endHour }) => (
          <View
            key={startHour}
            style={[
              styles.span,
              {
                start: toPercent(startHour),
                width: toPercent(endHour - startHour),
                backgroundColor: colors.accent,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.scale}>
        {SCALE_HOURS.map(hour => (
          <AppText key={hour} variant="caption" color="textSecondary" maxScale={BAR_MAX_FONT_SCALE}>
            {formatHour(hour, regional)}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  track: { height: spacing.sm, borderRadius: radii.pill },
  span: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.pill },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
})
