import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'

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

test('paywall offline', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ isOnline: false, url: '/paywall' })

  await waitForText(page, 'Prices didn’t load')
  await saveScreenshot('paywall-offline')
})

test('subscription', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser({ plan: 'pro_annual' })
  await openApp({ url: '/subscription', user })

  await waitForText(page, 'Renews on')
  await saveScreenshot('subscription')
  await user.setSubscription({ status: 'past_due' })
  await page.reload()
  await waitForText(page, 'Your payment is past due')
  await saveScreenshot('subscription-past-due')
  await user.setSubscription({ status: 'expired' })
  await page.reload()
  await waitForText(page, 'has ended')
  await saveScreenshot('subscription-lapsed')
})
