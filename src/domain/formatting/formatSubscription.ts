import type { Offer, ProStatus, Subscription } from '@domain/entities/Subscription'
import dayjs from 'dayjs'

export const PLAN_NAMES: Record<Subscription['plan'], string> = {
  free: 'Free',
  pro_annual: 'Annual',
  pro_monthly: 'Monthly'
}

export function formatOfferPrice({ currency, priceCents }: Offer): string {
  return (priceCents / 100).toLocaleString('en-US', { currency, style: 'currency' })
}

/** Names the subscription's next date: its renewal, its end, or the end of its grace period. */
export function formatSubscriptionTerm(subscription: Subscription, proStatus: ProStatus, now: Date): string {
  const { cancelAtPeriodEnd, currentPeriodEnd, isPro, proUntil, status } = subscription
  if (proStatus !== 'pro') {
    return isPro ? 'Connect to check your renewal' : 'Your Pro subscription has ended'
  }
  if (!currentPeriodEnd) {
    return 'Active'
  }
  if (status === 'past_due' || dayjs(currentPeriodEnd).isBefore(now)) {
    return `Pro continues until ${dayjs(proUntil).format('MMM D [at] h:mm A')}`
  }

  return `${cancelAtPeriodEnd ? 'Ends' : 'Renews'} on ${dayjs(currentPeriodEnd).format('MMM D, YYYY')}`
}
