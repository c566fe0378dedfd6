import { KINGFISHER_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton, scrollLakeHome, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { collapseLakeHeader, openLakeTab, scrollLakeHomeTo } from './support/lakeHome'
import { pauseRequests } from './support/pauseRequests'

test('free fishing', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  const resumeRequests = await pauseRequests(page, /\/fishing$/)
  await openApp({ url: '/lake?tab=fishing' })

  await waitForText(page, '3.2 ft')
  await saveScreenshot('fishing-loading')
  await resumeRequests()
  await waitForText(page, 'Outlook right now')
  await collapseLakeHeader(page)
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
  await scrollLakeHomeTo(page, page.getByText('Forecast windows'))
  await saveScreenshot('fishing-week')
  await pressButton(page, /^South Basin Ledge/)
  await saveScreenshot('fishing-zone')
})

test('fishing and planner during an outage', async ({ backend, openApp, page, saveScreenshot }) => {
  await backend.setProvider('weather', { failureMode: 'unavailable' })
  await page.route(/\/(levels$|day-plans)/, route => route.abort())
  const resumeRequests = await pauseRequests(page, /\/day-outlook/)
  await openApp({ url: '/lake?tab=fishing', user: await backend.createUser({ plan: 'pro_annual' }) })

  await waitForText(page, 'Forecast unavailable')
  await waitForText(page, 'Lake level unavailable')
  await saveScreenshot('fishing-outage')
  await openLakeTab(page, 'Planner')
  await waitForText(page, 'Community reports can be wrong')
  await saveScreenshot('planner-loading')
  await resumeRequests()
  await waitForText(page, 'Forecast unavailable')
  await waitForText(page, 'Your saved plans didn’t load')
  await collapseLakeHeader(page)
  await saveScreenshot('planner-outage')
})
