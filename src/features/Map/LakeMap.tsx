import type { MapViewport, MapViewProps } from '@/types/map'
import { SPACING } from '@constants/theme'
import { ContourLegend } from '@features/DepthChart/ContourLegend'
import { buildContourPolyline } from '@features/DepthChart/contourStyles'
import { MissingChartBadge } from '@features/DepthChart/MissingChartBadge'
import { useDepthOverlays } from '@features/DepthChart/useDepthOverlays'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import unionBy from 'lodash/unionBy'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

export type LakeMapProps = Omit<MapViewProps, 'isSatellite' | 'theme' | 'waterPolygons'> & {
  /** False for a screen that says in its own notices when the depth chart is missing. */
  hasDepthNotice?: boolean
}

/** The map view in the user's theme and base map, with the water of every loaded lake and the depth charts in view. */
export function LakeMap({
  hasDepthNotice = true,
  onViewportChange,
  polylines = [],
  tileOverlays,
  ...mapViewProps
}: LakeMapProps): ReactNode {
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
  const [viewport, setViewport] = useState<MapViewport | null>(null)
  const depthCharts = useDepthOverlays(viewport)
  const contourPolylines = depthCharts.contourLines?.map(line => buildContourPolyline(line, theme)) ?? []
  const bottom = mapViewProps.padding?.bottom ?? 0

  function trackViewport(nextViewport: MapViewport): void {
    setViewport(nextViewport)
    onViewportChange?.(nextViewport)
  }

  return (
    <>
      <MapView
        isSatellite={baseMap === 'satellite'}
        onViewportChange={trackViewport}
        polylines={[...contourPolylines, ...polylines]}
        theme={theme}
        tileOverlays={unionBy(depthCharts.overlays, tileOverlays, 'urlTemplate')}
        waterPolygons={waterPolygons}
        {...mapViewProps}
      />
      {depthCharts.contourLines && <ContourLegend style={[styles.legend, { bottom }]} />}
      {hasDepthNotice && depthCharts.isUnavailable && <MissingChartBadge style={[styles.notice, { bottom }]} />}
    </>
  )
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'center', marginBottom: SPACING.sm, position: 'absolute' },
  // On the right, because the bottom left corner holds Google's logo.
  notice: { marginBottom: SPACING.sm, position: 'absolute', right: SPACING.lg }
})
