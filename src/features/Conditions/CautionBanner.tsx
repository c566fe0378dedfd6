import { Banner, type BannerProps } from '@components/States/Banner'
import type { CautionPeriod } from '@domain/entities/Forecast'
import { formatCaution } from '@domain/formatting/formatWeather'
import compact from 'lodash/compact'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import Wind from 'lucide-react-native/icons/wind'
import type { ReactNode } from 'react'

const WIND_APPEARANCE = { advice: 'Expect rough water. Check official warnings.', icon: Wind }

const APPEARANCES = {
  gusts: WIND_APPEARANCE,
  thunder: { advice: 'Plan to be off the water. Check official warnings.', icon: CloudLightning },
  wind: WIND_APPEARANCE
}

type CautionBannerProps = Pick<BannerProps, 'action' | 'style'> & {
  /** Most important first. The banner is absent when there are none. */
  cautions: CautionPeriod[]
  /** Replaces the advice. Null leaves it out. */
  note?: string | null
  now: Date
}

export function CautionBanner({ cautions, note, now, ...bannerProps }: CautionBannerProps): ReactNode {
  const [caution, ...otherCautions] = cautions

  if (!caution) {
    return null
  }

  const { advice, icon } = APPEARANCES[caution.kind]
  const sentences = [...otherCautions.map(other => `${formatCaution(other, now)}.`), note === undefined ? advice : note]

  return (
    <Banner
      {...bannerProps}
      description={compact(sentences).join(' ') || undefined}
      icon={icon}
      title={formatCaution(caution, now)}
      tone="warning"
    />
  )
}
