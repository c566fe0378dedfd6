import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

const CAPABILITIES_URL = /\/v1\/capabilities$/

test('paywall', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ checkoutOutcome: 'canceled', url: '/paywall?feature=planner', user: await backend.createUser() })

  await page.getByRole('radio', { name: 'Annual' }).waitFor()
  await saveScreenshot('paywall')
  await pressButton(page, 'Continue with Annual')
  await waitForText(page, 'Checkout canceled')
  await saveScreenshot('paywall-canceled')
  await updateSimulation({ checkoutOutcome: 'pending' })
  await pressButton(page, 'Continue with Annual')
  await waitForText(page, 'Payment pending')
  await saveScreenshot('paywall-pending')
})

test('paywall without prices', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ isOnline: false, url: '/paywall' })

  await waitForText(page, 'Prices didn’t load')
  await saveScreenshot('paywall-offline')
  await pauseRequests(page, /\/v1\/billing\/offers$/)
  await page.route(CAPABILITIES_URL, route => route.fulfill({ json: { billing: false } }))
  const resumeCapabilityRequests = await pauseRequests(page, CAPABILITIES_URL)
  await updateSimulation({ isOnline: true })
  await page.getByRole('progressbar', { name: 'Loading prices' }).waitFor()
  await saveScreenshot('paywall-loading')
  await resumeCapabilityRequests()
  await waitForText(page, 'Pro isn’t available yet')
  await saveScreenshot('paywall-not-configured')
})

test('subscription', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const user = await backend.createUser({ plan: 'pro_annual' })
  await openApp({ url: '/subscription', user })

  await waitForText(page, 'Renews on')
  await saveScreenshot('subscription')
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('subscription'))
  await updateSimulation({ isOnline: false })
  await page.reload()
  await waitForText(page, 'Couldn’t refresh')
  await waitForText(page, 'Last updated just now')
  await saveScreenshot('subscription-stale')
  await user.setSubscription({ status: 'past_due' })
  await updateSimulation({ isOnline: true })
  await waitForText(page, 'Your payment is past due')
  await saveScreenshot('subscription-past-due')
  await page.goto('/delete-account')
  await waitForText(page, 'still renews')
  await saveScreenshot('delete-account-renewing')
  await user.setSubscription({ status: 'expired' })
  await pressButton(page, 'Manage')
  await waitForText(page, 'has ended')
  await saveScreenshot('subscription-lapsed')
  await pressButton(page, 'See Pro plans')
  await page.getByRole('radio', { name: 'Annual' }).waitFor()
  await saveScreenshot('paywall-lapsed')
})
