import type { SystemGateway } from '@/services/SystemGateway'
import widgetsModule from '@/specs/NativeMeanderWidgets'

/** The headless task that both native projects start. */
export const BACKGROUND_REFRESH_TASK = 'RefreshWidgetSnapshots'

/**
 * Runs `refreshSnapshots` and reports its outcome to the system. It never rejects, because React
 * Native keeps a rejected headless task running until its timeout.
 *
 * With a stale time zone, periods and time labels would be those of the previous zone. The task
 * then fails without writing, and restarts the runtime so that the next attempt is correct.
 */
export const runBackgroundRefresh = async (
  system: SystemGateway,
  refreshSnapshots: () => Promise<unknown>,
): Promise<void> => {
  if (system.isTimeZoneStale()) {
    widgetsModule.finishBackgroundRefresh(false)
    system.requestRestart()
    return
  }
  try {
    await refreshSnapshots()
    widgetsModule.finishBackgroundRefresh(true)
  } catch {
    widgetsModule.finishBackgroundRefresh(false)
  }
}
