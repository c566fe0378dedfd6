import { KINGFISHER_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton, scrollLakeHome, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('free fishing', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ url: '/lake?tab=fishing' })

  await waitForText(page, 'Outlook right now')
  await scrollLakeHome(page, 110)
  await saveScreenshot('fishing')
  await scrollLakeHome(page, 2000)
  await saveScreenshot('fishing-guide')
  await updateSimulation({ position: KINGFISHER_LAKE_POSITION })
  await waitForText(page, 'Fishing data not yet available')
  await saveScreenshot('fishing-unsupported')
})

test('Pro fishing', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser({ plan: 'pro_annual' })
  await openApp({ url: '/lake?tab=fishing', user })

  await page.getByRole('radio').nth(2).click()
  await scrollLakeHome(page, 455)
  await saveScreenshot('fishing-week')
  await pressButton(page, /^South Basin Ledge/)
  await saveScreenshot('fishing-zone')
})

test('fishing and planner during a weather outage', async ({ backend, openApp, page, saveScreenshot }) => {
  await backend.setProvider('weather', { failureMode: 'unavailable' })
  await openApp({ url: '/lake?tab=fishing', user: await backend.createUser({ plan: 'pro_annual' }) })

  await waitForText(page, 'Forecast unavailable')
  await saveScreenshot('fishing-outage')
  await page.getByRole('tab', { name: 'Planner' }).click()
  await waitForText(page, 'Community reports can be wrong')
  await saveScreenshot('planner-loading')
  await waitForText(page, 'Forecast unavailable')
  await saveScreenshot('planner-outage')
})
