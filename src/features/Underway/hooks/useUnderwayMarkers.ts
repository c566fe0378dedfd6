import type { MapCamera, MapMarker } from '@/types/map'
import type { LocalHazard } from '@domain/entities/Hazard'
import { clusterHazards } from '@domain/entities/HazardCluster'
import { getMetersPerPoint } from '@domain/entities/MapCamera'
import { getBoundsAround } from '@domain/entities/Position'
import { buildClusterMarker, buildDraftMarker, buildSelectedHazardMarker } from '@features/Map/markers'
import { useDependencies } from '@hooks/useDependencies'
import { useHazardDrafts } from '@hooks/useHazardDrafts'
import round from 'lodash/round'
import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'

// About 100 m, so that the pins are not built again for every GPS fix.
const CENTER_DECIMAL_COUNT = 3
// With 130 clusters and the warned hazard, this stays within the map's limit of 150 markers.
const MAX_DRAFT_MARKER_COUNT = 19

/** The pins in a square around the camera that covers the screen at any rotation. */
export function useUnderwayMarkers(camera: MapCamera, warnedHazard: LocalHazard | undefined): MapMarker[] {
  const hazardIndex = useStore(useDependencies().hazardIndexStore)
  const { markedDrafts } = useHazardDrafts()
  const sidePoints = useWindowDimensions().height
  const lat = round(camera.center.lat, CENTER_DECIMAL_COUNT)
  const lng = round(camera.center.lng, CENTER_DECIMAL_COUNT)
  const zoom = Math.round(camera.zoom * 2) / 2

  const hazardMarkers = useMemo(() => {
    const bounds = getBoundsAround({ lat, lng }, (sidePoints / 2) * getMetersPerPoint(zoom, lat))

    return clusterHazards(hazardIndex, { bounds, zoom }, { lat, lng }).map(buildClusterMarker)
  }, [hazardIndex, lat, lng, sidePoints, zoom])

  return [
    ...hazardMarkers,
    ...markedDrafts.slice(-MAX_DRAFT_MARKER_COUNT).map(buildDraftMarker),
    // A marker of its own, because the hazard can be inside a cluster.
    ...(warnedHazard ? [{ ...buildSelectedHazardMarker(warnedHazard), id: `warning:${warnedHazard.id}` }] : [])
  ]
}
