import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Atomically replaces the stored record of `mode`, then asks the system to redraw widgets. */
  writeRecord(mode: string, json: string): Promise<void>
  /** Ends the pending system background task, if there is one. */
  finishBackgroundRefresh(succeeded: boolean): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('MeanderWidgets')
