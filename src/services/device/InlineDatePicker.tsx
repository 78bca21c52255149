import DateTimePicker from '@react-native-community/datetimepicker'
import { StyleSheet } from 'react-native'
import type { DatePickerProps } from '@/services/Services'
import { useColors } from '@/theme/useColors'

/** iOS's calendar or time wheel. UIKit takes the clock format and first weekday from the system. */
export const InlineDatePicker = ({ mode, value, onChange }: DatePickerProps) => {
  const colors = useColors()
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={colors.accent}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
      style={styles.picker}
    />
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
