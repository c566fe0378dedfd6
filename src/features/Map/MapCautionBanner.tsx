import type { BannerProps } from '@components/States/Banner'
import { findCurrentCautions, isForecastOutdated } from '@domain/entities/Forecast'
import { CautionBanner } from '@features/Conditions/CautionBanner'
import { useForecast } from '@features/Conditions/useForecast'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

const VIEW_ACTION = { label: 'View', onPress: () => router.navigate('/lake?tab=conditions') }

type MapCautionBannerProps = Pick<BannerProps, 'style'> & { lakeId: string }

export function MapCautionBanner({ lakeId, style }: MapCautionBannerProps): ReactNode {
  const now = useNow()
  const { forecast } = useForecast(lakeId, now)
  // On a narrow phone the action wraps the title, and a second banner then covers the user's position.
  const action = useIsNarrowWindow() ? undefined : VIEW_ACTION

  return (
    forecast && (
      <CautionBanner
        action={action}
        cautions={findCurrentCautions(forecast.cautions, now)}
        note={isForecastOutdated(forecast, now) ? `Forecast saved ${formatAge(forecast.fetchedAt.utc, now)}.` : null}
        now={now}
        style={style}
      />
    )
  )
}
