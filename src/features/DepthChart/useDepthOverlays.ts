import type { MapViewport, TileOverlay } from '@/types/map'
import { OVERLAY_Z_INDEX } from '@constants/map'
import { findChartedLakes } from '@domain/entities/ChartedDepth'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useSetting } from '@hooks/useSetting'
import { useQueries } from '@tanstack/react-query'
import { hasLastFetchFailed } from '@utils/queryState'
import partition from 'lodash/partition'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { buildDepthChartQuery } from './useDepthChart'

type DepthOverlays = {
  /** A chart in view was dropped. Deep water is transparent, so a missing tile would read as deep. */
  isUnavailable: boolean
  overlays: TileOverlay[]
}

export function useDepthOverlays(viewport: MapViewport | null): DepthOverlays {
  const { api, apiUrl, lakeRepository, mapStore } = useDependencies()
  const isShown = useSetting('isDepthChartShown')
  const chosenLakeId = useSetting('chosenLakeId')
  const isOnline = useIsOnline()
  const isServerUnreachable = useStore(mapStore, state => state.isServerUnreachable)
  const lakes = useStore(
    lakeRepository,
    useShallow(({ lakesById }) =>
      isShown && viewport ? findChartedLakes(Object.values(lakesById), viewport, chosenLakeId) : []
    )
  )
  const queries = useQueries({ queries: lakes.map(lake => buildDepthChartQuery(api, lake)) })
  const [failedQueries, workingQueries] = partition(
    queries.filter(query => query.data !== null),
    query => !isOnline || isServerUnreachable || hasLastFetchFailed(query)
  )

  return {
    isUnavailable: failedQueries.length > 0,
    overlays: workingQueries.flatMap(({ data: chart }) =>
      chart ? [{ urlTemplate: apiUrl + chart.tileUrlTemplate, zIndex: OVERLAY_Z_INDEX.depthChart }] : []
    )
  }
}
