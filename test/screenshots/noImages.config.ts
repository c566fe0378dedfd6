import { defineConfig } from '@playwright/test'
import screenshotConfig, { PHONE_VIEWPORT } from './playwright.config'
import type { ProjectOptions } from './support/fixtures'

/** Runs the screenshot specs once, for their assertions. */
export default defineConfig<ProjectOptions>({
  ...screenshotConfig,
  projects: [{ name: 'no-images', use: { deviceScaleFactor: 1, shouldSaveImages: false, viewport: PHONE_VIEWPORT } }]
})
