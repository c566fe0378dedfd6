import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { listRadarProbeTiles } from '@domain/entities/Radar'
import { useDependencies } from '@hooks/useDependencies'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions, hasLastFetchFailed } from '@utils/queryState'
import { useState } from 'react'
import { useStore } from 'zustand'

const PROBE_INTERVAL_MS = 300_000

/** Loads the frame's tiles under the viewport, because the map view does not report a tile that fails. */
export function useRadarProbe(frameId: string | undefined): { hasProbeFailed: boolean; probe: UseQueryResult<null> } {
  const { api, mapStore } = useDependencies()
  const viewport = useStore(mapStore, state => (frameId ? state.viewport : null))
  const paths = frameId && viewport ? listRadarProbeTiles(viewport).map(tile => ({ ...tile, frame_id: frameId })) : null

  const probe = useQuery({
    ...buildPollingOptions(PROBE_INTERVAL_MS),
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: paths
      ? async () => {
          await Promise.all(
            paths.map(path =>
              api.GET('/v1/radar/tiles/{frame_id}/{z}/{x}/{y}.png', { params: { path }, parseAs: 'text' })
            )
          )

          return null
        }
      : skipToken,
    queryKey: ['radarProbe', paths]
  })

  // Moving the map starts a new probe. A failure stands until that one succeeds, or a blank overlay would return.
  const [hadProbeFailed, setHadProbeFailed] = useState(false)
  const hasProbeFailed = paths !== null && (hasLastFetchFailed(probe) || (hadProbeFailed && probe.isPending))
  if (hasProbeFailed !== hadProbeFailed) {
    setHadProbeFailed(hasProbeFailed)
  }

  return { hasProbeFailed, probe }
}
