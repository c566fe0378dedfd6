import type { MapViewProps } from '@/types/map'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import { useMemo, type ReactNode } from 'react'
import { useStore } from 'zustand'

export type LakeMapProps = Omit<MapViewProps, 'isSatellite' | 'theme' | 'waterPolygons'>

/** The map view in the user's theme and base map, with the water of every loaded lake. */
export function LakeMap(mapViewProps: LakeMapProps): ReactNode {
  const { lakeRepository, MapView } = useDependencies()
  const theme = useTheme()
  const baseMap = useSetting('baseMap')
  const boundariesByLakeId = useStore(lakeRepository, state => state.boundariesByLakeId)
  const waterPolygons = useMemo(
    () =>
      Object.entries(boundariesByLakeId).flatMap(([id, boundary]) =>
        boundary ? [{ geometry: boundary.geometry, id }] : []
      ),
    [boundariesByLakeId]
  )

  return <MapView isSatellite={baseMap === 'satellite'} theme={theme} waterPolygons={waterPolygons} {...mapViewProps} />
}
