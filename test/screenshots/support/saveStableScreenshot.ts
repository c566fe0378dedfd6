import type { Page } from '@playwright/test'

const MAX_CAPTURE_COUNT = 6
const CAPTURE_INTERVAL_MS = 150
const HIDE_DEV_MENU_STYLE = '[data-testid="dev-menu-handle"] { visibility: hidden }'

/** Captures until two frames in a row are equal. A screen with an endless animation keeps its last frame. */
export async function saveStableScreenshot(page: Page, outputPath: string): Promise<void> {
  let previousImage: Buffer | undefined
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForFunction(areAssetsLoaded)
    const image = await page.screenshot({ animations: 'disabled', path: outputPath, style: HIDE_DEV_MENU_STYLE })
    if (previousImage?.equals(image)) {
      return
    }
    previousImage = image
    await page.waitForTimeout(CAPTURE_INTERVAL_MS)
  }
}

/** Runs in the page. A lazy image below the window may never load. */
function areAssetsLoaded(): boolean {
  return (
    document.fonts.status === 'loaded' &&
    [...document.images].every(image => image.complete || image.getBoundingClientRect().top > window.innerHeight)
  )
}
