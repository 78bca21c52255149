import { getWidgetUpdater, type WidgetServices } from './sync/widgetUpdater'

/**
 * Brings the stored widget records up to date without any UI. Rejects when a read or a write
 * fails; a failed read of storage or of the calendar leaves the stored records as they are.
 */
export const refreshWidgetSnapshots = async (services: WidgetServices): Promise<void> => {
  const updater = getWidgetUpdater(services)
  await updater.getState().updateWidgets()
  if (updater.getState().hasFailed) throw new Error('The widget records could not be refreshed')
}
