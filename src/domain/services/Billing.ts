import type { Offer, ProPlan, Subscription } from '@domain/entities/Subscription'

/** A completed checkout whose `subscription` is not Pro is a payment that the vendor has yet to confirm. */
export type PurchaseResult = { isCheckoutCompleted: boolean; subscription: Subscription }

/** Every `Subscription` comes from the server: nothing on the phone grants Pro. */
export type Billing = {
  getOffers: () => Promise<Offer[]>
  getStatus: () => Promise<Subscription>
  /** Resolves when the user leaves the page. */
  openManagePage: () => Promise<Subscription>
  purchase: (plan: ProPlan) => Promise<PurchaseResult>
  restore: () => Promise<Subscription>
}
