import type { MapPolyline } from '@/types/map'
import { OVERLAY_Z_INDEX } from '@constants/map'
import isEqual from 'lodash/isEqual'
import { memo } from 'react'
import { Polyline } from 'react-native-maps'
import { convertToLatLng } from './googleCoordinates'

/** Props are compared by value, so a new but equal `positions` array does not render. */
export const GooglePolyline = memo(function GooglePolyline({ color, positions, width }: MapPolyline) {
  return (
    <Polyline
      coordinates={positions.map(convertToLatLng)}
      lineJoin="round"
      strokeColor={color}
      strokeWidth={width}
      tappable={false}
      zIndex={OVERLAY_Z_INDEX.polyline}
    />
  )
}, isEqual)
