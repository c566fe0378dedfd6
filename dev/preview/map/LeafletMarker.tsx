import type { MapMarker, MapViewProps, MarkerImage } from '@/types/map'
import { Asset } from 'expo-asset'
import { DivIcon, DomEvent, Marker, type Map as LeafletMap } from 'leaflet'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { convertToPosition } from './camera'

type LeafletMarkerProps = {
  /** The map's rotation, which the marker undoes to stay upright. */
  headingDegrees: number
  map: LeafletMap
  marker: MapMarker
  onDragEnd: MapViewProps['onMarkerDragEnd']
  onPress: MapViewProps['onMarkerPress']
}

// Leaflet adds each marker's y coordinate in pixels to its z-index.
const Z_INDEX_STEP = 10_000

export function LeafletMarker({ headingDegrees, map, marker, onDragEnd, onPress }: LeafletMarkerProps): ReactNode {
  const { accessibilityLabel, id, image, isDraggable = false, position, zIndex } = marker
  const [layer] = useState(() => new Marker(position, { autoPanOnFocus: false, icon: createIcon(image) }))
  const handleDragEnd = useEffectEvent(() => onDragEnd?.(convertToPosition(layer.getLatLng()), id))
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

  useEffect(() => {
    layer.getElement()?.style.setProperty('--heading', `${headingDegrees}deg`)
  }, [headingDegrees, layer, map])

  return null
}

function createIcon({ size, source }: MarkerImage): DivIcon {
  // On the web, Metro resolves an image to its 1x file at every pixel ratio.
  const url = Asset.fromModule(source).uri.replace('.png', '@3x.png')
  const html = `<img alt="" src="${url}" style="pointer-events: none; rotate: var(--heading); width: ${size}px">`

  return new DivIcon({ className: '', html, iconSize: [size, size] })
}
