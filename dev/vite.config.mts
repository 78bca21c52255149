import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url))

const SOURCE_DIRECTORY = resolvePath('../src')
const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//
const SCRIPT_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx']

/** Libraries ship their browser implementations as `.web.*` files. */
const extensions = [
  ...SCRIPT_EXTENSIONS.map(extension => `.web${extension}`),
  ...SCRIPT_EXTENSIONS,
  '.json',
]

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const hasWorklets = id.startsWith(SOURCE_DIRECTORY) || WORKLET_PACKAGES.test(id)
    if (!hasWorklets || !/\.[jt]sx?$/.test(id)) return null
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    })
    return { code: result?.code ?? code, map: result?.map }
  },
}

const define = { global: 'globalThis', __DEV__: String(process.env.NODE_ENV !== 'production') }

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [workletsPlugin],
  define,
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: `${SOURCE_DIRECTORY}/` },
    ],
  },
  build: { rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx', '.png': 'dataurl' },
      transform: { define },
      plugins: [workletsPlugin],
    },
  },
})
