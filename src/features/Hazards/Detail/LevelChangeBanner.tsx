import { Banner } from '@components/States/Banner'
import type { LocalHazard } from '@domain/entities/Hazard'
import { isChangeSignificant } from '@domain/entities/LakeLevel'
import { formatDepthEstimate, formatLevelChange } from '@domain/formatting/formatLevel'
import { useNow } from '@hooks/useNow'
import WavesArrowDown from 'lucide-react-native/icons/waves-arrow-down'
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useLevelChange } from './useLevelChange'

type LevelChangeBannerProps = { hazard: LocalHazard }

export function LevelChangeBanner({ hazard }: LevelChangeBannerProps): ReactNode {
  const now = useNow()
  const change = useLevelChange(hazard)

  if (!change) {
    return null
  }

  const directionIcon = change.changeFt < 0 ? WavesArrowDown : WavesArrowUp

  return (
    <Banner
      description={formatDepthEstimate(change, hazard.depthFt, now)}
      icon={isChangeSignificant(change) ? directionIcon : Waves}
      title={formatLevelChange(change)}
      tone={change.isStale || isChangeSignificant(change) ? 'warning' : 'info'}
    />
  )
}
