import type { MapMarker } from '@/types/map'
import type { Position } from '@domain/entities/Position'
import isEqual from 'lodash/isEqual'
import { memo, useRef, type ComponentRef, type ReactNode } from 'react'
import { Image, Platform } from 'react-native'
import { Marker } from 'react-native-maps'
import { convertToLatLng, convertToPosition } from './googleCoordinates'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

type GoogleMarkerProps = {
  marker: MapMarker
  onDragEnd: (position: Position, markerId: string) => void
}

/** Props are compared by value, so a new but equal `marker` object does not render. */
export const GoogleMarker = memo(function GoogleMarker({ marker, onDragEnd }: GoogleMarkerProps): ReactNode {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null)
  const { size, source } = marker.image

  // On iOS, `image` and `icon` never load: react-native-maps reads them through `RCTBridge.currentBridge`, which is nil
  // without the legacy architecture. A child view is rasterized before its image has loaded, so it needs a redraw.
  const hasChildImage = Platform.OS === 'ios'

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={convertToLatLng(marker.position)}
      draggable={marker.isDraggable ?? false}
      identifier={marker.id}
      image={hasChildImage ? undefined : source}
      onDragEnd={event => onDragEnd(convertToPosition(event.nativeEvent.coordinate), marker.id)}
      ref={markerRef}
      tracksViewChanges={false}
      zIndex={marker.zIndex}
    >
      {hasChildImage && (
        <Image onLoad={() => markerRef.current?.redraw()} source={source} style={{ height: size, width: size }} />
      )}
    </Marker>
  )
}, isEqual)
