import { SUBSCRIPTION_QUERY_KEY } from '@constants/queryKeys'
import { useDependencies } from '@hooks/useDependencies'
import { useHasSession, useUser } from '@hooks/useSession'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsPaymentPending } from './useIsPaymentPending'

const PENDING_POLL_INTERVAL_MS = 3000
const POLL_INTERVAL_MS = 900_000

/** Copies the server's subscription into the store on mount, on return to the foreground and on reconnect. */
export function useSubscriptionRefresh(): UseQueryResult<null> {
  const { billing, subscriptionStore } = useDependencies()
  const user = useUser()
  const hasSession = useHasSession()
  const isPaymentPending = useIsPaymentPending()

  return useQuery({
    enabled: hasSession,
    queryFn: async ({ signal }) => {
      const subscription = await billing.getStatus()
      // A sign-out removes the query, which aborts `signal`.
      if (!signal.aborted) {
        subscriptionStore.saveSubscription(subscription)
      }

      return null
    },
    queryKey: [...SUBSCRIPTION_QUERY_KEY, user?.id],
    refetchInterval: isPaymentPending ? PENDING_POLL_INTERVAL_MS : POLL_INTERVAL_MS
  })
}
