import type { MapMarker, MapViewProps, MarkerImage } from '@/types/map'
import { Asset } from 'expo-asset'
import { DomEvent, Icon, Marker, type Map as LeafletMap } from 'leaflet'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { toPosition } from './camera'

type LeafletMarkerProps = {
  map: LeafletMap
  marker: MapMarker
  onDragEnd: MapViewProps['onMarkerDragEnd']
  onPress: MapViewProps['onMarkerPress']
}

// Leaflet adds each marker's y coordinate in pixels to its z-index.
const Z_INDEX_STEP = 10_000

export function LeafletMarker({ map, marker, onDragEnd, onPress }: LeafletMarkerProps): ReactNode {
  const { accessibilityLabel, id, image, isDraggable = false, position, zIndex } = marker
  const [layer] = useState(() => new Marker(position, { autoPanOnFocus: false, icon: createIcon(image) }))
  const handleDragEnd = useEffectEvent(() => onDragEnd?.(toPosition(layer.getLatLng()), id))
  const handlePress = useEffectEvent(() => onPress?.(id))

  useEffect(() => {
    const listeners = {
      click: () => handlePress(),
      dragend: () => handleDragEnd(),
      mousedown: DomEvent.stopPropagation
    }
    layer.on(listeners).addTo(map)

    return () => {
      layer.off(listeners).remove()
    }
  }, [layer, map])

  useEffect(() => {
    layer.setLatLng([position.lat, position.lng])
  }, [layer, position.lat, position.lng])

  useEffect(() => {
    layer.setIcon(createIcon(image)).setZIndexOffset(zIndex * Z_INDEX_STEP)
    layer.getElement()?.setAttribute('aria-label', accessibilityLabel)
    if (isDraggable) {
      layer.dragging?.enable()
    } else {
      layer.dragging?.disable()
    }
  }, [accessibilityLabel, image, isDraggable, layer, map, zIndex])

  return null
}

function createIcon({ size, source }: MarkerImage): Icon {
  // On the web, Metro resolves an image to its 1x file at every pixel ratio.
  return new Icon({ iconSize: [size, size], iconUrl: Asset.fromModule(source).uri.replace('.png', '@3x.png') })
}
