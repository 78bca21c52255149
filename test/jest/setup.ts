import fc from 'fast-check'
import { setUpTests } from 'react-native-reanimated'

fc.configureGlobal({ seed: 20270210, numRuns: 50 })

setUpTests()

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

/** The bottom sheet library causes these on every mount. */
const IGNORED_WARNINGS = /Dependencies should only be used on the web|scrollable node handle id/
const printWarning = console.warn
console.warn = (message, ...rest) => {
  if (!IGNORED_WARNINGS.test(message)) printWarning(message, ...rest)
}

beforeEach(() => {
  // The React Native preset reports a font scale of 2.
  const window = { width: 393, height: 852, scale: 3, fontScale: 1 }
  require('react-native').Dimensions.set({ window, screen: window })
})
