import { useForecast } from '@features/Conditions/useForecast'
import { useDepthOverlays } from '@features/DepthChart/useDepthOverlays'
import { useLakeScaleBounds } from '@features/Lakes/hooks/useActiveArea'
import { useVisibleZones } from '@features/Zones/useVisibleZones'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useNow } from '@hooks/useNow'
import { hasLastFetchFailed } from '@utils/queryState'
import compact from 'lodash/compact'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useVisibleLake } from '../hooks/useVisibleLake'
import { buildWeatherNotices } from './buildWeatherNotices'
import { MISSING_DEPTH_CHART_NOTICE, MISSING_ZONES_NOTICE } from './layerNotices'
import type { MapNotice } from './MapNotice'
import { NoticeSummary } from './NoticeSummary'
import { useCoverageNotices } from './useCoverageNotices'

/** The weather cautions of the lake in view, and whatever the map is missing. */
export function MapNotices(): ReactNode {
  const lake = useVisibleLake()
  const viewport = useStore(useDependencies().mapStore, state => state.viewport)
  const coverageNotices = useCoverageNotices(useLakeScaleBounds())
  const depthCharts = useDepthOverlays(viewport)
  const zones = useVisibleZones()
  const dataNotices = compact([
    ...coverageNotices,
    depthCharts.isUnavailable && MISSING_DEPTH_CHART_NOTICE,
    zones.isUnavailable && MISSING_ZONES_NOTICE
  ])

  return lake ? <LakeNotices dataNotices={dataNotices} lakeId={lake.id} /> : <NoticeSummary notices={dataNotices} />
}

type LakeNoticesProps = { dataNotices: MapNotice[]; lakeId: string }

function LakeNotices({ dataNotices, lakeId }: LakeNoticesProps): ReactNode {
  const now = useNow()
  const isOnline = useIsOnline()
  const { forecast, query } = useForecast(lakeId, now)
  // Offline, the map already says that its data is cached.
  const isOutage = isOnline && (forecast?.isFallback || hasLastFetchFailed(query))

  return <NoticeSummary notices={[...buildWeatherNotices(forecast, isOutage, now), ...dataNotices]} />
}
