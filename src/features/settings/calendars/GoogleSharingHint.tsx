import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import { useCalendarStore, useServices } from '@/store/appContext'
import { StatusCard } from '../components/StatusCard'

/** On Android, a setting in Google Calendar can hide its calendars from apps that have access. */
export const GoogleSharingHint = () => {
  const { system } = useServices()
  const lacksGoogleCalendar = useCalendarStore(
    ({ access, status, calendars }) =>
      access === 'full' && status === 'ready' && !calendars.some(calendar => calendar.isGoogle),
  )
  if (system.platform !== 'android' || !lacksGoogleCalendar) return null
  return (
    <StatusCard
      glyph={CircleQuestionMark}
      title="Missing your Google calendars?"
      message="In the Google Calendar app, open Settings, then General, and turn on “Share Google Calendar data with other apps”."
    />
  )
}
