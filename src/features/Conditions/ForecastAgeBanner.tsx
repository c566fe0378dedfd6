import { Banner } from '@components/States/Banner'
import { isForecastOutdated, type Forecast } from '@domain/entities/Forecast'
import { formatDateTime } from '@domain/formatting/formatLocalTime'
import type { UseQueryResult } from '@tanstack/react-query'
import { formatAge } from '@utils/formatAge'
import { hasLastFetchFailed } from '@utils/queryState'
import upperFirst from 'lodash/upperFirst'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'

type ForecastAgeBannerProps = { forecast: Pick<Forecast, 'fetchedAt' | 'isFallback'>; now: Date; query: UseQueryResult }

/** Gives the time of a forecast that the phone or the server could not refresh. */
export function ForecastAgeBanner({ forecast, now, query }: ForecastAgeBannerProps): ReactNode {
  if (!isForecastOutdated(forecast, now) && !hasLastFetchFailed(query)) {
    return null
  }

  return (
    <Banner
      action={query.isFetching ? undefined : { label: 'Retry', onPress: query.refetch }}
      description={`${upperFirst(formatAge(forecast.fetchedAt.utc, now))}. ${query.isFetching ? 'Updating…' : 'Check official sources.'}`}
      icon={Clock}
      title={`Forecast from ${formatDateTime(forecast.fetchedAt)}`}
      tone="warning"
    />
  )
}
