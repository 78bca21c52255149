import { AccessibilityInfo, Alert, Linking, Platform, type HostInstance } from 'react-native'
import { getCountry, getLocales, getTimeZone } from 'react-native-localize'
import type { Confirmation, SystemGateway } from '@/services/SystemGateway'
import systemModule from '@/specs/NativeMeanderSystem'
import type { RegionalSettings, Weekday } from '@/types/time'
import { createRestartScheduler } from '../createRestartScheduler'

/** Screen readers choose a focus of their own when a modal closes; ours must come after it. */
const FOCUS_DELAY_MS = 300

const SAMPLE_DAY = 22
const SAMPLE_DATE = new Date(Date.UTC(2000, 10, SAMPLE_DAY))

/** A locale with non-Latin digits or another calendar yields no match, and counts as day first. */
const isMonthFirstLocale = (locale: string): boolean => {
  const formatter = new Intl.DateTimeFormat(locale, {
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  })
  return formatter.format(SAMPLE_DATE).indexOf(String(SAMPLE_DAY)) > 0
}

/** react-native-localize caches nothing: each call reads the current system setting. */
const getRegionalSettings = (): RegionalSettings => ({
  timeZone: getTimeZone(),
  uses24HourClock: systemModule.uses24HourClock(),
  // On iOS the region is a setting of its own, and may differ from that of the language.
  isMonthFirst: isMonthFirstLocale(`${getLocales()[0].languageCode}-${getCountry()}`),
  firstWeekday: (systemModule.getFirstWeekday() - 1) as Weekday,
})

const showConfirmation = ({ title, message, confirmLabel, cancelLabel }: Confirmation) =>
  new Promise<boolean>(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    )
  })

const moveAccessibilityFocus = (view: HostInstance): void => {
  setTimeout(() => {
    if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
  }, FOCUS_DELAY_MS)
}

/** Call this as the runtime starts, which is when Hermes caches the time zone. */
export const createSystemGateway = (): SystemGateway => {
  const startupTimeZone = getTimeZone()
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getRegionalSettings,
    isTimeZoneStale: () => getTimeZone() !== startupTimeZone,
    ...createRestartScheduler(() => systemModule.reloadJavaScript()),
    openSettings: () => Linking.openSettings(),
    moveAccessibilityFocus,
    confirm: showConfirmation,
  }
}
