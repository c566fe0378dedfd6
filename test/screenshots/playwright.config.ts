import { defineConfig } from '@playwright/test'
import { findChromium } from './support/findChromium'

const PHONE_VIEWPORT = { height: 844, width: 390 }
const SMALL_PHONE_VIEWPORT = { height: 568, width: 320 }

// Playwright empties its output directory at start-up, so concurrent runs need one each. Workers inherit the id.
process.env.TEST_RUN_ID ??= String(process.pid)

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './support/globalSetup.ts',
  globalTeardown: './support/globalTeardown.ts',
  outputDir: `../../test-results/${process.env.TEST_RUN_ID}`,
  projects: [
    { name: 'light', use: { colorScheme: 'light', viewport: PHONE_VIEWPORT } },
    { name: 'dark', use: { colorScheme: 'dark', viewport: PHONE_VIEWPORT } },
    { name: 'small', use: { colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT } }
  ],
  reporter: 'list',
  timeout: 60_000,
  tsconfig: '../tsconfig.json',
  use: {
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    launchOptions: {
      args: ['--disable-gpu', '--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
      executablePath: findChromium()
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Chicago'
  },
  // Each worker has its own server and database.
  workers: 2
})
