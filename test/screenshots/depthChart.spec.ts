import { expect } from '@playwright/test'
import { pressButton, startReport, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('depth chart', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ user: await backend.createUser() })
  await waitForHazards(page)
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible()

  const { x, y } = await page.getByLabel('Your position').evaluate(element => element.getBoundingClientRect())
  await page.mouse.click(x - 14, y + 20)
  await waitForText(page, /^Charted/)
  await saveScreenshot('depth-readout')
  await pressButton(page, 'Close depth')

  await updateSimulation({ isOnline: false })
  await waitForText(page, 'Depth chart unavailable')
  await saveScreenshot('depth-unavailable')
  await pressButton(page, /Depth chart unavailable/)
  await saveScreenshot('map-notices-offline')
  await pressButton(page, 'Close sheet')
  await page.mouse.click(x - 14, y + 20)
  await waitForText(page, 'Depth unavailable')
  await saveScreenshot('depth-readout-unavailable')
  await startReport(page, 'Rock')
  await saveScreenshot('depth-report-unavailable')
  await updateSimulation({ isOnline: true })
  await expect(page.getByTestId('position-map').locator('.leaflet-tile-loaded').first()).toBeVisible()
  await saveScreenshot('depth-report')
})
