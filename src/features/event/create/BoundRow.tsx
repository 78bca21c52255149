import { StyleSheet, View } from 'react-native'
import { ErrorText } from '@/components/ErrorText'
import { FormRow } from '@/components/FormRow'
import type { DatePickerProps } from '@/services/Services'
import { useRegionalSettings, useServices, useSettingsStore } from '@/store/appContext'
import { spacing } from '@/theme/metrics'
import { formatDate, formatTime } from '@/utils/dateFormat'
import { getScheduleError } from './formRules'
import { getBound, setBound, type Schedule, type ScheduleBound } from './schedule'
import type { PickerState } from './usePickerState'
import { ValueButton } from './ValueButton'

const LABELS = {
  start: { row: 'Starts', date: 'Start date', time: 'Start time' },
  end: { row: 'Ends', date: 'End date', time: 'End time' },
}

interface BoundRowProps {
  bound: ScheduleBound
  schedule: Schedule
  pickers: PickerState
  onChange: (schedule: Schedule) => void
}

/** The start or the end of the event, with its open picker and its error below. */
export const BoundRow = ({ bound, schedule, pickers, onChange }: BoundRowProps) => {
  const { DatePicker } = useServices()
  const regional = useRegionalSettings()
  const weekStart = useSettingsStore(state => state.settings.weekStart)

  const value = getBound(schedule, bound)
  const texts = {
    date: formatDate(value, 'shortDayMonthYear', regional),
    time: formatTime(value, regional),
  }
  const modes: DatePickerProps['mode'][] = schedule.allDay ? ['date'] : ['date', 'time']
  const openMode = modes.find(mode => pickers.openPickerId === `${bound}-${mode}`)
  const error = bound === 'end' ? getScheduleError(schedule) : null

  return (
    <View>
      <FormRow label={LABELS[bound].row}>
        <View style={styles.buttons}>
          {modes.map(mode => (
            <ValueButton
              key={mode}
              label={LABELS[bound][mode]}
              text={texts[mode]}
              isExpanded={mode === openMode}
              isInvalid={error !== null}
              onPress={() => pickers.togglePicker(`${bound}-${mode}`)}
            />
          ))}
        </View>
      </FormRow>
      {openMode && (
        <DatePicker
          key={openMode}
          mode={openMode}
          value={value}
          uses24HourClock={regional.uses24HourClock}
          firstWeekday={weekStart}
          onChange={pickedValue => onChange(setBound(schedule, bound, pickedValue))}
          onClose={pickers.closePicker}
        />
      )}
      {/* Below the picker, so that the error does not move a wheel under the finger. */}
      <ErrorText message={error} style={styles.error} />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  error: { paddingHorizontal: spacing.md, paddingBottom: 12 },
})
