import { pressButton, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'

const ZONE_CENTER_HEIGHT_RATIO = 0.38

test('zones on the map', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser({ plan: 'pro_annual' })
  await openApp({ url: '/lake?tab=fishing', user })

  await pressButton(page, /^South Basin Ledge/)
  await pressButton(page, 'Show on map')
  await waitForHazards(page)
  await saveScreenshot('zones-map')
  const { height, width } = await page.getByTestId('hazard-map').evaluate(element => element.getBoundingClientRect())
  await page.mouse.click(width / 2, height * ZONE_CENTER_HEIGHT_RATIO)
  await waitForText(page, /^Charted/)
  await saveScreenshot('zones-sheet')
  await pressButton(page, 'Close sheet')
  await pressButton(page, 'Map layers')
  await saveScreenshot('zones-layers')

  await page.route('**/v1/lakes/*/zones', route => route.abort())
  await pressButton(page, 'Close sheet')
  await pressButton(page, /Search lakes$/)
  await pressButton(page, /^Lake Avocet/)
  await waitForText(page, 'Fishing zones unavailable')
  await saveScreenshot('zones-unavailable')
  await pressButton(page, 'Map layers')
  await waitForText(page, 'Unavailable right now')
  await saveScreenshot('zones-layers-unavailable')

  await user.setSubscription({ status: 'expired' })
  await page.reload()
  await pressButton(page, 'Map layers')
  await waitForText(page, 'Renew Pro')
  await saveScreenshot('zones-lapsed')
})
