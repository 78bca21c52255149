const { readdirSync } = require('node:fs')

/** Directories of src/, highest first. Each may import only those listed after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'store',
  'services',
  'specs',
  'theme',
  'utils',
  'types',
]

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: 'Imports run downward; see LAYERS in .eslintrc.js.',
}))

const featureZones = readdirSync(`${__dirname}/src/features`).map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [...new Set([`./${feature}`, './timeline'])],
  message: 'A feature may import no other feature except timeline.',
}))

const boundaryZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'The phone app must not import development code.',
  },
  {
    target: ['./App.tsx', './dev', ...LAYERS.slice(0, 5).map(layer => `./src/${layer}`)],
    from: ['./src/services/device', './src/specs'],
    message: 'Only index.js may import the device services.',
  },
]

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android/', '/ios/', 'build/', 'coverage/', '!.ci/', '!.*.js'],
  settings: {
    'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: ['error', 'multi-line'],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, ...featureZones, ...boundaryZones] },
    ],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        pathGroups: [{ pattern: '@/**', group: 'internal' }],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser', env: { node: true } },
    { files: ['test/**', '*.test.*'], env: { jest: true }, globals: { setTimeZone: 'readonly' } },
    { files: ['dev/**', 'test/e2e/**', 'bench/browser/**'], env: { browser: true } },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        // Event text must never reach a log, and the app makes no network call.
        'no-console': 'error',
        'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import from lucide-react-native/icons/<name>.',
          },
          {
            name: 'date-fns',
            message: 'Import from date-fns/<function>; Metro does not tree-shake.',
          },
        ],
      },
    },
    {
      files: ['*.test.*'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
}
