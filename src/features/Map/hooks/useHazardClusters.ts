import type { MapViewport } from '@/types/map'
import { clusterHazards, type HazardCluster } from '@domain/entities/HazardCluster'
import type { Position } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import round from 'lodash/round'
import { useMemo } from 'react'
import { useStore } from 'zustand'

// About 100 m, so that the clusters are not computed again for every GPS fix.
const POSITION_DECIMAL_COUNT = 3

export function useHazardClusters(viewport: MapViewport | null, userPosition: Position | undefined): HazardCluster[] {
  const hazardIndex = useStore(useDependencies().hazardIndexStore)
  const lat = userPosition ? round(userPosition.lat, POSITION_DECIMAL_COUNT) : null
  const lng = userPosition ? round(userPosition.lng, POSITION_DECIMAL_COUNT) : null

  return useMemo(() => {
    const roundedPosition = lat === null || lng === null ? null : { lat, lng }

    return viewport ? clusterHazards(hazardIndex, viewport, roundedPosition) : []
  }, [hazardIndex, lat, lng, viewport])
}
