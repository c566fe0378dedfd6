import type { Offer, ProPlan, Subscription } from '@domain/entities/Subscription'

/** A completed checkout makes the user Pro only once the vendor has confirmed the payment to the server. */
type PurchaseResult = { isCheckoutCompleted: boolean }

/** Every `Subscription` comes from the server: nothing on the phone grants Pro. */
export type Billing = {
  getOffers: () => Promise<Offer[]>
  getStatus: () => Promise<Subscription>
  /** Resolves when the user leaves the page. */
  openManagePage: () => Promise<Subscription>
  purchase: (plan: ProPlan) => Promise<PurchaseResult>
  restore: () => Promise<Subscription>
}
