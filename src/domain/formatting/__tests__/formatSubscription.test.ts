import type { Subscription } from '@domain/entities/Subscription'
import { formatSubscriptionTerm } from '../formatSubscription'

const NOW = new Date(2027, 3, 1)

const SUBSCRIPTION: Subscription = {
  cancelAtPeriodEnd: false,
  currentPeriodEnd: new Date(2027, 3, 10, 14, 30).toISOString(),
  isPro: true,
  plan: 'pro_annual',
  proUntil: new Date(2027, 3, 13, 14, 30).toISOString(),
  status: 'active'
}

describe('formatSubscriptionTerm', () => {
  it.each<[Partial<Subscription>, string]>([
    [{}, 'Renews on Apr 10, 2027'],
    [{ cancelAtPeriodEnd: true }, 'Ends on Apr 10, 2027'],
    [{ status: 'past_due' }, 'Pro continues until Apr 13 at 2:30 PM'],
    [{ currentPeriodEnd: null }, 'Active']
  ])('formats a Pro subscription with %j as %j', (changes, expectedText) => {
    expect(formatSubscriptionTerm({ ...SUBSCRIPTION, ...changes }, 'pro', NOW)).toBe(expectedText)
  })

  it('gives the end of the grace period once the renewal date has passed', () => {
    expect(formatSubscriptionTerm(SUBSCRIPTION, 'pro', new Date(2027, 3, 11))).toBe(
      'Pro continues until Apr 13 at 2:30 PM'
    )
  })

  it('asks for a connection when only the stored copy has expired', () => {
    expect(formatSubscriptionTerm(SUBSCRIPTION, 'lapsed', NOW)).toBe('Connect to check your renewal')
  })

  it('states the end once the server has confirmed it', () => {
    expect(formatSubscriptionTerm({ ...SUBSCRIPTION, isPro: false }, 'lapsed', NOW)).toBe(
      'Your Pro subscription has ended'
    )
  })
})
