import { createAppStores, loadStoredState } from '@/store/createAppStores'
import { DEFAULT_NOW } from './builders'
import { createTestServices, type TestServiceOptions } from './createTestServices'

/** Returns loaded stores on fake services, with a fake clock at `options.now`. */
export const createTestStores = async (options: TestServiceOptions & { now?: string } = {}) => {
  jest.useFakeTimers({ now: new Date(options.now ?? DEFAULT_NOW) })
  const services = await createTestServices(options)
  const stores = createAppStores(services)
  await loadStoredState(stores)
  await stores.calendar.getState().refreshCalendars()
  return { services, stores }
}
