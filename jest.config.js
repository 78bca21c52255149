const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'expo-checkbox',
  'react-error-boundary',
  'standard-navigation',
  'plist',
  'lucide-react-native',
]

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro bundles this package's source; its CommonJS build breaks worklets.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
  clearMocks: true,
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
}
