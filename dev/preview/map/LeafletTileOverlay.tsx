import type { TileOverlay } from '@/types/map'
import { MAX_MAP_ZOOM } from '@constants/map'
import { TileLayer, type Map as LeafletMap } from 'leaflet'
import { useEffect, type ReactNode } from 'react'

type LeafletTileOverlayProps = TileOverlay & { map: LeafletMap }

// leaflet.css gives the SVG element that holds the water polygons this z-index inside the overlay pane.
const WATER_Z_INDEX = 200

export function LeafletTileOverlay({ map, urlTemplate, zIndex }: LeafletTileOverlayProps): ReactNode {
  useEffect(() => {
    const options = { maxZoom: MAX_MAP_ZOOM, pane: 'overlayPane', zIndex: WATER_Z_INDEX + zIndex }
    const layer = new TileLayer(urlTemplate, options).addTo(map)

    return () => {
      layer.remove()
    }
  }, [map, urlTemplate, zIndex])

  return null
}
