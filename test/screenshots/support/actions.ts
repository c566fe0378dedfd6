import { expect, type Page } from '@playwright/test'

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { exact: true, name }).first().click()
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export async function waitForHazards(page: Page): Promise<void> {
  await waitForText(page, /\d+ within 5 km/)
}

/** Opens Report Hazard from the map and chooses the type. */
export async function startReport(page: Page, typeLabel: string): Promise<void> {
  await pressButton(page, 'Report a hazard')
  await page.getByRole('radio', { name: typeLabel }).click()
}
