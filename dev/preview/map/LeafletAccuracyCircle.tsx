import type { Position } from '@domain/entities/Position'
import { Circle, type Map as LeafletMap } from 'leaflet'
import { useEffect, type ReactNode } from 'react'

type LeafletAccuracyCircleProps = {
  center: Position
  color: string
  map: LeafletMap
  radiusMeters: number
}

export function LeafletAccuracyCircle({ center, color, map, radiusMeters }: LeafletAccuracyCircleProps): ReactNode {
  useEffect(() => {
    const options = { color, fillOpacity: 0.16, interactive: false, opacity: 0.3, radius: radiusMeters, weight: 1 }
    const layer = new Circle(center, options).addTo(map)

    return () => {
      layer.remove()
    }
  }, [center, color, map, radiusMeters])

  return null
}
