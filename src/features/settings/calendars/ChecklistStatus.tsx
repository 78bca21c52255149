import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import EyeOff from 'lucide-react-native/icons/eye-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useCalendarStore, useSettingsStore } from '@/store/appContext'
import { isAccessMissing } from '@/store/calendarStore'
import { useCalendarAccessAction } from '@/store/useCalendarAccessAction'
import { SELECT_ALL_CALENDARS } from '@/utils/calendarSelection'
import { StatusCard } from '../components/StatusCard'
import { ChecklistSkeleton } from './ChecklistSkeleton'

/** Explains why the checklist is empty, outdated or without a selection; otherwise renders nothing. */
export const ChecklistStatus = () => {
  const { access, status, calendars, selectedCalendars, refreshCalendars } = useCalendarStore(
    state => state,
  )
  const updateSettings = useSettingsStore(state => state.updateSettings)
  const accessAction = useCalendarAccessAction()

  if (isAccessMissing(access)) {
    return (
      <StatusCard
        glyph={CalendarOff}
        tone="warning"
        title="No calendar access"
        message={
          access === 'restricted'
            ? 'Parental controls or your organisation block calendar access on this phone.'
            : 'Give Meander full access to choose which calendars appear on your line.'
        }
        action={accessAction}
      />
    )
  }
  if (status === 'loading') return <ChecklistSkeleton />
  if (status === 'failed') {
    return (
      <StatusCard
        glyph={TriangleAlert}
        tone="warning"
        title="Couldn’t read your calendars"
        message={calendars.length > 0 ? 'This list may be out of date.' : 'Your choices are kept.'}
        action={{ label: 'Try again', onPress: refreshCalendars }}
      />
    )
  }
  if (calendars.length === 0) {
    return (
      <StatusCard
        glyph={CalendarPlus}
        title="No calendars on this phone"
        message="Add an account in your phone’s settings, and its calendars will appear here."
        action={{ label: 'Check again', onPress: refreshCalendars }}
      />
    )
  }
  if (selectedCalendars.length === 0) {
    return (
      <StatusCard
        glyph={EyeOff}
        tone="warning"
        title="No calendar is shown"
        message="The calendars you chose are no longer on this phone. Choose another below."
        action={{
          label: 'Show all calendars',
          onPress: () => updateSettings(SELECT_ALL_CALENDARS),
        }}
      />
    )
  }
  return null
}
