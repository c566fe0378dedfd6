import { AppText } from '@components/AppText'
import { AttributionLink } from '@components/AttributionLink'
import { Banner } from '@components/States/Banner'
import { EmptyState } from '@components/States/EmptyState'
import { SPACING } from '@constants/theme'
import { isForecastOutdated, type Forecast } from '@domain/entities/Forecast'
import { isInDeviceTimeZone } from '@domain/entities/LocalTime'
import { NetworkError } from '@domain/entities/RequestError'
import { formatDateTime } from '@domain/formatting/formatLocalTime'
import type { UseQueryResult } from '@tanstack/react-query'
import { formatAge } from '@utils/formatAge'
import { hasLastFetchFailed } from '@utils/queryState'
import upperFirst from 'lodash/upperFirst'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export const FORECAST_UNAVAILABLE_TEXT = 'Forecast unavailable – check official sources'

type ForecastUnavailableProps = {
  error: Error | null
  /** The stored forecast, whose last hour has passed. */
  expiredForecast?: Pick<Forecast, 'fetchedAt'>
  /** A banner, for a tab that has other content to show. */
  isCompact?: boolean
  onRetry: () => void
}

export function ForecastUnavailable({
  error,
  expiredForecast,
  isCompact,
  onRetry
}: ForecastUnavailableProps): ReactNode {
  const causeText =
    error instanceof NetworkError
      ? 'There’s no signal, and no current forecast is saved on this phone.'
      : 'The weather service isn’t answering.'
  const messageProps = {
    action: { label: 'Retry', onPress: onRetry },
    description: expiredForecast
      ? `${causeText} The last one, from ${formatDateTime(expiredForecast.fetchedAt)}, has run out.`
      : causeText,
    icon: CloudOff,
    title: FORECAST_UNAVAILABLE_TEXT
  }

  return isCompact ? <Banner {...messageProps} tone="warning" /> : <EmptyState {...messageProps} />
}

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

type ForecastFooterProps = { forecast: Pick<Forecast, 'attribution' | 'fetchedAt'> }

export function ForecastFooter({ forecast: { attribution, fetchedAt } }: ForecastFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <AppText color="textMuted" isCentered variant="caption">
        Updated {formatDateTime(fetchedAt)}
        {!isInDeviceTimeZone(fetchedAt) && ' · Times are local to the lake'}
      </AppText>
      <AttributionLink attribution={attribution} />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md }
})
