import { Banner, type BannerProps } from '@components/States/Banner'
import { isSyncOutdated } from '@domain/entities/HazardSync'
import type { Bounds } from '@domain/entities/Position'
import { useDebouncedValue } from '@hooks/useDebouncedValue'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import type { ReactNode } from 'react'
import { useCoverage } from './hooks/useCoverage'

// A state that a good connection resolves within this time shows no banner.
const FLICKER_DELAY_MS = 1000

type CoverageBannerProps = Pick<BannerProps, 'style'> & { bounds: Bounds | null }

/** Says so whenever the hazards inside `bounds` may be out of date or missing. */
export function CoverageBanner({ bounds, style }: CoverageBannerProps): ReactNode {
  const { hasUnloadedLakes, isComplete, isOffline, syncedAt } = useCoverage(bounds)
  const now = useNow()
  const isLoading = useDebouncedValue(!isComplete, FLICKER_DELAY_MS) && !isComplete
  const isZoomedOut = useDebouncedValue(hasUnloadedLakes, FLICKER_DELAY_MS) && hasUnloadedLakes
  const ageText = syncedAt && `Hazards last updated ${formatAge(syncedAt, now)}`

  if (isOffline) {
    const missingText = ageText ? `${ageText}. Part of this area isn’t shown.` : 'No hazards are saved for this area'

    return (
      <Banner
        description={isComplete && !hasUnloadedLakes ? ageText : missingText}
        icon={CloudOff}
        style={style}
        title="Offline – showing cached area"
        tone="warning"
      />
    )
  }
  if (syncedAt && isSyncOutdated(syncedAt, now)) {
    return <Banner description={ageText} icon={RefreshCw} style={style} title="Updating…" tone="info" />
  }
  if (isLoading) {
    return <Banner icon={RefreshCw} style={style} title="Loading hazards for this area…" tone="info" />
  }

  return isZoomedOut && <Banner icon={ZoomIn} style={style} title="Zoom in to see every lake’s hazards" tone="info" />
}
