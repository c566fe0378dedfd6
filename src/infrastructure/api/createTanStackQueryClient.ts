import type { AppServices } from '@/types/services'
import { isRequestError, isTransientError } from '@domain/entities/RequestError'
import type { Connectivity } from '@domain/services/Connectivity'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import { removeExpiredForecasts } from './removeExpiredForecasts'

// The cache holds only copies of server data, so a new version discards it.
const QUERY_CACHE_VERSION = '1'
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

export function createQueryPersistOptions({
  now,
  storage
}: Pick<AppServices, 'now' | 'storage'>): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster: QUERY_CACHE_VERSION,
    dehydrateOptions: {
      // The default keeps only queries whose last fetch succeeded, so going offline would empty the cache.
      shouldDehydrateQuery: query => query.state.data !== undefined && query.meta?.isPersisted !== false
    },
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      serialize: ({ clientState, ...client }) => {
        const queries = removeExpiredForecasts(clientState.queries, now())

        return JSON.stringify({ ...client, clientState: { ...clientState, queries } })
      },
      storage: { getItem: storage.getString, removeItem: storage.remove, setItem: storage.set }
    })
  }
}
