import type { MapPolygon } from '@/types/map'
import { OVERLAY_Z_INDEX } from '@constants/map'
import { listPolygonParts } from '@domain/entities/MapPolygon'
import { memo } from 'react'
import { Polygon } from 'react-native-maps'
import { convertToLatLng } from './googleCoordinates'

type GooglePolygonFillProps = Pick<MapPolygon, 'fillColor' | 'geometry'>

/** Has no stroke: Android ignores a polygon's `zIndex`, so the outline is a polyline, which the water cannot cover. */
export const GooglePolygonFill = memo(function GooglePolygonFill({ fillColor, geometry }: GooglePolygonFillProps) {
  return listPolygonParts(geometry).map(([exterior = [], ...holes], index) => (
    <Polygon
      coordinates={exterior.map(convertToLatLng)}
      fillColor={fillColor}
      holes={holes.map(hole => hole.map(convertToLatLng))}
      key={index}
      strokeColor="transparent"
      tappable={false}
      zIndex={OVERLAY_Z_INDEX.polygon}
    />
  ))
})
