import { AppRegistry } from 'react-native'
import { refreshWidgetSnapshots } from '@/features/widgets/refreshWidgetSnapshots'
import widgetsModule from '@/specs/NativeMeanderWidgets'

jest.mock('../../App', () => ({ App: () => null }))
jest.mock('@/features/widgets/refreshWidgetSnapshots', () => ({
  refreshWidgetSnapshots: jest.fn(),
}))
jest.mock('@/specs/NativeMeanderCalendar', () => ({}))
jest.mock('@/specs/NativeMeanderSystem', () => ({}))
jest.mock('@/specs/NativeMeanderWidgets', () => ({
  writeRecord: jest.fn(),
  finishBackgroundRefresh: jest.fn(),
}))
jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Europe/Berlin' }))

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')

// index.js registers on import, and Jest clears the recorded calls before each test.
require('../../index')
const [appName, getComponent] = registerComponent.mock.calls[0]
const [, getTask] = registerHeadlessTask.mock.calls[0]

test('registers the app with the device services', () => {
  const Root = getComponent() as () => React.JSX.Element
  expect(appName).toBe('Meander')
  expect(Root().props.services.system.platform).toBe('ios')
})

test('the headless task writes records through the native module, then finishes', async () => {
  jest.mocked(refreshWidgetSnapshots).mockImplementation(async services => {
    await services.widgets.writeRecord({ mode: 'week' } as never)
  })
  await getTask()({})
  expect(widgetsModule.writeRecord).toHaveBeenCalledWith('week', '{"mode":"week"}')
  expect(widgetsModule.finishBackgroundRefresh).toHaveBeenCalledWith(true)
})
