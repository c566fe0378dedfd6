import { expect, type Locator, type Page } from '@playwright/test'
import { scrollLakeHome } from './actions'

// The tab strip, the gap below it and a card's padding.
const CARD_CONTENT_TOP = 77

export async function openLakeTab(page: Page, name: string): Promise<void> {
  await page.getByTestId('lake-home').getByRole('tab', { name }).click()
}

/** Scrolls the level out of view. Its height depends on the text size. */
export async function collapseLakeHeader(page: Page): Promise<void> {
  await scrollLakeHome(page, 0)
  await scrollLakeHomeTo(page, page.getByTestId('lake-home').getByRole('tablist'), 0)
}

/** Scrolls until `target` is `top` pixels below the title bar. */
export async function scrollLakeHomeTo(page: Page, target: Locator, top = CARD_CONTENT_TOP): Promise<void> {
  await expect(page.getByLabel('Loading the lake level')).toBeHidden()
  const targetY = await target.evaluate(element => element.getBoundingClientRect().y)
  await page.getByTestId('lake-home').evaluate((element, y) => {
    element.scrollTop += y - element.getBoundingClientRect().y
  }, targetY - top)
}
