import { OVERLAY_Z_INDEX } from '@constants/map'
import { listPolygonParts } from '@domain/entities/MapPolygon'
import type { MultiPolygon } from 'geojson'
import { memo, useMemo } from 'react'
import { Polygon } from 'react-native-maps'
import { convertToLatLng } from './googleCoordinates'

const SHORELINE_WIDTH = 1.5

type GoogleWaterPolygonProps = {
  fillColor: string
  geometry: MultiPolygon
  shorelineColor: string
}

export const GoogleWaterPolygon = memo(function GoogleWaterPolygon({
  fillColor,
  geometry,
  shorelineColor
}: GoogleWaterPolygonProps) {
  const parts = useMemo(
    () => listPolygonParts(geometry).map(rings => rings.map(ring => ring.map(convertToLatLng))),
    [geometry]
  )

  return parts.map(([exterior = [], ...holes], index) => (
    <Polygon
      coordinates={exterior}
      fillColor={fillColor}
      holes={holes}
      key={index}
      strokeColor={shorelineColor}
      strokeWidth={SHORELINE_WIDTH}
      tappable={false}
      zIndex={OVERLAY_Z_INDEX.water}
    />
  ))
})
