import type { MapViewport, TileOverlay } from '@/types/map'
import { OVERLAY_Z_INDEX } from '@constants/map'
import { findChartedLakes } from '@domain/entities/ChartedDepth'
import { findContoursInView, listDepthLayers, type ContourLine, type DepthLayer } from '@domain/entities/DepthLayer'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useSetting } from '@hooks/useSetting'
import { useQueries } from '@tanstack/react-query'
import { hasLastFetchFailed } from '@utils/queryState'
import compact from 'lodash/compact'
import zipWith from 'lodash/zipWith'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { buildDepthChartQuery } from './useDepthChart'

type DepthOverlays = {
  /** Null unless the map is zoomed in past a pack's tiles. */
  contourLines: ContourLine[] | null
  /** A chart in view was dropped. Deep water is transparent, so a missing tile would read as deep. */
  isUnavailable: boolean
  overlays: TileOverlay[]
}

export function useDepthOverlays(viewport: MapViewport | null): DepthOverlays {
  const { apiUrl, packReader, packStorage } = useDependencies()
  const layers = useDepthLayers(viewport)
  const contourLayers = layers.filter(layer => layer.kind === 'packContours')

  function getUrlTemplate(layer: DepthLayer): string | undefined {
    if (layer.kind === 'packTiles') {
      return packStorage.getTileUrlTemplate(layer.tiles)
    }

    return layer.kind === 'serverTiles' ? apiUrl + layer.tileUrlTemplate : undefined
  }

  const packLines = contourLayers.flatMap(({ offlineLake }) => packReader.readContours(offlineLake))

  return {
    contourLines: viewport && contourLayers.length > 0 ? findContoursInView(packLines, viewport.bounds) : null,
    isUnavailable: layers.some(layer => layer.kind === 'unavailable'),
    overlays: compact(layers.map(getUrlTemplate)).map(urlTemplate => ({
      urlTemplate,
      zIndex: OVERLAY_Z_INDEX.depthChart
    }))
  }
}

function useDepthLayers(viewport: MapViewport | null): DepthLayer[] {
  const { api, lakeRepository, mapStore, offlineLakeRepository } = useDependencies()
  const isShown = useSetting('isDepthChartShown')
  const chosenLakeId = useSetting('chosenLakeId')
  const isOnline = useIsOnline()
  const isServerUnreachable = useStore(mapStore, state => state.isServerUnreachable)
  const offlineLakesById = useStore(offlineLakeRepository, state => state.offlineLakesById)
  const lakes = useStore(
    lakeRepository,
    useShallow(({ lakesById }) =>
      isShown && viewport ? findChartedLakes(Object.values(lakesById), viewport, chosenLakeId) : []
    )
  )
  const queries = useQueries({ queries: lakes.map(lake => buildDepthChartQuery(api, lake)) })
  if (!viewport) {
    return []
  }

  return zipWith(lakes, queries, (lake, query) =>
    listDepthLayers({
      chart: query.data,
      isServerReachable: isOnline && !isServerUnreachable && !hasLastFetchFailed(query),
      offlineLake: offlineLakesById[lake.id],
      zoom: viewport.zoom
    })
  ).flat()
}
