import type { Subscription } from '@domain/entities/Subscription'

export type DevSubscription = Pick<Subscription, 'status'> &
  Partial<Pick<Subscription, 'cancelAtPeriodEnd' | 'currentPeriodEnd' | 'plan'>>

/** Makes the dev server send itself the signed billing event for `subscription`, for the user of `token`. */
export async function setDevSubscription(
  apiUrl: string,
  token: string | null,
  subscription: DevSubscription,
  fetch = globalThis.fetch
): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/subscription`, {
    body: JSON.stringify(subscription),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    method: 'PUT'
  })
  if (!response.ok) {
    throw new Error(`PUT /dev/subscription failed with status ${response.status}: ${await response.text()}`)
  }
}
