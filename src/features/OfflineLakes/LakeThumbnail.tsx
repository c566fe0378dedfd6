import { RADIUS } from '@constants/theme'
import { useLakeBoundaryLoader } from '@features/Lakes/hooks/useLakeBoundaryLoader'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { useId, useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ClipPath, Defs, G, Path, Svg } from 'react-native-svg'
import { useStore } from 'zustand'
import { buildOutlinePath } from './buildOutlinePath'

// Translucent strokes, clipped to the water, shade it towards the shore.
const SHADING_WIDTHS = [9, 5.5, 2.5]
const SHADING_OPACITY = 0.18

type LakeThumbnailProps = { lakeId: string; size: number }

export function LakeThumbnail({ lakeId, size }: LakeThumbnailProps): ReactNode {
  const { colors } = useTheme()
  const clipId = useId()
  const { lakeRepository } = useDependencies()
  const loadedBoundary = useStore(lakeRepository, state => state.boundariesByLakeId[lakeId])
  // Only the lakes of the active area stay loaded.
  const boundary = useMemo(
    () => loadedBoundary ?? lakeRepository.getBoundary(lakeId),
    [lakeId, lakeRepository, loadedBoundary]
  )
  const path = boundary && buildOutlinePath(boundary, size)
  useLakeBoundaryLoader(boundary ? undefined : lakeId)

  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.mapLand, height: size, width: size }]}>
      {path ? (
        <Svg height={size} width={size}>
          <Defs>
            <ClipPath id={clipId}>
              <Path clipRule="evenodd" d={path} />
            </ClipPath>
          </Defs>
          <Path
            d={path}
            fill={colors.primaryTint}
            fillRule="evenodd"
            stroke={colors.mapShoreline}
            strokeLinejoin="round"
            strokeWidth={0.6}
          />
          <G clipPath={`url(#${clipId})`} fill="none" stroke={colors.precipitation} strokeLinejoin="round">
            {SHADING_WIDTHS.map(width => (
              <Path d={path} key={width} strokeOpacity={SHADING_OPACITY} strokeWidth={width} />
            ))}
          </G>
        </Svg>
      ) : (
        <Waves color={colors.mapShoreline} size={24} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center', overflow: 'hidden' }
})
