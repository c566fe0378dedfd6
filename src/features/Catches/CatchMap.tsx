import { FLOATING_SHADOW, LIGHT_THEME, RADIUS } from '@constants/theme'
import type { Position } from '@domain/entities/Position'
import { useLakeBoundaryLoader } from '@features/Lakes/hooks/useLakeBoundaryLoader'
import { LakeMap, type LakeMapProps } from '@features/Map/LakeMap'
import Fish from 'lucide-react-native/icons/fish'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export const CATCH_MAP_ZOOM = 14

const PIN_SIZE = 40

type CatchMapProps = Omit<LakeMapProps, 'markers'> & { lakeId: string | undefined }

/** A map with the catch's pin fixed over its center. */
export function CatchMap({ lakeId, ...mapProps }: CatchMapProps): ReactNode {
  useLakeBoundaryLoader(lakeId)

  return (
    <View style={styles.map}>
      <LakeMap markers={[]} {...mapProps} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.pin}>
          <Fish color={LIGHT_THEME.colors.onPrimary} size={22} />
        </View>
      </View>
    </View>
  )
}

type CatchMapPreviewProps = { lakeId: string | undefined; position: Position }

export function CatchMapPreview({ lakeId, position }: CatchMapPreviewProps): ReactNode {
  return (
    <View aria-hidden style={styles.preview}>
      <CatchMap
        initialCamera={{ center: position, zoom: CATCH_MAP_ZOOM }}
        isInteractive={false}
        key={`${position.lat},${position.lng}`}
        lakeId={lakeId}
        testID="catch-map-preview"
      />
    </View>
  )
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pin: {
    alignItems: 'center',
    backgroundColor: LIGHT_THEME.colors.success,
    borderColor: LIGHT_THEME.colors.surface,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    boxShadow: FLOATING_SHADOW,
    height: PIN_SIZE,
    justifyContent: 'center',
    width: PIN_SIZE
  },
  preview: { borderRadius: RADIUS.card, height: 140, overflow: 'hidden', pointerEvents: 'none' }
})
