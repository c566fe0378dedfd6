import { HERON_RESERVOIR_POSITION, LAND_POSITION } from '../../dev/demoPositions'
import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

const DEVICE_TOKENS_URL = /\/v1\/me\/device-tokens$/

test('hazard alerts', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const user = await backend.createUser()
  const resumeRequests = await pauseRequests(page, /\/v1\/me\/alert-settings$/)
  await openApp({
    isOnline: false,
    locationPermission: 'undetermined',
    offlineLakeCount: 2,
    position: LAND_POSITION,
    url: '/alerts',
    user
  })

  await waitForText(page, 'No connection')
  await saveScreenshot('alerts-error')
  await updateSimulation({ isOnline: true })
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor()
  await saveScreenshot('alerts-loading')
  await resumeRequests()
  await waitForText(page, 'How it works')
  await saveScreenshot('alerts-off')

  await page.route(DEVICE_TOKENS_URL, route => route.abort())
  await page.getByRole('switch', { name: /^Alert me/ }).click()
  await waitForText(page, 'Alerts may not reach this phone')
  await saveScreenshot('alerts-registration-failed')
  await page.unroute(DEVICE_TOKENS_URL)
  await pressButton(page, 'Retry')
  await waitForText(page, 'Location is off')
  await saveScreenshot('alerts-location-off')
  await pressButton(page, 'Allow')
  await waitForText(page, 'Waiting for you')
  await saveScreenshot('alerts-no-position')
  await updateSimulation({ position: HERON_RESERVOIR_POSITION })
  await waitForText(page, 'Position updated')
  await saveScreenshot('alerts')
  await updateSimulation({ isOnline: false })
  await waitForText(page, 'No signal')
  await saveScreenshot('alerts-offline')

  await updateSimulation({ isOnline: true })
  await page.goto('/profile')
  await waitForText(page, /^On$/)
  await saveScreenshot('alerts-profile')
})

test('hazard alerts without the permission', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser()
  await user.enableAlerts()
  await openApp({ push: { permission: 'denied' }, url: '/alerts', user })

  await waitForText(page, 'Notifications are off')
  await saveScreenshot('alerts-denied')
})

test('hazard alerts for a guest', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/alerts' })
  await waitForText(page, 'Sign in for hazard alerts')
  await saveScreenshot('alerts-guest')

  await page.route(/\/v1\/capabilities$/, route => route.fulfill({ json: { push: false } }))
  await page.reload()
  await waitForText(page, 'Alerts aren’t available yet')
  await saveScreenshot('alerts-not-configured')
})
