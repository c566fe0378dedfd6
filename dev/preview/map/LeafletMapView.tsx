import type { MapViewProps } from '@/types/map'
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@constants/map'
import { dispatchMapPress } from '@domain/entities/MapPolygon'
import type { Position } from '@domain/entities/Position'
import { Map as LeafletMap, SVG } from 'leaflet'
import 'leaflet/dist/leaflet.css'
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode
} from 'react'
import { addPressListeners } from './addPressListeners'
import { getRotationStyle, getViewport, setCamera } from './camera'
import { LeafletAccuracyCircle } from './LeafletAccuracyCircle'
import { LeafletMarker } from './LeafletMarker'
import { LeafletShapes } from './LeafletShapes'
import { LeafletTileOverlay } from './LeafletTileOverlay'
import { LeafletWaterPolygon } from './LeafletWaterPolygon'

const NO_PADDING = { bottom: 0, top: 0 }

// The preview loads no tiles, so flat colors stand in for satellite imagery.
const SATELLITE_COLORS = { mapLand: '#4B5A3C', mapWater: '#1C3A42' }

export function LeafletMapView({
  accuracyCircle,
  initialCamera,
  isInteractive = true,
  isSatellite,
  markers,
  onLongPress,
  onMarkerDragEnd,
  onMarkerPress,
  onPan,
  onPolygonPress,
  onPress,
  onViewportChange,
  padding = NO_PADDING,
  polygons,
  polylines,
  ref,
  testID,
  theme,
  tileOverlays,
  waterPolygons
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null)
  const initialCameraRef = useRef(initialCamera)
  const [map, setMap] = useState<LeafletMap | null>(null)
  const [headingDegrees, setHeadingDegrees] = useState<number>()
  const colors = isSatellite ? SATELLITE_COLORS : theme.colors

  const handleLongPress = useEffectEvent((position: Position) => onLongPress?.(position))
  const handlePan = useEffectEvent(() => onPan?.())
  const handlePress = useEffectEvent((position: Position) =>
    dispatchMapPress(position, { onPolygonPress, onPress, polygons })
  )
  const reportViewport = useEffectEvent((movedMap: LeafletMap) => {
    if (movedMap.getSize().y > 0) {
      onViewportChange?.(getViewport(movedMap, padding))
    }
  })
  const setInitialCamera = useEffectEvent((newMap: LeafletMap) => setCamera(newMap, initialCameraRef.current, padding))

  useEffect(() => {
    const container = containerRef.current
    if (!container) {
      return undefined
    }

    const newMap = createLeafletMap(container)
    newMap.on({ dragstart: () => handlePan(), moveend: () => reportViewport(newMap) })
    addPressListeners(newMap, {
      onLongPress: position => handleLongPress(position),
      onPress: position => handlePress(position)
    })
    setMap(newMap)

    return () => {
      newMap.remove()
    }
  }, [])

  // A parent's mount effect runs after the map is created, and may still change the initial camera.
  useLayoutEffect(() => {
    if (map) {
      setInitialCamera(map)
    }
  }, [map])

  useEffect(() => {
    if (map) {
      reportViewport(map)
    }
  }, [map, padding.bottom, padding.top])

  useImperativeHandle(ref, () => ({
    moveCamera(center, zoom, nextHeadingDegrees) {
      setHeadingDegrees(previousDegrees => nextHeadingDegrees ?? previousDegrees)
      if (map) {
        setCamera(map, { center, zoom: zoom ?? map.getZoom() }, padding)
      } else {
        initialCameraRef.current = { center, zoom: zoom ?? initialCameraRef.current.zoom }
      }
    }
  }))

  return (
    <div data-testid={testID} inert={!isInteractive} style={containerStyle}>
      <div
        ref={containerRef}
        style={{ ...containerStyle, ...getRotationStyle(headingDegrees, padding), backgroundColor: colors.mapLand }}
      />
      {map && (
        <>
          {waterPolygons.map(({ geometry, id }) => (
            <LeafletWaterPolygon
              geometry={geometry}
              key={id}
              map={map}
              shorelineColor={theme.colors.mapShoreline}
              waterColor={colors.mapWater}
            />
          ))}
          {tileOverlays?.map(overlay => (
            <LeafletTileOverlay {...overlay} key={overlay.urlTemplate} map={map} />
          ))}
          <LeafletShapes map={map} polygons={polygons} polylines={polylines} />
          {accuracyCircle && <LeafletAccuracyCircle {...accuracyCircle} color={theme.colors.primary} map={map} />}
          {markers.map(marker => (
            <LeafletMarker
              headingDegrees={headingDegrees ?? 0}
              key={marker.id}
              map={map}
              marker={marker}
              onDragEnd={onMarkerDragEnd}
              onPress={onMarkerPress}
            />
          ))}
        </>
      )}
    </div>
  )
}

function createLeafletMap(container: HTMLElement): LeafletMap {
  const map = new LeafletMap(container, {
    attributionControl: false,
    fadeAnimation: false,
    keyboard: false,
    maxZoom: MAX_MAP_ZOOM,
    minZoom: MIN_MAP_ZOOM,
    renderer: new SVG({ padding: 1 }),
    trackResize: false,
    // Leaflet ignores `setView` during a zoom animation.
    zoomAnimation: false,
    zoomControl: false,
    zoomSnap: 0
  })

  // A screen under another one is hidden and has no size; its map keeps the last one.
  const resizeObserver = new ResizeObserver(() => {
    if (container.clientHeight > 0) {
      map.invalidateSize()
    }
  })
  resizeObserver.observe(container)

  return map.on('unload', () => resizeObserver.disconnect())
}

const containerStyle: CSSProperties = { inset: 0, isolation: 'isolate', overflow: 'clip', position: 'absolute' }
