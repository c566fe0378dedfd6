import { Banner } from '@components/States/Banner'
import { EmptyState } from '@components/States/EmptyState'
import type { Forecast } from '@domain/entities/Forecast'
import { NetworkError } from '@domain/entities/RequestError'
import { formatDateTime } from '@domain/formatting/formatLocalTime'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'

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
