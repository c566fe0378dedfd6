import { Banner, type BannerProps } from '@components/States/Banner'
import type { Bounds } from '@domain/entities/Position'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import dayjs from 'dayjs'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useCoverage } from './hooks/useCoverage'

const MAX_CURRENT_DATA_AGE_MINUTES = 10

type CoverageBannerProps = Pick<BannerProps, 'style'> & { bounds: Bounds | null }

/** Says so whenever the hazards inside `bounds` may be out of date or missing. */
export function CoverageBanner({ bounds, style }: CoverageBannerProps): ReactNode {
  const { isComplete, isOffline, syncedAt } = useCoverage(bounds)
  const now = useNow()
  const ageText = syncedAt && `Hazards last updated ${formatAge(syncedAt, now)}`

  if (isOffline) {
    const missingText = ageText ? `${ageText}. Part of this area isn’t saved.` : 'No hazards are saved for this area'

    return (
      <Banner
        description={isComplete ? ageText : missingText}
        icon={CloudOff}
        style={style}
        title="Offline – showing cached area"
        tone="warning"
      />
    )
  }
  if (syncedAt && dayjs(now).diff(syncedAt, 'minute') >= MAX_CURRENT_DATA_AGE_MINUTES) {
    return <Banner description={ageText} icon={RefreshCw} style={style} title="Updating…" tone="info" />
  }

  return null
}
