import { OVERLAY_Z_INDEX } from '@constants/map'
import type { MultiPolygon, Position as GeoJsonPosition } from 'geojson'
import { memo, useMemo } from 'react'
import { Polygon, type LatLng } from 'react-native-maps'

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
  const parts = useMemo(() => geometry.coordinates.map(convertPolygon), [geometry])

  return parts.map(({ exterior, holes }, index) => (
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

function convertPolygon([exterior = [], ...holes]: GeoJsonPosition[][]) {
  return { exterior: convertRing(exterior), holes: holes.map(convertRing) }
}

function convertRing(ring: GeoJsonPosition[]): LatLng[] {
  return ring.map(([longitude = 0, latitude = 0]) => ({ latitude, longitude }))
}
