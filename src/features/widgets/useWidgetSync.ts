import { useEffect } from 'react'
import { useAppStores, useServices } from '@/store/appContext'
import { startWidgetSync } from './sync/startWidgetSync'

/** Keeps the widgets current while the app runs. Mount it once, after storage has been loaded. */
export const useWidgetSync = (): void => {
  const services = useServices()
  const stores = useAppStores()
  useEffect(() => startWidgetSync(stores, services), [stores, services])
}
