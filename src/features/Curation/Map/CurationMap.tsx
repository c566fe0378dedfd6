import { OVERLAY_Z_INDEX } from '@constants/map'
import { getCameraForBounds } from '@domain/entities/MapCamera'
import { expandBounds, type Bounds } from '@domain/entities/Position'
import { LakeMap, type LakeMapProps } from '@features/Map/LakeMap'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useCuratedLake } from '../useCuratedLake'

// Keeps a zone's draggable vertices out of the back gesture's area at the screen's edges.
const BOUNDS_MARGIN_RATIO = 0.125
const PANEL_MAP_HEIGHT_RATIO = 0.5

export type CurationMapProps = Omit<LakeMapProps, 'initialCamera' | 'tileOverlays'> & {
  /** The area that the map opens on. Defaults to the whole lake. */
  bounds?: Bounds
  /** In points. Defaults to an estimate for a map above a `MapPanel`. */
  height?: number
}

/** The curated lake with its depth chart, also one that boaters cannot see. */
export function CurationMap({ bounds, height, ...mapProps }: CurationMapProps): ReactNode {
  const { apiUrl } = useDependencies()
  const { curation, lake } = useCuratedLake()
  const { depthChart } = curation
  const windowSize = useWindowDimensions()
  const size = { height: height ?? windowSize.height * PANEL_MAP_HEIGHT_RATIO, width: windowSize.width }

  return (
    <LakeMap
      initialCamera={getCameraForBounds(expandBounds(bounds ?? lake.bounds, BOUNDS_MARGIN_RATIO), size)}
      tileOverlays={
        depthChart ? [{ urlTemplate: apiUrl + depthChart.tileUrlTemplate, zIndex: OVERLAY_Z_INDEX.depthChart }] : []
      }
      {...mapProps}
    />
  )
}
