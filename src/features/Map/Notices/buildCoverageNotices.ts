import { isSyncOutdated } from '@domain/entities/HazardSync'
import { isPackStale } from '@domain/entities/OfflineLake'
import { formatAge, formatShortAge } from '@utils/formatAge'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import type { Coverage } from '../hooks/useCoverage'
import type { MapNotice } from './MapNotice'

const MISSING_PINS_TEXT = 'Reported hazards may be missing from the map.'

/** Says so whenever the hazards in an area may be out of date or missing. */
export function buildCoverageNotices(coverage: Coverage, now: Date): MapNotice[] {
  const { hasUnloadedLakes, isComplete, isOffline, syncedAt } = coverage

  if (isOffline) {
    const offlineNotice = buildOfflineNotice(coverage, now)
    const title = syncedAt ? 'Part of this area isn’t saved' : 'No hazards saved for this area'

    return isComplete && !hasUnloadedLakes
      ? [offlineNotice]
      : [offlineNotice, { description: MISSING_PINS_TEXT, icon: MapPinOff, title, tone: 'warning' }]
  }
  if (syncedAt && isSyncOutdated(syncedAt, now)) {
    return [{ ...formatSyncAge(syncedAt, now), icon: RefreshCw, title: 'Updating hazards…', tone: 'info' }]
  }
  if (!isComplete) {
    return [{ description: MISSING_PINS_TEXT, icon: RefreshCw, title: 'Loading hazards for this area…', tone: 'info' }]
  }

  return hasUnloadedLakes
    ? [{ description: MISSING_PINS_TEXT, icon: ZoomIn, title: 'Zoom in to see every lake’s hazards', tone: 'info' }]
    : []
}

function buildOfflineNotice({ offlineLakes, syncedAt }: Coverage, now: Date): MapNotice {
  const isDownloaded = offlineLakes.length > 0
  const hasStalePack = offlineLakes.some(offlineLake => isPackStale(offlineLake, now))

  return {
    ...(syncedAt ? formatSyncAge(syncedAt, now) : {}),
    icon: CloudOff,
    title: isDownloaded ? 'Offline – showing downloaded lake' : 'Offline – showing cached area',
    tone: isDownloaded && !hasStalePack ? 'info' : 'warning'
  }
}

function formatSyncAge(syncedAt: string, now: Date): Pick<MapNotice, 'description' | 'suffix'> {
  return {
    description: `Hazards last updated ${formatAge(syncedAt, now)}`,
    suffix: `${formatShortAge(syncedAt, now)} old`
  }
}
