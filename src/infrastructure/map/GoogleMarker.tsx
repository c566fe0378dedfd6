import type { MapMarker } from '@/types/map'
import type { Position } from '@domain/entities/Position'
import isEqual from 'lodash/isEqual'
import { memo } from 'react'
import { Platform } from 'react-native'
import { Marker } from 'react-native-maps'
import { convertToLatLng, convertToPosition } from './googleCoordinates'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

type GoogleMarkerProps = {
  marker: MapMarker
  onDragEnd: (position: Position, markerId: string) => void
}

/** Props are compared by value, so a new but equal `marker` object does not render. */
export const GoogleMarker = memo(function GoogleMarker({ marker, onDragEnd }: GoogleMarkerProps) {
  // On iOS, `image` loads into a child view after the marker's only rasterization, while `icon` sets the bitmap.
  // Android has no `icon`.
  const imageProps = Platform.OS === 'ios' ? { icon: marker.image.source } : { image: marker.image.source }

  return (
    <Marker
      {...imageProps}
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={convertToLatLng(marker.position)}
      draggable={marker.isDraggable ?? false}
      identifier={marker.id}
      onDragEnd={event => onDragEnd(convertToPosition(event.nativeEvent.coordinate), marker.id)}
      tracksViewChanges={false}
      zIndex={marker.zIndex}
    />
  )
}, isEqual)
