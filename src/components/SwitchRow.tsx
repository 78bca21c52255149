import { Pressable, StyleSheet, Switch, View } from 'react-native'
import { useColors } from '@/theme/useColors'
import { FormRow } from './FormRow'

interface SwitchRowProps {
  label: string
  detail?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is a touch target; screen readers and keyboards use the switch itself. */
export const SwitchRow = ({ label, detail, value, onChange }: SwitchRowProps) => {
  const colors = useColors()
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <FormRow label={label} detail={detail}>
        <View style={styles.control}>
          <Switch
            // React Native's Switch does not translate `aria-label`.
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.separator, true: colors.accent }}
            ios_backgroundColor={colors.separator}
            thumbColor={colors.switchThumb}
          />
        </View>
      </FormRow>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  control: { marginStart: 'auto', paddingVertical: 6 },
})
