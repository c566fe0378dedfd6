import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import dayjs from 'dayjs'
import { useStore } from 'zustand'

// After this long the payment is assumed to have failed, and the user can start another checkout.
const PAYMENT_TIMEOUT_MINUTES = 15

export function useIsPaymentPending(): boolean {
  const { subscriptionStore } = useDependencies()
  const pendingSince = useStore(subscriptionStore, state => state.paymentPendingSince)
  const now = useNow()

  return pendingSince !== null && dayjs(now).diff(pendingSince, 'minute') < PAYMENT_TIMEOUT_MINUTES
}
