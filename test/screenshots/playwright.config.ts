import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { findChromium } from './support/findChromium'
import type { ProjectOptions } from './support/fixtures'

export const PHONE_VIEWPORT = { height: 844, width: 390 }
const SMALL_PHONE_VIEWPORT = { height: 568, width: 320 }
const LARGE_PHONE_VIEWPORT = { height: 932, width: 430 }

const CHROMIUM_ARGS = ['--disable-gpu', '--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1']
const DOUBLE_FONT_SIZE_ARG = '--blink-settings=defaultFontSize=32'

// Each worker has its own server and database. The limit keeps them within PostgreSQL's default of 100 connections.
const MAX_WORKER_COUNT = 4

const executablePath = findChromium()

// Playwright empties its output directory at start-up, so concurrent runs need one each. Workers inherit the id.
process.env.TEST_RUN_ID ??= String(process.pid)

export default defineConfig<ProjectOptions>({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './support/globalSetup.ts',
  globalTeardown: './support/globalTeardown.ts',
  outputDir: `../../test-results/${process.env.TEST_RUN_ID}`,
  projects: [
    { name: 'light', use: { colorScheme: 'light', viewport: PHONE_VIEWPORT } },
    { name: 'dark', use: { colorScheme: 'dark', viewport: PHONE_VIEWPORT } },
    { name: 'small', use: { colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT } },
    {
      name: 'large-text',
      use: {
        launchOptions: { args: [...CHROMIUM_ARGS, DOUBLE_FONT_SIZE_ARG], executablePath },
        viewport: LARGE_PHONE_VIEWPORT
      }
    }
  ],
  reporter: 'list',
  timeout: 60_000,
  tsconfig: '../tsconfig.json',
  use: {
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    launchOptions: { args: CHROMIUM_ARGS, executablePath },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Chicago'
  },
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT)
})
