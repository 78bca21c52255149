import CalendarX from 'lucide-react-native/icons/calendar-x'
import Layers from 'lucide-react-native/icons/layers'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { Banner } from '@/components/Banner'
import { useCalendarStore } from '@/store/appContext'
import { MAX_EVENT_COUNT } from '@/store/eventLoader'
import type { RangeEvents } from '@/store/useRangeEvents'
import { formatCount } from '@/utils/text'

interface StatusBannerProps {
  rangeEvents: RangeEvents
  onChooseCalendars: () => void
}

/** Explains why events are missing or may be outdated. Renders nothing when they are not. */
export const StatusBanner = ({
  rangeEvents: { status, events },
  onChooseCalendars,
}: StatusBannerProps) => {
  const hasCalendars = useCalendarStore(state => state.calendars.length > 0)
  const refreshCalendars = useCalendarStore(state => state.refreshCalendars)
  const chooseAction = { label: 'Calendars', onPress: onChooseCalendars }

  switch (status) {
    case 'failed':
      return (
        <Banner
          tone="neutral"
          glyph={RefreshCw}
          title="Couldn’t read your calendar"
          message={events.length > 0 ? 'These events may be out of date.' : 'Trying again shortly.'}
          action={{ label: 'Retry', onPress: refreshCalendars }}
        />
      )
    case 'noCalendars':
      return (
        <Banner
          glyph={CalendarX}
          title={hasCalendars ? 'Your chosen calendars are gone' : 'No calendars on this phone'}
          message={hasCalendars ? 'Choose which ones to show.' : 'Add an account to see events.'}
          action={chooseAction}
        />
      )
    case 'tooMany':
      return (
        <Banner
          glyph={Layers}
          title={`More than ${formatCount(MAX_EVENT_COUNT, 'event')}`}
          message="Show fewer calendars to see them."
          action={chooseAction}
        />
      )
    default:
      return null
  }
}
