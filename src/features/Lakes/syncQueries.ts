import type { AppDependencies } from '@/types/dependencies'
import { HAZARD_SYNC_QUERY_KEY, MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import type { GridCell } from '@domain/entities/GridCell'
import type { Lake } from '@domain/entities/Lake'
import { getResponseData } from '@domain/services/ApiClient'
import { syncLakeHazards } from '@domain/useCases/hazards/syncLakeHazards'
import { syncLakeBoundary, syncLakesInCell } from '@domain/useCases/lakes/syncLakes'
import type { QueryKey, UseQueryOptions } from '@tanstack/react-query'

const HAZARD_POLL_INTERVAL_MS = 120_000
const LAKE_POLL_INTERVAL_MS = 3_600_000
const FAILED_SYNC_INTERVAL_MS = 15_000

type SyncQuery = UseQueryOptions<null>

export function buildCellQuery(dependencies: AppDependencies, cell: GridCell): SyncQuery {
  return buildSyncQuery(['lakeCell', cell.id], LAKE_POLL_INTERVAL_MS, () => syncLakesInCell(dependencies, cell))
}

export function buildBoundaryQuery(dependencies: AppDependencies, lake: Lake): SyncQuery {
  return buildSyncQuery(['lakeBoundary', lake.id, lake.boundaryVersion], LAKE_POLL_INTERVAL_MS, () =>
    syncLakeBoundary(dependencies, lake)
  )
}

export function buildHazardQuery({ api, hazardRepository, now }: AppDependencies, lakeId: string): SyncQuery {
  return buildSyncQuery([...HAZARD_SYNC_QUERY_KEY, lakeId], HAZARD_POLL_INTERVAL_MS, signal => {
    // A refetch aborts `signal`, so two syncs of one lake never store their results out of order.
    const fetchHazardDelta = (sinceRevision: number) =>
      getResponseData(
        api.GET('/v1/lakes/{lake_id}/hazards', {
          params: { path: { lake_id: lakeId }, query: { sinceRevision } },
          signal
        })
      )

    return syncLakeHazards({ fetchHazardDelta, hazardRepository, now }, lakeId)
  })
}

/** The query only schedules `runSync`, which writes its result to a store. */
function buildSyncQuery(
  queryKey: QueryKey,
  intervalMs: number,
  runSync: (signal: AbortSignal) => Promise<void>
): SyncQuery {
  return {
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: async ({ signal }) => {
      await runSync(signal)

      return null
    },
    queryKey,
    refetchInterval: query => (query.state.status === 'error' ? FAILED_SYNC_INTERVAL_MS : intervalMs),
    refetchOnReconnect: 'always',
    staleTime: intervalMs
  }
}
