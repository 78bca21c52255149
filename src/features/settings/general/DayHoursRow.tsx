import { useState } from 'react'
import { useShallow } from 'zustand/shallow'
import { FormRow } from '@/components/FormRow'
import { useRegionalSettings, useSettingsStore } from '@/store/appContext'
import type { SettingsState } from '@/store/settingsStore'
import type { DayHours } from '@/types/settings'
import { DayHoursSheet } from './DayHoursSheet'
import { formatHourRange } from './dayHoursSummary'

const selectDayHours = ({ settings }: SettingsState): DayHours => {
  const { dayStartHour, dayEndHour, endsNextDay } = settings
  return { dayStartHour, dayEndHour, endsNextDay }
}

export const DayHoursRow = () => {
  const hours = useSettingsStore(useShallow(selectDayHours))
  const updateSettings = useSettingsStore(state => state.updateSettings)
  const regional = useRegionalSettings()
  const [isEditing, setIsEditing] = useState(false)

  return (
    <>
      <FormRow
        label="Day hours"
        detail={hours.endsNextDay ? 'Overnight' : undefined}
        value={formatHourRange(hours, regional)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DayHoursSheet
          initialHours={hours}
          onSave={updateSettings}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  )
}
