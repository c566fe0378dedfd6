import type { MapViewProps } from '@/types/map'
import { buildPolygonOutlines, listPolygonParts } from '@domain/entities/MapPolygon'
import { LayerGroup, Polygon, Polyline, type Map as LeafletMap } from 'leaflet'
import { useEffect, type ReactNode } from 'react'

type LeafletShapesProps = Pick<MapViewProps, 'polygons' | 'polylines'> & { map: LeafletMap }

// The shadow pane lies between the overlay pane, which holds the water and the tiles, and the markers.
const SHAPE_OPTIONS = { interactive: false, pane: 'shadowPane' }

export function LeafletShapes({ map, polygons, polylines }: LeafletShapesProps): ReactNode {
  useEffect(() => {
    const fills = (polygons ?? []).map(
      ({ fillColor, geometry }) =>
        new Polygon(listPolygonParts(geometry), { ...SHAPE_OPTIONS, fillColor, fillOpacity: 1, stroke: false })
    )
    const lines = [...(polygons ?? []).flatMap(buildPolygonOutlines), ...(polylines ?? [])].map(
      ({ color, positions, width }) => new Polyline(positions, { ...SHAPE_OPTIONS, color, weight: width })
    )
    const layer = new LayerGroup([...fills, ...lines]).addTo(map)

    return () => {
      layer.remove()
    }
  }, [map, polygons, polylines])

  return null
}
