import { test as baseTest, expect, type Page } from '@playwright/test'
import path from 'node:path'
import { HERON_RESERVOIR_POSITION } from '../../../dev/demoPositions'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import type { Simulation } from '../../../dev/fakes/createSimulationStore'
import { API_URL_STORAGE_KEY } from '../../../dev/preview/apiUrlStorageKey'
import { createTestBackend, type TestBackend } from '../../support/createTestBackend'
import { seedDeviceStorage, type DeviceOptions } from '../../support/seedDeviceStorage'
import { resetDatabase } from '../../support/testDatabase'
import { getTestServer, type TestServer } from '../../support/testServers'
import { listScreenDefects } from './listScreenDefects'
import { saveStableScreenshot } from './saveStableScreenshot'

export type ProjectOptions = { shouldSaveImages: boolean }

type Fixtures = ProjectOptions & {
  backend: TestBackend
  failOnPageErrors: void
  /** Set it with `test.use({ hasDemoHazards: false })` to start with empty lakes and no users. */
  hasDemoHazards: boolean
  openApp: (options?: DeviceOptions & { url?: string }) => Promise<void>
  /** Fails the test if the screen has a defect that `listScreenDefects` finds. */
  saveScreenshot: (name: string) => Promise<void>
  testServer: TestServer
  updateSimulation: (changes: Partial<Simulation>) => Promise<void>
}

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots')

export const test = baseTest.extend<Fixtures>({
  backend: ({ testServer }, provide) => provide(createTestBackend(testServer.apiUrl, fetch)),

  baseURL: process.env.PREVIEW_URL,

  failOnPageErrors: [
    async ({ page }, provide) => {
      const errors = collectPageErrors(page)
      await provide()
      expect(errors, 'uncaught exceptions and console errors').toEqual([])
    },
    { auto: true }
  ],

  hasDemoHazards: [true, { option: true }],

  openApp: ({ page, testServer }, provide) =>
    provide(async ({ url = '/', ...deviceOptions } = {}) => {
      const values = new Map([[API_URL_STORAGE_KEY, testServer.apiUrl]])
      seedDeviceStorage(createMemoryStorage(values), { position: HERON_RESERVOIR_POSITION, ...deviceOptions })
      await page.addInitScript(
        entries => {
          // The script also runs on a reload, which must keep what the app stored.
          if (localStorage.length === 0) {
            entries.forEach(([key, value]) => localStorage.setItem(key, value))
          }
        },
        [...values]
      )
      await page.goto(url)
    }),

  page: async ({ page }, provide) => {
    await provide(page)
    // A route handler that is still reading a response throws when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' })
  },

  saveScreenshot: ({ page, shouldSaveImages }, provide, { project }) =>
    provide(async name => {
      if (shouldSaveImages) {
        await saveStableScreenshot(page, path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`))
      }
      expect.soft(await page.evaluate(listScreenDefects), `defects of screen "${name}"`).toEqual([])
    }),

  shouldSaveImages: [true, { option: true }],

  testServer: async ({ hasDemoHazards }, provide, { parallelIndex }) => {
    const testServer = getTestServer(parallelIndex)
    await resetDatabase(testServer.databaseName, { hasDemoHazards })
    await createTestBackend(testServer.apiUrl, fetch).resetProviders()
    await provide(testServer)
  },

  updateSimulation: ({ page }, provide) =>
    provide(changes => page.evaluate(value => window.updateSimulation(value), changes))
})

function collectPageErrors(page: Page): string[] {
  const errors: string[] = []
  page.on('pageerror', error => errors.push(error.stack ?? error.message))
  page.on('console', message => {
    // Chromium logs each failed API request, including those that the app handles.
    const isApiFailure = /\/v1\//.test(message.location().url) || message.text().startsWith('WebSocket connection')
    if (message.type() === 'error' && !isApiFailure) {
      errors.push(`${message.text()} (${message.location().url})`)
    }
  })

  return errors
}
