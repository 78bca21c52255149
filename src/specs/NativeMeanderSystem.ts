import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** The device's first day of the week: 1 is Sunday, 7 is Saturday. */
  getFirstWeekday(): number
  /** Unlike react-native-localize on iOS, this is also right in locales with non-Latin digits. */
  uses24HourClock(): boolean
  /** Restarts the JavaScript runtime, which discards the time zone that Hermes has cached. */
  reloadJavaScript(): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('MeanderSystem')
