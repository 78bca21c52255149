import { StyleSheet, Switch, View } from 'react-native'
import { useColors } from '@/theme/useColors'
import { FormRow } from './FormRow'

interface SwitchRowProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
}

export const SwitchRow = ({ label, value, onChange }: SwitchRowProps) => {
  const colors = useColors()
  return (
    <FormRow label={label}>
      <View style={styles.control}>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.separator, true: colors.accent }}
          thumbColor={colors.switchThumb}
        />
      </View>
    </FormRow>
  )
}

const styles = StyleSheet.create({
  control: { paddingVertical: 6 },
})
