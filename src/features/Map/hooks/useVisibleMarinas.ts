import type { MapViewport } from '@/types/map'
import { findMarinasInView, type LocalMarina } from '@domain/entities/Marina'
import { useActiveArea } from '@features/Lakes/hooks/useActiveArea'
import { buildMarinasQuery } from '@features/Marinas/useMarinas'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'

// Pins need only positions, which rarely change.
const POLL_INTERVAL_MS = 3_600_000

export function useVisibleMarinas(viewport: MapViewport | null): LocalMarina[] {
  const { api } = useDependencies()
  const user = useUser()
  const { lakes } = useActiveArea()
  const marinas = useQueries({
    combine: combineMarinas,
    queries: lakes.map(lake => ({
      ...buildMarinasQuery(api, lake.id, user?.id),
      ...buildPollingOptions(POLL_INTERVAL_MS),
      staleTime: POLL_INTERVAL_MS
    }))
  })

  return viewport ? findMarinasInView(marinas, viewport) : []
}

function combineMarinas(results: UseQueryResult<LocalMarina[]>[]): LocalMarina[] {
  return results.flatMap(result => result.data ?? [])
}
