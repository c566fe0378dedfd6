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

export async function scrollLakeHome(page: Page, offset: number): Promise<void> {
  await page.getByTestId('lake-home').evaluate((element, scrollTop) => {
    element.scrollTop = scrollTop
  }, offset)
}

/** Drags across the scrubber with `label`, from its middle to `endRatio` of its width. */
export async function dragScrubber(page: Page, label: string | RegExp, endRatio: number): Promise<void> {
  const { width, x, y } = await page.getByLabel(label).evaluate(element => element.getBoundingClientRect())

  await page.mouse.move(x + width / 2, y + 30)
  await page.mouse.down()
  await page.mouse.move(x + width * endRatio, y + 30, { steps: 4 })
  await page.mouse.up()
}
