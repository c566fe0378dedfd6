import type { MultiPolygon } from 'geojson'
import { GeoJSON, type Map as LeafletMap } from 'leaflet'
import { useEffect, type ReactNode } from 'react'

type LeafletWaterPolygonProps = {
  geometry: MultiPolygon
  map: LeafletMap
  shorelineColor: string
  waterColor: string
}

export function LeafletWaterPolygon({
  geometry,
  map,
  shorelineColor,
  waterColor
}: LeafletWaterPolygonProps): ReactNode {
  useEffect(() => {
    const style = { color: shorelineColor, fillColor: waterColor, fillOpacity: 1, smoothFactor: 0.2, weight: 1.5 }
    const layer = new GeoJSON(geometry, { interactive: false, style }).addTo(map).bringToBack()

    return () => {
      layer.remove()
    }
  }, [geometry, map, shorelineColor, waterColor])

  return null
}
