import { getTimeZone, uses24HourClock } from 'react-native-localize'
import { createRestartScheduler } from '@/services/createRestartScheduler'
import type { SystemGateway } from '@/services/SystemGateway'
import type { RegionalSettings, Weekday } from '@/types/time'
import type { FakeCalendarGateway } from '../test/FakeCalendarGateway'
import type { PreviewDevice } from './previewInterface'
import { showAlert } from './showAlert'

const getBrowserSettings = (): RegionalSettings => {
  const partTypes = new Intl.DateTimeFormat(navigator.language)
    .formatToParts()
    .map(part => part.type)
  const firstDay = new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1
  return {
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    isMonthFirst: partTypes.indexOf('month') < partTypes.indexOf('day'),
    firstWeekday: (firstDay % 7) as Weekday,
  }
}

export const createPreviewSystem = (
  calendar: FakeCalendarGateway,
  device: PreviewDevice,
): SystemGateway => ({
  platform: device.platform ?? 'ios',
  getRegionalSettings: () => ({ ...getBrowserSettings(), ...device }),
  // A browser's `Date` follows the system time zone.
  isTimeZoneStale: () => false,
  ...createRestartScheduler(() => window.location.reload()),
  // react-native-web's `Modal` restores focus itself.
  moveAccessibilityFocus: () => {},
  confirm: showAlert,
  openSettings: async () => {
    const isAllowed = await showAlert({
      title: 'System settings',
      message: 'Give Meander full access to your calendar?',
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    })
    calendar.access = isAllowed ? 'full' : 'denied'
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'))
  },
})
