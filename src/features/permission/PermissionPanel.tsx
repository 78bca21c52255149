import CalendarOff from 'lucide-react-native/icons/calendar-off'
import { Banner } from '@/components/Banner'
import { useCalendarStore } from '@/store/appContext'
import { useCalendarAccessAction } from '@/store/useCalendarAccessAction'

export const PermissionPanel = () => {
  const isRestricted = useCalendarStore(state => state.access === 'restricted')
  return (
    <Banner
      glyph={CalendarOff}
      title={isRestricted ? 'Calendar access is restricted' : 'Calendar access is off'}
      message={isRestricted ? 'A rule on this phone blocks it.' : 'Your events can’t be shown.'}
      action={useCalendarAccessAction()}
    />
  )
}
