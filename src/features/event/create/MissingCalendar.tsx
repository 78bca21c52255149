import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Lock from 'lucide-react-native/icons/lock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { FormRow } from '@/components/FormRow'
import { useCalendarStore } from '@/store/appContext'
import { type CalendarState, isAccessMissing } from '@/store/calendarStore'
import { useCalendarAccessAction } from '@/store/useCalendarAccessAction'

type CalendarProblem = 'loading' | 'noAccess' | 'failed' | 'readOnly'

/** Returns the reason why no writable calendar is listed. */
const getCalendarProblem = ({ access, status }: CalendarState): CalendarProblem => {
  if (isAccessMissing(access)) return 'noAccess'
  return status === 'ready' ? 'readOnly' : status
}

/** Explains why there is no calendar to save to, and offers the remedy. */
export const MissingCalendarBanner = () => {
  const problem = useCalendarStore(getCalendarProblem)
  const refreshCalendars = useCalendarStore(state => state.refreshCalendars)
  const accessAction = useCalendarAccessAction()
  const retryAction = { label: 'Try again', onPress: refreshCalendars }

  switch (problem) {
    case 'loading':
      return null
    case 'noAccess':
      return (
        <Banner
          glyph={Lock}
          title="Calendar access is off"
          message="Meander needs it to add events."
          action={accessAction}
        />
      )
    case 'failed':
      return (
        <Banner
          glyph={TriangleAlert}
          title="Couldn’t load calendars"
          message="An event needs a calendar."
          action={retryAction}
        />
      )
    case 'readOnly':
      return (
        <Banner
          glyph={CalendarOff}
          title="Events can’t be added"
          message="Create a calendar in your phone’s calendar app first."
          action={retryAction}
        />
      )
  }
}

const PROBLEM_LABELS: Record<CalendarProblem, string> = {
  loading: 'Loading…',
  noAccess: 'No access',
  failed: 'Not loaded',
  readOnly: 'No writable calendar',
}

/** The disabled form of `CalendarRow`. */
export const MissingCalendarRow = () => {
  const label = PROBLEM_LABELS[useCalendarStore(getCalendarProblem)]
  return (
    <View accessible role="button" aria-disabled aria-label={`Calendar, ${label}`}>
      <FormRow label="Calendar" value={label} />
    </View>
  )
}
