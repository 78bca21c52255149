import { Picker } from '@react-native-picker/picker'
import { Platform, StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE, textStyles } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useTextStyle } from '@/theme/useFontScale'

/** The picker is an inline 216-point wheel on iOS, and a drop-down menu on Android. */
export const IS_WHEEL_PICKER = Platform.OS === 'ios'

interface OptionPickerProps<Value extends number> {
  label: string
  values: readonly Value[]
  selectedValue: Value
  formatValue: (value: Value) => string
  onChange: (value: Value) => void
  /** The colour of the closed drop-down's text. */
  color?: ColorName
}

/** Fills the width of its parent. */
export const OptionPicker = <Value extends number>({
  label,
  values,
  selectedValue,
  formatValue,
  onChange,
  color = 'textPrimary',
}: OptionPickerProps<Value>) => {
  const colors = useColors()
  const { fontFamily, fontSize } = useTextStyle(
    'body',
    IS_WHEEL_PICKER ? BAR_MAX_FONT_SCALE : undefined,
  )
  // Android applies the system text size to items itself.
  const androidItemStyle = { fontFamily, fontSize: textStyles.body.fontSize }

  return (
    <Picker
      // On Android the label replaces the spoken value, so it has to include it.
      accessibilityLabel={
        Platform.OS === 'android' ? `${label}, ${formatValue(selectedValue)}` : label
      }
      mode="dropdown"
      selectedValue={selectedValue}
      onValueChange={(_value, index) => onChange(values[index])}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{ fontFamily, fontSize, color: colors.textPrimary }}
      style={[styles.picker, { fontFamily, fontSize, color: colors[color] }]}>
      {values.map(value => (
        <Picker.Item
          key={value}
          value={value}
          label={formatValue(value)}
          color={colors.textPrimary}
          style={androidItemStyle}
        />
      ))}
    </Picker>
  )
}

const styles = StyleSheet.create({
  picker: { width: '100%', minHeight: MIN_TOUCH_SIZE },
})
