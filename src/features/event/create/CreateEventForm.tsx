import { useMemo, useRef, useState } from 'react'
import { Keyboard, StyleSheet, type ScrollViewInstance, type TextInputInstance } from 'react-native'
import { Card } from '@/components/Card'
import { SwitchRow } from '@/components/SwitchRow'
import { useCalendarStore } from '@/store/appContext'
import { useRestartBlock } from '@/store/timeZoneRestart'
import { playHaptic } from '@/utils/haptics'
import { BoundRow } from './BoundRow'
import { CalendarRow } from './CalendarRow'
import { FormHeader } from './FormHeader'
import { FormLayout } from './FormLayout'
import { getScheduleError, getTargetCalendar, getTitleError, getTitleLength } from './formRules'
import { MissingCalendarBanner, MissingCalendarRow } from './MissingCalendar'
import { setAllDay, type Schedule } from './schedule'
import { TextField } from './TextField'
import { TitleCard } from './TitleCard'
import { useFormExit } from './useFormExit'
import { useFormValues } from './useFormValues'
import { usePickerState } from './usePickerState'
import { useSaveEvent } from './useSaveEvent'

interface CreateEventFormProps {
  /** Epoch milliseconds. By default the start follows from the selected date. */
  start?: number
}

export const CreateEventForm = ({ start }: CreateEventFormProps) => {
  const { values, isEdited, updateValues } = useFormValues(start)
  const { saveStatus, saveEvent } = useSaveEvent()
  const pickers = usePickerState()
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const scrollRef = useRef<ScrollViewInstance>(null)
  const titleRef = useRef<TextInputInstance>(null)
  useFormExit(isEdited, saveStatus)
  useRestartBlock()

  const calendars = useCalendarStore(state => state.calendars)
  const selectedCalendars = useCalendarStore(state => state.selectedCalendars)
  const writableCalendars = calendars.filter(calendar => calendar.allowsModifications)
  const calendar = getTargetCalendar(writableCalendars, selectedCalendars, values.calendarId)

  const titleLength = useMemo(() => getTitleLength(values.title), [values.title])
  const titleError = getTitleError(titleLength)
  const { schedule } = values
  const setSchedule = (newSchedule: Schedule) => updateValues({ schedule: newSchedule })

  const submitForm = () => {
    setHasSubmitted(true)
    if (titleError) titleRef.current?.focus()
    else Keyboard.dismiss()
    if (calendar && !titleError && !getScheduleError(schedule)) return saveEvent(values, calendar)
    playHaptic('warning')
    pickers.closePicker()
    scrollRef.current?.scrollTo({ y: 0 })
  }

  const setNotes = (notes: string) => {
    updateValues({ notes })
    // iOS reveals the caret only as the keyboard opens, not as the last field grows.
    scrollRef.current?.scrollToEnd()
  }

  return (
    <FormLayout
      scrollRef={scrollRef}
      header={<FormHeader saveStatus={saveStatus} hasCalendar={!!calendar} onSave={submitForm} />}>
      {!calendar && <MissingCalendarBanner />}
      <TitleCard
        titleRef={titleRef}
        values={values}
        titleLength={titleLength}
        titleError={hasSubmitted || titleLength > 0 ? titleError : null}
        autoFocus={!!calendar}
        onChange={updateValues}
        onFocus={pickers.closePicker}
      />
      <Card>
        <SwitchRow
          label="All day"
          value={schedule.allDay}
          onChange={allDay => setSchedule(setAllDay(schedule, allDay))}
        />
        <BoundRow bound="start" schedule={schedule} pickers={pickers} onChange={setSchedule} />
        <BoundRow bound="end" schedule={schedule} pickers={pickers} onChange={setSchedule} />
      </Card>
      <Card>
        {calendar ? (
          <CalendarRow
            calendars={writableCalendars}
            calendar={calendar}
            pickers={pickers}
            onChange={calendarId => updateValues({ calendarId })}
          />
        ) : (
          <MissingCalendarRow />
        )}
      </Card>
      <Card>
        <TextField
          label="Notes"
          multiline
          value={values.notes}
          onChangeText={setNotes}
          onFocus={pickers.closePicker}
          style={styles.notes}
        />
      </Card>
    </FormLayout>
  )
}

const styles = StyleSheet.create({
  // The maximum fits above the keyboard of the smallest phone.
  notes: { minHeight: 112, maxHeight: 168, verticalAlign: 'top' },
})
