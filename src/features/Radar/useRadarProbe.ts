import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { listRadarProbeTiles } from '@domain/entities/Radar'
import { useDependencies } from '@hooks/useDependencies'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'
import { useStore } from 'zustand'

const PROBE_INTERVAL_MS = 300_000

/** Loads the frame's tiles under the viewport, because the map view does not report a tile that fails. */
export function useRadarProbe(frameId: string | undefined): UseQueryResult<null> {
  const { api, mapStore } = useDependencies()
  const viewport = useStore(mapStore, state => (frameId ? state.viewport : null))
  const paths = frameId && viewport ? listRadarProbeTiles(viewport).map(tile => ({ ...tile, frame_id: frameId })) : null

  return useQuery({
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
}
