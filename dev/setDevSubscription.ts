import type { Subscription } from '@domain/entities/Subscription'
import { sendDevRequest } from './sendDevRequest'

export type DevSubscription = Pick<Subscription, 'status'> &
  Partial<Pick<Subscription, 'cancelAtPeriodEnd' | 'currentPeriodEnd' | 'plan'>>

/** Makes the dev server send itself the signed billing event for `subscription`, for the user of `token`. */
export async function setDevSubscription(
  apiUrl: string,
  token: string | null,
  subscription: DevSubscription,
  fetch = globalThis.fetch
): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` }

  await sendDevRequest({ apiUrl, body: subscription, headers, method: 'PUT', path: '/dev/subscription' }, fetch)
}
