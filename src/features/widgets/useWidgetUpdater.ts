import { useStore } from 'zustand'
import { useServices } from '@/store/appContext'
import { getWidgetUpdater, type WidgetUpdaterState } from './sync/widgetUpdater'

export const useWidgetUpdater = <T>(selector: (state: WidgetUpdaterState) => T): T =>
  useStore(getWidgetUpdater(useServices()), selector)
