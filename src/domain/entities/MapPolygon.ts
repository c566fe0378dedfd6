import type { MapPolygon, MapPolyline, MapViewProps } from '@/types/map'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import findLast from 'lodash/findLast'
import type { Position } from './Position'

const OUTLINE_WIDTH_POINTS = 2.5

/** Each part is its exterior ring followed by its holes. */
export function listPolygonParts(geometry: MapPolygon['geometry']): Position[][][] {
  const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates

  return parts.map(rings => rings.map(ring => ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))))
}

export function buildPolygonOutlines({ geometry, id, strokeColor }: MapPolygon): MapPolyline[] {
  return listPolygonParts(geometry)
    .flat()
    .map((positions, index) => ({
      color: strokeColor,
      id: `${id}:outline:${index}`,
      positions,
      width: OUTLINE_WIDTH_POINTS
    }))
}

/** Calls `onPolygonPress` for the last polygon that contains `position`, and otherwise `onPress`. */
export function dispatchMapPress(
  position: Position,
  { onPolygonPress, onPress, polygons }: Pick<MapViewProps, 'onPolygonPress' | 'onPress' | 'polygons'>
): void {
  const polygon = findLast(polygons, ({ geometry }) => booleanPointInPolygon([position.lng, position.lat], geometry))
  if (polygon && onPolygonPress) {
    onPolygonPress(polygon.id, position)
  } else {
    onPress?.(position)
  }
}
