import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { getTileIndex } from '@domain/entities/MapTile'
import { getBoundsCenter } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

// The provider's highest zoom. The server derives every closer tile from this one.
const PROBE_ZOOM = 7
const PROBE_INTERVAL_MS = 300_000

/** Loads the frame's tile under the center of the map, because the map view does not report a tile that fails. */
export function useRadarProbe(frameId: string | undefined): UseQueryResult<null> {
  const { api, mapStore } = useDependencies()
  const tile = useStore(
    mapStore,
    useShallow(({ viewport }) => viewport && getTileIndex(getBoundsCenter(viewport.bounds), PROBE_ZOOM))
  )
  const path = frameId && tile ? { ...tile, frame_id: frameId } : null

  return useQuery({
    ...buildPollingOptions(PROBE_INTERVAL_MS),
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: path
      ? async () => {
          await api.GET('/v1/radar/tiles/{frame_id}/{z}/{x}/{y}.png', { params: { path }, parseAs: 'text' })

          return null
        }
      : skipToken,
    queryKey: ['radarProbe', path]
  })
}
