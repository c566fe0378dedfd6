import type { AppServices } from '@/types/services'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import { z } from 'zod'
import { removeExpiredForecasts } from './removeExpiredForecasts'

const QUERY_CACHE_KEY = 'queryCache'
// The cache holds only copies of server data, so a new version discards it.
const QUERY_CACHE_VERSION = '1'

const queriesSchema = z.array(
  z.object({ queryKey: z.array(z.unknown()), state: z.object({ dataUpdatedAt: z.number() }) })
)

export function createQueryPersistOptions({
  errorReporter,
  now,
  storage
}: Pick<AppServices, 'errorReporter' | 'now' | 'storage'>): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    serialize: ({ clientState, ...client }) => {
      const queries = removeExpiredForecasts(clientState.queries, now())

      return JSON.stringify({ ...client, clientState: { ...clientState, queries } })
    },
    storage: { getItem: storage.getString, removeItem: storage.remove, setItem: storage.set }
  })

  async function restoreClient(): Promise<PersistedClient | undefined> {
    try {
      const client = await persister.restoreClient()
      queriesSchema.optional().parse(client?.clientState.queries)

      return client
    } catch (cause) {
      errorReporter.captureError(new Error(`Stored value '${QUERY_CACHE_KEY}' is unreadable`, { cause }))
      await persister.removeClient()

      return undefined
    }
  }

  return {
    buster: QUERY_CACHE_VERSION,
    dehydrateOptions: {
      // The default keeps only queries whose last fetch succeeded, so going offline would empty the cache.
      shouldDehydrateQuery: query => query.state.data !== undefined && query.meta?.isPersisted !== false
    },
    maxAge: Infinity,
    persister: { ...persister, restoreClient }
  }
}
