import { MEMORY_ONLY_QUERY_META, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { getResponseData } from '@domain/services/ApiClient'
import { syncCatches } from '@domain/useCases/catches/syncCatches'
import { useDependencies } from '@hooks/useDependencies'
import { useHasSession, useUser } from '@hooks/useSession'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

// A page must arrive within the 15 s request timeout on a weak signal.
const CATCH_PAGE_SIZE = 500

export type CatchSync = {
  /** When the stored log last matched the server's. Unlike a query's own time, it survives a restart. */
  dataUpdatedAt: number
  error: Error | null
  errorUpdatedAt: number
  isDownloaded: boolean
  refetch: () => Promise<unknown>
}

/** Keeps the stored log current. The query only schedules the sync. */
export function useCatchSync(): CatchSync {
  const { api, catchRepository, now } = useDependencies()
  const user = useUser()
  const syncedAt = useStore(catchRepository, state => state.syncedAt)
  const { error, errorUpdatedAt, refetch } = useQuery({
    enabled: useHasSession(),
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: async ({ signal }) => {
      await syncCatches({
        catchRepository,
        fetchCatchPage: cursor =>
          getResponseData(api.GET('/v1/catches', { params: { query: { cursor, limit: CATCH_PAGE_SIZE } }, signal })),
        fetchLogVersion: async () => (await getResponseData(api.GET('/v1/catches/summary', { signal }))).version,
        now
      })

      return null
    },
    queryKey: [...PRIVATE_QUERY_KEY, 'catchSync', user?.id],
    refetchOnMount: false
  })

  return {
    dataUpdatedAt: syncedAt ? Date.parse(syncedAt) : 0,
    error,
    errorUpdatedAt,
    isDownloaded: syncedAt !== null,
    refetch
  }
}
