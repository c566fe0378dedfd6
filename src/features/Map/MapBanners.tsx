import { Banner } from '@components/States/Banner'
import { FLOATING_SHADOW } from '@constants/theme'
import { isActionFailed } from '@domain/entities/PendingAction'
import { useDepthOverlays } from '@features/DepthChart/useDepthOverlays'
import { useLakeScaleBounds } from '@features/Lakes/hooks/useActiveArea'
import { SessionExpiredBanner } from '@features/SignIn/SessionExpiredBanner'
import { useVisibleZones } from '@features/Zones/useVisibleZones'
import { useDependencies } from '@hooks/useDependencies'
import { useHazardDrafts } from '@hooks/useHazardDrafts'
import { usePendingActions } from '@hooks/usePendingActions'
import { useIsSessionExpired } from '@hooks/useSession'
import { formatCount } from '@utils/formatCount'
import { router, useIsFocused } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { CoverageBanner } from './CoverageBanner'
import { useVisibleLake } from './hooks/useVisibleLake'
import { LayerNotice } from './LayerNotice'
import { MapCautionBanner } from './MapCautionBanner'

export function MapBanners(): ReactNode {
  const bounds = useLakeScaleBounds()
  const lake = useVisibleLake()

  return (
    <>
      {lake && <MapCautionBanner lakeId={lake.id} style={styles.banner} />}
      <CoverageBanner bounds={bounds} style={styles.banner} />
      <UnsentReportBanner />
      <LayerNotices />
    </>
  )
}

function LayerNotices(): ReactNode {
  const viewport = useStore(useDependencies().mapStore, state => state.viewport)
  const depthCharts = useDepthOverlays(viewport)
  const zones = useVisibleZones()

  return (
    <>
      {depthCharts.isUnavailable && <LayerNotice layerName="depthChart" />}
      {zones.isUnavailable && <LayerNotice layerName="zones" />}
    </>
  )
}

/** Shows the most urgent reason why something that the user entered has not reached the server. */
function UnsentReportBanner(): ReactNode {
  const actions = usePendingActions()
  const isSessionExpired = useIsSessionExpired()
  const isFocused = useIsFocused()
  const { formDrafts, markedDrafts } = useHazardDrafts()
  const draftId = formDrafts[0]?.id
  const failedCount = actions.filter(isActionFailed).length

  if (isSessionExpired && actions.length > 0) {
    return <SessionExpiredBanner style={styles.banner} />
  }
  if (failedCount > 0) {
    return (
      <Banner
        action={{ label: 'Review', onPress: () => router.navigate('/uploads') }}
        icon={CircleAlert}
        style={styles.banner}
        title={`${formatCount(failedCount, 'item')} not uploaded`}
        tone="danger"
      />
    )
  }
  if (isFocused && (draftId || markedDrafts.length > 0)) {
    return (
      <Banner
        action={{ label: 'Finish', onPress: () => router.navigate(draftId ? `/report/${draftId}` : '/marked-hazards') }}
        icon={Pencil}
        style={styles.banner}
        title={
          draftId ? 'You have an unfinished report' : `${formatCount(markedDrafts.length, 'marked hazard')} to report`
        }
        tone="info"
      />
    )
  }

  return null
}

const styles = StyleSheet.create({
  banner: { boxShadow: FLOATING_SHADOW }
})
