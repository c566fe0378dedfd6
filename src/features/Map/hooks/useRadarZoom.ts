import type { MapViewHandle } from '@/types/map'
import { getBoundsCenter } from '@domain/entities/Position'
import type { Radar } from '@features/Radar/useRadar'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect, useRef, type RefObject } from 'react'

// About 45 km across, and still close enough for the lakes in view to load their hazards.
const RADAR_ZOOM = 10.2
const ZOOM_TOLERANCE = 0.1

/**
 * Zooms out when the radar appears, because clear radar over one cove hides a storm that is minutes away. Zooms back in
 * when it goes, unless the user has chosen another zoom since. Radar that recovers by itself does not move the map.
 */
export function useRadarZoom(mapRef: RefObject<MapViewHandle | null>, radarStatus: Radar['status']): void {
  const { mapStore } = useDependencies()
  const hasZoomedOutRef = useRef(false)
  const previousZoomRef = useRef<number>(undefined)

  useEffect(() => {
    const { viewport } = mapStore.getState()
    if (!viewport) {
      return
    }

    const center = getBoundsCenter(viewport.bounds)
    if (radarStatus === 'ready' && !hasZoomedOutRef.current) {
      hasZoomedOutRef.current = true
      previousZoomRef.current = viewport.zoom
      mapRef.current?.moveCamera(center, Math.min(viewport.zoom, RADAR_ZOOM))

      return
    }

    if (previousZoomRef.current && Math.abs(viewport.zoom - RADAR_ZOOM) < ZOOM_TOLERANCE) {
      mapRef.current?.moveCamera(center, previousZoomRef.current)
    }
    previousZoomRef.current = undefined
    if (radarStatus === 'off') {
      hasZoomedOutRef.current = false
    }
  }, [mapRef, mapStore, radarStatus])
}
