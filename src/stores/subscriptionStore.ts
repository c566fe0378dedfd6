import type { Subscription } from '@domain/entities/Subscription'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createPersistedStore, type ReadableStore } from './createPersistedStore'
import type { ReadErrorHandler } from './storedValue'

type SubscriptionState = {
  /** When the user completed a checkout that has not made them Pro yet. */
  paymentPendingSince: string | null
  subscription: Subscription | null
}

export type SubscriptionStore = ReadableStore<SubscriptionState> & {
  clearSubscription: () => void
  markPaymentPending: (now: Date) => void
  saveSubscription: (subscription: Subscription) => void
}

const EMPTY_STATE: SubscriptionState = { paymentPendingSince: null, subscription: null }

/** Holds the server's last answer, so that neither a restart nor a network error removes Pro. */
export function createSubscriptionStore(storage: KeyValueStorage, onReadError: ReadErrorHandler): SubscriptionStore {
  const store = createPersistedStore(storage, { key: 'subscription', version: 1 }, EMPTY_STATE, onReadError)

  return {
    ...store,
    clearSubscription: () => store.setState(EMPTY_STATE),
    markPaymentPending: now => store.setState({ paymentPendingSince: now.toISOString() }),
    saveSubscription: subscription =>
      store.setState(subscription.isPro ? { paymentPendingSince: null, subscription } : { subscription })
  }
}
