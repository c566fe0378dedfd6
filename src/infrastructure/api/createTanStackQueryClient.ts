import { isRequestError, isTransientError } from '@domain/entities/RequestError'
import type { Connectivity } from '@domain/services/Connectivity'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'

const MAX_RETRY_COUNT = 1

export function createTanStackQueryClient(connectivity: Connectivity, errorReporter: ErrorReporter): QueryClient {
  function reportUnexpectedError(error: unknown): void {
    if (!isRequestError(error)) {
      errorReporter.captureError(error)
    }
  }

  return new QueryClient({
    defaultOptions: {
      mutations: { gcTime: 0, networkMode: 'always' },
      queries: {
        gcTime: Infinity,
        networkMode: 'offlineFirst',
        // A retry pauses while offline, which would leave a screen on its skeleton.
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && connectivity.isOnline() && isTransientError(error)
      }
    },
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    queryCache: new QueryCache({ onError: reportUnexpectedError })
  })
}
