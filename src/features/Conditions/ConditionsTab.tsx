import { CardSkeleton } from '@components/States/CardSkeleton'
import { findCurrentCautions } from '@domain/entities/Forecast'
import type { Lake } from '@domain/entities/Lake'
import { useNow } from '@hooks/useNow'
import { hasLastFetchFailed } from '@utils/queryState'
import type { ReactNode } from 'react'
import { CautionBanner } from './CautionBanner'
import { ConditionTiles } from './ConditionTiles'
import { CurrentWeatherCard } from './CurrentWeatherCard'
import { ForecastAgeBanner } from './ForecastAgeBanner'
import { ForecastFooter } from './ForecastFooter'
import { ForecastUnavailable } from './ForecastUnavailable'
import { useForecast } from './useForecast'
import { WeekSection } from './WeekSection'

type ConditionsTabProps = { lake: Lake }

export function ConditionsTab({ lake }: ConditionsTabProps): ReactNode {
  const now = useNow()
  const { forecast, query } = useForecast(lake.id, now)

  if (!forecast && (query.isPending || query.isFetching) && !hasLastFetchFailed(query)) {
    return <CardSkeleton bodyHeights={[170, 40]} />
  }
  if (!forecast) {
    return (
      <>
        <ForecastUnavailable error={query.error} expiredForecast={query.data} onRetry={query.refetch} />
        <ConditionTiles day={undefined} lakeId={lake.id} now={now} />
      </>
    )
  }

  return (
    <>
      <CautionBanner cautions={findCurrentCautions(forecast.cautions, now)} now={now} />
      <ForecastAgeBanner forecast={forecast} now={now} query={query} />
      <CurrentWeatherCard forecast={forecast} now={now} />
      <ConditionTiles day={forecast.days[0]} lakeId={lake.id} now={now} />
      <WeekSection days={forecast.detailedDays} isLoading={query.isFetching} now={now} onRetry={query.refetch} />
      <ForecastFooter forecast={forecast} />
    </>
  )
}
