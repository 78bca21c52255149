import { StyleSheet, View } from 'react-native'
import { FormRow } from '@/components/FormRow'
import { IS_WHEEL_PICKER, OptionPicker } from '@/components/OptionPicker'
import { useSettingsStore } from '@/store/appContext'
import { useFontScale, useIsLargeText } from '@/theme/useFontScale'
import type { Weekday } from '@/types/time'
import { WEEKDAY_NAMES } from '@/utils/dateFormat'
import { WheelRow } from './WheelRow'

const LABEL = 'Week starts on'
const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 0]

/** Android's drop-down has no intrinsic width. This fits "Wednesday", its padding and the arrow. */
const DROPDOWN_WIDTH = 134

export const WeekStartRow = () => {
  const weekStart = useSettingsStore(state => state.settings.weekStart)
  const updateSettings = useSettingsStore(state => state.updateSettings)
  const fontScale = useFontScale()
  const isLargeText = useIsLargeText()

  const picker = (
    <OptionPicker
      label={LABEL}
      values={WEEKDAYS}
      selectedValue={weekStart}
      formatValue={weekday => WEEKDAY_NAMES[weekday]}
      onChange={weekday => updateSettings({ weekStart: weekday })}
      color="textSecondary"
    />
  )

  if (IS_WHEEL_PICKER) {
    return (
      <WheelRow label={LABEL} value={WEEKDAY_NAMES[weekStart]}>
        {picker}
      </WheelRow>
    )
  }
  return (
    <FormRow label={LABEL}>
      <View
        style={[
          styles.dropdown,
          isLargeText ? styles.stacked : { width: DROPDOWN_WIDTH * fontScale },
        ]}>
        {picker}
      </View>
    </FormRow>
  )
}

const styles = StyleSheet.create({
  // The drop-down insets its own arrow.
  dropdown: { marginEnd: -12 },
  stacked: { width: '100%', flexGrow: 1 },
})
