import { defineConfig } from '@playwright/test'
import which from 'which'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

const findChromium = (): string => {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean)
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH')
  return path
}

const TIME_ZONE = 'Europe/Berlin'
// Sample events are generated in Node, in the zone that the browser uses.
process.env.TZ = TIME_ZONE

const port = Number(process.env.PREVIEW_PORT ?? 5190)
// Each port has its own output directory, so runs on different ports need no Vite process lock.
const viteOptions = `--config dev/vite.config.mts --outDir ../build/preview-${port} --bypass-lock --logLevel error`

export default defineConfig({
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'bench', testDir: 'bench/browser', workers: 1 },
  ],
  // A bundled preview loads several times faster than the development server's modules.
  webServer: {
    command: `vite build ${viteOptions} --emptyOutDir && vite preview ${viteOptions} --port ${port}`,
    port,
    timeout: 180_000,
  },
})
