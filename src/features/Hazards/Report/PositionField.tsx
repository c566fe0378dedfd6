import type { MapMarker, MapViewHandle } from '@/types/map'
import { getSelectedHazardMarkerImage } from '@constants/markerImages'
import { findNearbyHazards } from '@domain/entities/HazardIndex'
import type { Position } from '@domain/entities/Position'
import { LakeMap } from '@features/Map/LakeMap'
import { buildHazardMarker, MARKER_Z_INDEX } from '@features/Map/markers'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'
import { PositionHint } from './PositionHint'
import type { HazardFormControl } from './useHazardForm'

const MAP_HEIGHT_RATIO = 0.26
const MAP_ZOOM = 15.5
const NEIGHBOR_COUNT = 20

type PositionFieldProps = { control: HazardFormControl; hazardId: string }

export function PositionField({ control, hazardId }: PositionFieldProps): ReactNode {
  const { hazardIndexStore } = useDependencies()
  const hazardIndex = useStore(hazardIndexStore)
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO)
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const type = useWatch({ control, name: 'type' })
  const { field, fieldState } = useController({ control, name: 'position' })
  const { field: sourceField } = useController({ control, name: 'positionSource' })
  const [initialPosition] = useState(field.value)
  const mapRef = useRef<MapViewHandle>(null)
  const gpsPosition = sourceField.value.kind === 'gps' ? field.value : null

  useEffect(() => {
    if (gpsPosition) {
      mapRef.current?.moveCamera(gpsPosition)
    }
  }, [gpsPosition])

  function movePin(position: Position): void {
    field.onChange(position)
    sourceField.onChange({ kind: 'manual' })
  }

  const neighbors = findNearbyHazards(hazardIndex, field.value, NEIGHBOR_COUNT).filter(({ id }) => id !== hazardId)
  const pin: MapMarker = {
    accessibilityLabel: 'Hazard position',
    id: hazardId,
    image: getSelectedHazardMarkerImage(type, 'active'),
    isDraggable: true,
    position: field.value,
    zIndex: MARKER_Z_INDEX.selected
  }

  // The map folds away under the keyboard, which would leave no room for the fields on a small phone.
  return (
    <View style={[styles.frame, { height: isKeyboardVisible ? 0 : mapHeight }]}>
      <View style={{ height: mapHeight }}>
        <LakeMap
          initialCamera={{ center: initialPosition, zoom: MAP_ZOOM }}
          markers={[...neighbors.map(buildHazardMarker), pin]}
          onMarkerDragEnd={movePin}
          onPress={movePin}
          ref={mapRef}
          testID="position-map"
        />
      </View>
      <PositionHint errorMessage={fieldState.error?.message} source={sourceField.value} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' }
})
