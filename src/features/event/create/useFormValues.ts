import { useState } from 'react'
import { useAppStores } from '@/store/appContext'
import type { AppStores } from '@/store/createAppStores'
import type { FormValues } from './formRules'
import { createSchedule, getDefaultStart } from './schedule'

const createInitialValues = (stores: AppStores, start: number | undefined): FormValues => {
  const { settings } = stores.settings.getState()
  const { selectedDate } = stores.timeline.getState()
  const { now } = stores.clock.getState()
  return {
    title: '',
    location: '',
    notes: '',
    schedule: createSchedule(
      start ?? getDefaultStart(selectedDate, settings.lastMode, now, settings),
    ),
    calendarId: settings.lastCalendarId,
  }
}

interface FormState {
  values: FormValues
  isEdited: boolean
  updateValues: (changes: Partial<FormValues>) => void
}

/** Holds the form's fields. `start` overrides the start that follows from the selected date. */
export const useFormValues = (start: number | undefined): FormState => {
  const stores = useAppStores()
  const [initialValues] = useState(() => createInitialValues(stores, start))
  const [values, setValues] = useState(initialValues)
  return {
    values,
    isEdited: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: changes => setValues(current => ({ ...current, ...changes })),
  }
}
