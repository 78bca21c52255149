import { I18nManager, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IS_WHEEL_PICKER, OptionPicker } from '@/components/OptionPicker'
import { useRegionalSettings } from '@/store/appContext'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { useFontScale } from '@/theme/useFontScale'
import { formatHour, HOURS_PER_DAY } from './dayHoursSummary'

/** Fits "12 PM" with the padding and arrow of Android's drop-down. */
const MIN_DROPDOWN_WIDTH = 104

/** In a right-to-left layout, Android's picker would otherwise show "8 AM" as "AM 8". */
const LEFT_TO_RIGHT_MARK = '\u200e'

interface HourFieldProps {
  label: string
  /** The first of the 24 hours offered. */
  minHour: number
  hour: number
  onChange: (hour: number) => void
}

/** A column of a wrapping row. A drop-down wraps when its text would not fit; a wheel never does. */
export const HourField = ({ label, minHour, hour, onChange }: HourFieldProps) => {
  const colors = useColors()
  const regional = useRegionalSettings()
  const minWidth = MIN_DROPDOWN_WIDTH * useFontScale()
  const directionMark = I18nManager.isRTL ? LEFT_TO_RIGHT_MARK : ''
  const dropdownFrame = [styles.dropdown, { backgroundColor: colors.cardControlFill }]

  return (
    <View style={[styles.field, !IS_WHEEL_PICKER && { minWidth }]}>
      <AppText variant="label" color="textSecondary" isCentered={IS_WHEEL_PICKER}>
        {label}
      </AppText>
      <View style={!IS_WHEEL_PICKER && dropdownFrame}>
        <OptionPicker
          label={label}
          values={Array.from({ length: HOURS_PER_DAY }, (_, index) => minHour + index)}
          selectedValue={hour}
          formatValue={value => directionMark + formatHour(value, regional)}
          onChange={onChange}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: 6 },
  dropdown: { paddingEnd: spacing.xs, borderRadius: radii.control },
})
