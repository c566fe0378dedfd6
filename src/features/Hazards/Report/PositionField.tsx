import type { MapMarker, MapViewHandle } from '@/types/map'
import { AppText } from '@components/AppText'
import { TONE_COLORS } from '@components/States/tones'
import { getSelectedHazardMarkerImage } from '@constants/markerImages'
import { FLOATING_SHADOW, RADIUS, SPACING, type ColorName } from '@constants/theme'
import type { PositionSource } from '@domain/entities/HazardDraft'
import { findNearbyHazards } from '@domain/entities/HazardIndex'
import type { Position } from '@domain/entities/Position'
import type { DistanceUnit } from '@domain/entities/Settings'
import { formatDistance } from '@domain/formatting/formatDistance'
import { LakeMap } from '@features/Map/LakeMap'
import { buildHazardMarker, MARKER_Z_INDEX } from '@features/Map/markers'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Move from 'lucide-react-native/icons/move'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'
import type { HazardFormControl } from './useHazardForm'

const MAP_HEIGHT_RATIO = 0.26
const MAP_ZOOM = 15.5
const NEIGHBOR_COUNT = 20

type Hint = { background: ColorName; foreground: ColorName; icon: LucideIcon; text: string }

type PositionFieldProps = { control: HazardFormControl; hazardId: string }

export function PositionField({ control, hazardId }: PositionFieldProps): ReactNode {
  const { hazardIndexStore } = useDependencies()
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const hazardIndex = useStore(hazardIndexStore)
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO)
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const type = useWatch({ control, name: 'type' })
  const { field, fieldState } = useController({ control, name: 'position' })
  const { field: sourceField } = useController({ control, name: 'positionSource' })
  const [initialPosition] = useState(field.value)
  const mapRef = useRef<MapViewHandle>(null)
  const gpsPosition = sourceField.value.kind === 'gps' ? field.value : null
  useAnnouncement(fieldState.error?.message)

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
  const hint = getHint(sourceField.value, fieldState.error?.message, distanceUnit)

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
      <View accessible style={[styles.hint, { backgroundColor: colors[hint.background] }]}>
        <hint.icon color={colors[hint.foreground]} size={16} />
        <AppText color={hint.foreground} maxFontSizeMultiplier={1.3} style={styles.hintText} variant="captionStrong">
          {hint.text}
        </AppText>
      </View>
    </View>
  )
}

function getHint(source: PositionSource, errorMessage: string | undefined, distanceUnit: DistanceUnit): Hint {
  if (errorMessage) {
    return { background: 'danger', foreground: 'onDanger', icon: TriangleAlert, text: errorMessage }
  }

  switch (source.kind) {
    case 'gps': {
      const text = `GPS ±${formatDistance(source.accuracyMeters, distanceUnit)} · tap or drag to adjust`

      return { background: 'surface', foreground: 'text', icon: LocateFixed, text }
    }
    case 'manual':
      return { background: 'surface', foreground: 'text', icon: Move, text: 'Tap the map or drag the pin to adjust' }
    case 'unreliable':
      return { ...TONE_COLORS.warning, icon: TriangleAlert, text: 'Weak GPS signal · check the pin' }
    case 'mapCenter':
      return { ...TONE_COLORS.warning, icon: Move, text: 'Tap the map where the hazard is' }
  }
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // At the top, because the bottom left corner holds Google's logo.
  hint: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: 6,
    left: SPACING.lg,
    maxWidth: '90%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    pointerEvents: 'none',
    position: 'absolute',
    top: SPACING.md
  },
  hintText: { flexShrink: 1 }
})
