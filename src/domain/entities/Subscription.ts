import type { ApiSchemas } from '@/types/api'

export type Subscription = ApiSchemas['Subscription']

export type Offer = ApiSchemas['Offer']

export type ProPlan = Offer['plan']

export type ProStatus = 'pro' | 'lapsed' | 'free'

export const PRO_FEATURES = ['forecast', 'planner', 'zones', 'offlineLakes', 'fishId', 'catches'] as const

export type ProFeature = (typeof PRO_FEATURES)[number]

/** The server decides `isPro`. A copy that cannot be refreshed stops granting Pro at `proUntil`. */
export function getProStatus(subscription: Subscription | null, now: Date): ProStatus {
  if (!subscription || subscription.status === 'none') {
    return 'free'
  }

  const isWithinPeriod = subscription.proUntil === null || now <= new Date(subscription.proUntil)

  return subscription.isPro && isWithinPeriod ? 'pro' : 'lapsed'
}

/** Whether the vendor will charge the user again. */
export function isRenewing(subscription: Subscription | null): boolean {
  return (
    subscription !== null && ['active', 'past_due'].includes(subscription.status) && !subscription.cancelAtPeriodEnd
  )
}

/** Rounded down, so that the paywall never overstates it. */
export function getAnnualSavingPercent(offers: Offer[]): number {
  const annual = offers.find(offer => offer.plan === 'pro_annual')
  const monthly = offers.find(offer => offer.plan === 'pro_monthly')
  if (!annual || !monthly) {
    return 0
  }

  return Math.max(0, Math.floor(100 - (100 * annual.priceCents) / (12 * monthly.priceCents)))
}
