import type { MapPolygon } from '@/types/map'
import { listPolygonParts } from '@domain/entities/MapPolygon'
import { memo, useMemo, type ReactNode } from 'react'
import { Polygon } from 'react-native-maps'
import { convertToLatLng } from './googleCoordinates'

const STROKE_WIDTH = 1.5

type GooglePolygonProps = Omit<MapPolygon, 'id'> & { zIndex: number }

/** Draws one native polygon for each part of `geometry`. */
export const GooglePolygon = memo(function GooglePolygon({ geometry, ...styleProps }: GooglePolygonProps): ReactNode {
  const parts = useMemo(
    () => listPolygonParts(geometry).map(rings => rings.map(ring => ring.map(convertToLatLng))),
    [geometry]
  )

  return parts.map(([exterior = [], ...holes], index) => (
    <Polygon
      {...styleProps}
      coordinates={exterior}
      holes={holes}
      key={index}
      strokeWidth={STROKE_WIDTH}
      tappable={false}
    />
  ))
})
