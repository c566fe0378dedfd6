import { Banner } from '@components/States/Banner'
import type { CautionPeriod } from '@domain/entities/Forecast'
import { formatCaution, formatCautionSentences } from '@domain/formatting/formatWeather'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import Wind from 'lucide-react-native/icons/wind'
import type { ReactNode } from 'react'

const WIND_APPEARANCE = { advice: 'Expect rough water. Check official warnings.', icon: Wind }

const APPEARANCES = {
  gusts: WIND_APPEARANCE,
  thunder: { advice: 'Plan to be off the water. Check official warnings.', icon: CloudLightning },
  wind: WIND_APPEARANCE
}

type CautionBannerProps = {
  /** Most important first. The banner is absent when there are none. */
  cautions: CautionPeriod[]
  now: Date
}

export function CautionBanner({ cautions, now }: CautionBannerProps): ReactNode {
  const [caution, ...otherCautions] = cautions

  if (!caution) {
    return null
  }

  const { advice, icon } = APPEARANCES[caution.kind]

  return (
    <Banner
      description={[...formatCautionSentences(otherCautions, now), advice].join(' ')}
      icon={icon}
      title={formatCaution(caution, now)}
      tone="warning"
    />
  )
}
