import { expect, type Page } from '@playwright/test'

const SUCCESS_TOAST_DURATION_MS = 2500

/** Skips the display time of a success toast. The test must call `page.clock.install()` before it opens the app. */
export async function expireToast(page: Page): Promise<void> {
  await page.clock.fastForward(SUCCESS_TOAST_DURATION_MS)
  await expect(page.getByTestId('toast')).toBeHidden()
}
