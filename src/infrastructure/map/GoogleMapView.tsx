import type { MapPadding, MapViewProps } from '@/types/map'
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, OVERLAY_Z_INDEX } from '@constants/map'
import { buildPolygonOutlines, dispatchMapPress } from '@domain/entities/MapPolygon'
import type { Position } from '@domain/entities/Position'
import sortBy from 'lodash/sortBy'
import { useCallback, useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import MapView, {
  Circle,
  PROVIDER_GOOGLE,
  UrlTile,
  type Details,
  type MapPressEvent,
  type MarkerPressEvent,
  type Region
} from 'react-native-maps'
import { convertToLatLng, convertToPosition } from './googleCoordinates'
import { buildGoogleMapStyle } from './googleMapStyle'
import { GoogleMarker } from './GoogleMarker'
import { GooglePolygon } from './GooglePolygon'
import { GooglePolyline } from './GooglePolyline'
import { useGoogleCamera } from './useGoogleCamera'
import { useGoogleViewport } from './useGoogleViewport'

const NO_PADDING: MapPadding = { bottom: 0, top: 0 }

const ACCURACY_FILL_ALPHA_HEX = '29'
const ACCURACY_STROKE_ALPHA_HEX = '4D'

export function GoogleMapView({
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
  polygons = [],
  polylines = [],
  ref,
  testID,
  theme,
  tileOverlays,
  waterPolygons
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null)
  const camera = useGoogleCamera(mapRef, ref, initialCamera, padding)
  const viewport = useGoogleViewport(mapRef, padding, camera.getHeading, onViewportChange)
  const { colors } = theme

  // iOS emits the drag event only on the marker, and a new handler identity would render every marker again.
  const onMarkerDragEndRef = useRef(onMarkerDragEnd)
  useEffect(() => {
    onMarkerDragEndRef.current = onMarkerDragEnd
  }, [onMarkerDragEnd])
  const handleMarkerDragEnd = useCallback(
    (position: Position, markerId: string) => onMarkerDragEndRef.current?.(position, markerId),
    []
  )

  function handleMapReady(): void {
    camera.handleMapReady()
    viewport.handleMapReady()
  }

  function handleMarkerPress({ nativeEvent }: MarkerPressEvent): void {
    // iOS ignores `moveOnMarkerPress` and centers on the marker.
    camera.clearTarget()
    onMarkerPress?.(nativeEvent.id)
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      dispatchMapPress(convertToPosition(nativeEvent.coordinate), { onPolygonPress, onPress, polygons })
    }
  }

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (isGesture) {
      camera.clearTarget()
      onPan?.()
    }
  }

  return (
    <View
      onLayout={viewport.handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
      testID={testID}
    >
      <MapView
        customMapStyle={buildGoogleMapStyle(theme)}
        initialCamera={camera.initialCamera}
        loadingBackgroundColor={colors.mapLand}
        mapPadding={{ ...padding, left: 0, right: 0 }}
        mapType={isSatellite ? 'satellite' : 'standard'}
        maxZoomLevel={MAX_MAP_ZOOM}
        minZoomLevel={MIN_MAP_ZOOM}
        moveOnMarkerPress={false}
        onLongPress={event => onLongPress?.(convertToPosition(event.nativeEvent.coordinate))}
        onMapReady={handleMapReady}
        onMarkerPress={handleMarkerPress}
        onPress={handlePress}
        onRegionChangeComplete={viewport.reportRegion}
        onRegionChangeStart={handleRegionChangeStart}
        paddingAdjustmentBehavior="never"
        pitchEnabled={false}
        poiClickEnabled={false}
        provider={PROVIDER_GOOGLE}
        ref={mapRef}
        rotateEnabled={false}
        scrollEnabled={isInteractive}
        showsBuildings={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}
        toolbarEnabled={false}
        userInterfaceStyle={theme.name}
        zoomEnabled={isInteractive}
      >
        {/* Sorted because a reordered child is re-added natively: tiles reload, and an iOS polygon loses its path. */}
        {sortBy(waterPolygons, 'id').map(({ geometry, id }) => (
          <GooglePolygon
            fillColor={isSatellite ? 'transparent' : colors.mapWater}
            geometry={geometry}
            key={id}
            strokeColor={colors.mapShoreline}
            zIndex={OVERLAY_Z_INDEX.water}
          />
        ))}
        {sortBy(tileOverlays, 'urlTemplate').map(({ urlTemplate, zIndex }) => (
          // iOS does not apply a changed `urlTemplate`, so each template is its own overlay.
          <UrlTile key={urlTemplate} urlTemplate={urlTemplate} zIndex={zIndex} />
        ))}
        {sortBy(polygons, 'id').map(({ fillColor, geometry, id }) => (
          // Android ignores a polygon's `zIndex`, so the outline is a polyline, which the water cannot cover.
          <GooglePolygon
            fillColor={fillColor}
            geometry={geometry}
            key={id}
            strokeColor="transparent"
            zIndex={OVERLAY_Z_INDEX.polygon}
          />
        ))}
        {sortBy([...polygons.flatMap(buildPolygonOutlines), ...polylines], 'id').map(polyline => (
          <GooglePolyline {...polyline} key={polyline.id} />
        ))}
        {accuracyCircle && (
          <Circle
            center={convertToLatLng(accuracyCircle.center)}
            fillColor={colors.primary + ACCURACY_FILL_ALPHA_HEX}
            radius={accuracyCircle.radiusMeters}
            strokeColor={colors.primary + ACCURACY_STROKE_ALPHA_HEX}
            zIndex={OVERLAY_Z_INDEX.accuracyCircle}
          />
        )}
        {sortBy(markers, 'id').map(marker => (
          // Android reads `zIndex` only when it creates the marker.
          <GoogleMarker key={`${marker.id}:${marker.zIndex}`} marker={marker} onDragEnd={handleMarkerDragEnd} />
        ))}
      </MapView>
    </View>
  )
}
