import type { MapCamera, MapViewport, MapViewProps } from '@/types/map'
import { dispatchMapPress } from '@domain/entities/MapPolygon'
import type { Position } from '@domain/entities/Position'
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'

const MAP_HEIGHT_POINTS = 844
const MAP_WIDTH_POINTS = 390
const TILE_SIZE_POINTS = 256

/** Renders each marker as a labeled element. Tests drive it through `findMap`. */
export function FakeMapView({
  initialCamera,
  isInteractive = true,
  markers,
  onLongPress,
  onMarkerDragEnd,
  onMarkerPress,
  onPan,
  onPolygonPress,
  onPress,
  onViewportChange,
  padding,
  polygons = [],
  polylines = [],
  ref,
  testID,
  tileOverlays = []
}: MapViewProps): ReactNode {
  const [camera, setCamera] = useState(initialCamera)
  const [headingDegrees, setHeadingDegrees] = useState(0)
  const visibleHeightPoints = MAP_HEIGHT_POINTS - (padding ? padding.top + padding.bottom : 0)
  const reportViewport = useEffectEvent((movedCamera: MapCamera) =>
    onViewportChange?.(getViewport(movedCamera, visibleHeightPoints))
  )

  useEffect(() => {
    reportViewport(camera)
  }, [camera])

  useImperativeHandle(ref, () => ({
    moveCamera: (center, zoom, nextHeadingDegrees) => {
      setCamera(previous => ({ center, zoom: zoom ?? previous.zoom }))
      setHeadingDegrees(previousDegrees => nextHeadingDegrees ?? previousDegrees)
    }
  }))

  const mapProps = {
    camera,
    headingDegrees,
    onMapLongPress: onLongPress,
    onMapPan(center: Position, zoom = camera.zoom) {
      onPan?.()
      setCamera({ center, zoom })
    },
    onMapPress: (position: Position) => dispatchMapPress(position, { onPolygonPress, onPress, polygons }),
    polygons,
    polylines,
    tileOverlays
  }

  return (
    <View testID={testID} {...(isInteractive ? mapProps : { camera, headingDegrees })}>
      {markers.map(marker => {
        const handleDragEnd = (position: Position) => onMarkerDragEnd?.(position, marker.id)
        const markerProps = { marker, onDragEnd: marker.isDraggable ? handleDragEnd : undefined }

        return (
          <Pressable
            accessibilityLabel={marker.accessibilityLabel}
            key={marker.id}
            onPress={() => onMarkerPress?.(marker.id)}
            testID="map-marker"
            {...markerProps}
          />
        )
      })}
    </View>
  )
}

function getViewport({ center, zoom }: MapCamera, heightPoints: number): MapViewport {
  const lngPerPoint = 360 / (TILE_SIZE_POINTS * 2 ** zoom)
  const lngMargin = (MAP_WIDTH_POINTS / 2) * lngPerPoint
  const latMargin = (heightPoints / 2) * lngPerPoint * Math.cos((center.lat * Math.PI) / 180)

  return {
    bounds: {
      east: center.lng + lngMargin,
      north: center.lat + latMargin,
      south: center.lat - latMargin,
      west: center.lng - lngMargin
    },
    zoom
  }
}
