import { screen } from '@testing-library/react-native'
import dayjs from 'dayjs'
import type { DevSubscription } from '../../dev/setDevSubscription'
import { pressButton, pressRadio } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { submitHostedPage } from './support/submitHostedPage'

async function openPaywall() {
  const user = await backend.createUser()
  const testContext = await createTestContext({ url: '/profile', user })
  await pressButton(/^Covewatch Pro/)
  await screen.findByRole('radio', { name: /Annual/ })

  return { testContext, user }
}

async function openSubscription(subscription: DevSubscription, url = '/subscription') {
  const user = await backend.createUser()
  await user.setSubscription(subscription)

  return { testContext: await createTestContext({ url, user }), user }
}

describe('subscription life cycle', () => {
  it('grants Pro on checkout', async () => {
    await openPaywall()

    await pressRadio(/Monthly/)
    await pressButton('Continue with Monthly')
    await pressButton('Active')

    expect(await screen.findByText('Pro Monthly')).toBeOnTheScreen()
  })

  it('keeps Pro while a payment is past due', async () => {
    const { testContext, user } = await openSubscription({ plan: 'pro_monthly', status: 'active' })
    await screen.findByText('Pro Monthly')

    await user.setSubscription({ plan: 'pro_monthly', status: 'past_due' })
    await testContext.restartApp('/subscription')

    expect(await screen.findByText(/^Pro continues until/)).toBeOnTheScreen()
  })

  it('removes an expired Pro on the return to the foreground', async () => {
    const { testContext, user } = await openSubscription({ plan: 'pro_monthly', status: 'past_due' })
    await screen.findByText('Pro Monthly')

    await user.setSubscription({ status: 'expired' })
    await testContext.setAppState('background')
    await testContext.setAppState('active')

    expect(await screen.findByText('Your Pro subscription has ended')).toBeOnTheScreen()
  })
})

describe('paywall', () => {
  it('has the headline of the feature that opened it', async () => {
    await createTestContext({ url: '/paywall?feature=planner' })

    expect(await screen.findByText('Find the best hours to be on the water')).toBeOnTheScreen()
  })

  it('asks a guest to sign in first', async () => {
    await createTestContext({ url: '/paywall' })

    await pressButton('Sign in to continue')

    expect(await screen.findByText('What’s your email?')).toBeOnTheScreen()
  })

  it('stays open when the checkout is canceled', async () => {
    const { testContext } = await openPaywall()
    testContext.mocks.openHostedPage.mockImplementation(url => submitHostedPage(url, 'cancel'))

    await pressButton('Continue with Annual')

    expect(await screen.findByText('Checkout canceled')).toBeOnTheScreen()
  })

  it('grants Pro only once a pending payment is confirmed', async () => {
    const { testContext, user } = await openPaywall()
    testContext.mocks.openHostedPage.mockImplementation(url => submitHostedPage(url, 'delay'))
    await pressButton('Continue with Annual')
    await screen.findByText('Payment pending')

    await user.setSubscription({ status: 'active' })

    expect(await screen.findByRole('button', { name: 'Active' })).toBeOnTheScreen()
  })

  it('does not offer a second checkout when the signal drops after the payment', async () => {
    const { testContext } = await openPaywall()
    testContext.interceptRequests('GET /v1/me/subscription', () =>
      Promise.reject(new TypeError('Network request failed'))
    )

    await pressButton('Continue with Annual')

    expect(await screen.findByText('Payment pending')).toBeOnTheScreen()
  })

  it('restores a subscription that was bought on another phone', async () => {
    const { user } = await openPaywall()
    await pressButton('Restore')
    await screen.findByText('No active subscription was found for this account')
    await user.setSubscription({ status: 'active' })

    await pressButton('Restore')

    expect(await screen.findByRole('button', { name: 'Active' })).toBeOnTheScreen()
  })

  it('says so when billing is not configured', async () => {
    const testContext = await createTestContext({ url: '/profile' })
    testContext.interceptRequests('GET /v1/capabilities', async () => Response.json({ billing: false }))

    await pressButton(/^Covewatch Pro/)

    expect(await screen.findByText('Pro isn’t available yet')).toBeOnTheScreen()
  })
})

describe('subscription screen', () => {
  it('shows the end date after a cancellation on the manage page', async () => {
    const { testContext } = await openSubscription({ status: 'active' })
    testContext.mocks.openHostedPage.mockImplementation(url => submitHostedPage(url, 'cancel'))

    await pressButton('Manage subscription')

    expect(await screen.findByText(/^Ends on/)).toBeOnTheScreen()
  })

  it('shows a lapse once the grace period is over', async () => {
    await openSubscription({ currentPeriodEnd: dayjs().subtract(73, 'hour').toISOString(), status: 'past_due' })

    expect(await screen.findByText('Your Pro subscription has ended')).toBeOnTheScreen()
  })

  it('keeps Pro after a restart without a connection', async () => {
    const { testContext } = await openSubscription({ plan: 'pro_annual', status: 'active' })
    await screen.findByText('Pro Annual')

    await testContext.updateSimulation({ isOnline: false })
    await testContext.restartApp('/subscription')

    expect(await screen.findByText('Pro Annual')).toBeOnTheScreen()
  })

  it('warns about a renewing subscription before account deletion', async () => {
    await openSubscription({ status: 'active' }, '/delete-account')

    expect(await screen.findByText('Your Pro subscription still renews')).toBeOnTheScreen()
  })
})
