import type { Subscription } from '@domain/entities/Subscription'
import { formatSubscriptionTerm } from '../formatSubscription'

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
    expect(formatSubscriptionTerm({ ...SUBSCRIPTION, ...changes }, 'pro')).toBe(expectedText)
  })

  it('asks for a connection when only the stored copy has expired', () => {
    expect(formatSubscriptionTerm(SUBSCRIPTION, 'lapsed')).toBe('Connect to check your renewal')
  })

  it('states the end once the server has confirmed it', () => {
    expect(formatSubscriptionTerm({ ...SUBSCRIPTION, isPro: false }, 'lapsed')).toBe('Your Pro subscription has ended')
  })
})
