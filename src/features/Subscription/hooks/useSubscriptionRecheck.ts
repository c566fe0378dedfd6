import { SUBSCRIPTION_QUERY_KEY } from '@constants/queryKeys'
import { hasErrorStatus } from '@domain/entities/RequestError'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

/** Reloads the subscription when `error`, from a Pro route, is a 403: Pro has lapsed since the last refresh. */
export function useSubscriptionRecheck(error: Error | null): void {
  const queryClient = useQueryClient()

  useEffect(() => {
    if (hasErrorStatus(error, 403)) {
      void queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY })
    }
  }, [error, queryClient])
}
