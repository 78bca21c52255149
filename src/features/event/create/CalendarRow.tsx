import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorSwatch } from '@/components/ColorSwatch'
import { FormRow } from '@/components/FormRow'
import { Icon } from '@/components/Icon'
import { IS_WHEEL_PICKER, OptionPicker } from '@/components/OptionPicker'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/theme/metrics'
import type { CalendarRef } from '@/types/calendar'
import { getCalendarLabel } from './formRules'
import type { PickerState } from './usePickerState'

const LABEL = 'Calendar'

interface CalendarRowProps {
  calendars: readonly CalendarRef[]
  calendar: CalendarRef
  pickers: PickerState
  onChange: (calendarId: string) => void
}

export const CalendarRow = ({ calendars, calendar, pickers, onChange }: CalendarRowProps) => {
  const picker = (
    <OptionPicker
      label={LABEL}
      values={[...calendars.keys()]}
      selectedValue={calendars.indexOf(calendar)}
      formatValue={index => getCalendarLabel(calendars[index], calendars)}
      onChange={index => onChange(calendars[index].id)}
    />
  )
  const name = getCalendarLabel(calendar, calendars)
  const isExpanded = pickers.openPickerId === 'calendar'
  const row = (
    <FormRow label={LABEL}>
      <View style={styles.value}>
        <ColorSwatch color={calendar.color} />
        <AppText color={isExpanded ? 'accent' : 'textSecondary'} style={styles.name}>
          {name}
        </AppText>
        <Icon glyph={ChevronsUpDown} size={16} color="textSecondary" />
      </View>
    </FormRow>
  )

  if (!IS_WHEEL_PICKER) {
    return (
      <View>
        <View aria-hidden>{row}</View>
        <View style={styles.dropdown}>{picker}</View>
      </View>
    )
  }
  return (
    <View>
      <Touchable
        aria-label={`${LABEL}, ${name}`}
        aria-expanded={isExpanded}
        onPress={() => pickers.togglePicker('calendar')}>
        {row}
      </Touchable>
      {isExpanded && picker}
    </View>
  )
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, paddingVertical: 6 },
  // Android's drop-down cannot show a swatch or wrap its text, so it covers the row invisibly and
  // takes its touches. TalkBack would skip it at an opacity of 0.
  dropdown: { ...StyleSheet.absoluteFill, flexDirection: 'row', opacity: 0.001 },
})
