import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** The device's first day of the week: 1 is Sunday, 7 is Saturday. */
  getFirstWeekday(): number
  /** Restarts the JavaScript runtime, which discards the time zone that Hermes has cached. */
  reloadJavaScript(): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('MeanderSystem')
