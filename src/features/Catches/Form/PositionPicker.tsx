import type { MapViewHandle } from '@/types/map'
import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { UNITED_STATES_CAMERA } from '@constants/map'
import { SPACING } from '@constants/theme'
import { getBoundsCenter, type Position } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CATCH_MAP_ZOOM, CatchMap } from '../CatchMap'

type PositionPickerProps = {
  initialPosition: Position | null
  lakeId: string | undefined
  onSelect: (position: Position) => void
}

export function PositionPicker({ initialPosition, lakeId, onSelect }: PositionPickerProps): ReactNode {
  const { lakeRepository, locationStore } = useDependencies()
  const insets = useSafeAreaInsets()
  const mapRef = useRef<MapViewHandle>(null)
  const [initialCamera] = useState(() => {
    const lake = lakeRepository.listLakes().find(({ id }) => id === lakeId)
    const center = initialPosition ?? lake?.centroid ?? locationStore.getState().fix?.position

    return center ? { center, zoom: CATCH_MAP_ZOOM } : UNITED_STATES_CAMERA
  })
  const [position, setPosition] = useState(initialCamera.center)

  function centerMap(center: Position): void {
    setPosition(center)
    mapRef.current?.moveCamera(center)
  }

  return (
    <>
      <CatchMap
        initialCamera={initialCamera}
        lakeId={lakeId}
        onPress={centerMap}
        onViewportChange={({ bounds }) => setPosition(getBoundsCenter(bounds))}
        ref={mapRef}
        testID="catch-position-map"
      />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
        <AppText color="textMuted" isCentered variant="caption">
          Tap the spot, or move the map under the pin.
        </AppText>
        <Button label="Use this position" onPress={() => onSelect(position)} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md }
})
