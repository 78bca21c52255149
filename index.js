import { AppRegistry } from 'react-native'
import { refreshWidgetSnapshots } from '@/features/widgets/refreshWidgetSnapshots'
import { BACKGROUND_REFRESH_TASK, runBackgroundRefresh } from '@/services/device/backgroundRefresh'
import { createDeviceServices } from '@/services/device/createDeviceServices'
import { App } from './App'
import { name as appName } from './app.json'

const services = createDeviceServices()

const Root = () => <App services={services} />

const refreshInBackground = () =>
  runBackgroundRefresh(services.system, () => refreshWidgetSnapshots(services))

AppRegistry.registerComponent(appName, () => Root)
AppRegistry.registerHeadlessTask(BACKGROUND_REFRESH_TASK, () => refreshInBackground)
