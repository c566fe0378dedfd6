import { Banner, type BannerProps } from '@components/States/Banner'
import { findCurrentCautions, isForecastOutdated } from '@domain/entities/Forecast'
import { CautionBanner } from '@features/Conditions/CautionBanner'
import { FORECAST_UNAVAILABLE_TEXT } from '@features/Conditions/ForecastStatus'
import { useForecast } from '@features/Conditions/useForecast'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useIsOnline } from '@hooks/useIsOnline'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import { hasLastFetchFailed } from '@utils/queryState'
import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'

const VIEW_ACTION = { label: 'View', onPress: () => router.navigate('/lake?tab=conditions') }

type MapCautionBannerProps = Pick<BannerProps, 'style'> & { lakeId: string }

export function MapCautionBanner({ lakeId, style }: MapCautionBannerProps): ReactNode {
  const now = useNow()
  const isOnline = useIsOnline()
  const { forecast, query } = useForecast(lakeId, now)
  // On a narrow phone the action wraps the title, and a second banner then covers the user's position.
  const action = useIsNarrowWindow() ? undefined : VIEW_ACTION
  const cautions = forecast ? findCurrentCautions(forecast.cautions, now) : []
  const ageText =
    forecast && isForecastOutdated(forecast, now) ? `Forecast saved ${formatAge(forecast.fetchedAt.utc, now)}.` : null

  if (cautions.length > 0) {
    return <CautionBanner action={action} cautions={cautions} note={ageText} now={now} style={style} />
  }

  // No banner would read as calm weather. Offline, the map already says that its data is cached.
  const isOutage = isOnline && (forecast?.isFallback || hasLastFetchFailed(query))
  const title = forecast ? ageText : FORECAST_UNAVAILABLE_TEXT

  return isOutage && title ? <Banner action={action} icon={CloudOff} style={style} title={title} tone="info" /> : null
}
