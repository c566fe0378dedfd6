import { getLakeQueryKey } from '@constants/queryKeys'
import { getRemainingForecast, type Forecast, type RemainingForecast } from '@domain/entities/Forecast'
import { getTimestampMs } from '@domain/entities/LocalTime'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'
import compact from 'lodash/compact'
import maxBy from 'lodash/maxBy'

export const FORECAST_POLL_INTERVAL_MS = 600_000

/** `forecast` is null when the phone has none, or none that reaches `now`. */
export function useForecast(
  lakeId: string,
  now: Date
): { forecast: RemainingForecast | null; query: UseQueryResult<Forecast> } {
  const { api } = useDependencies()
  const { isPro } = useProAccess()
  const query = useQuery(buildForecastQuery(api, lakeId, isPro))
  // Pro can lapse without a signal, and the response for the other plan is then the latest one on the phone.
  const otherPlanQuery = useQuery({ ...buildForecastQuery(api, lakeId, !isPro), enabled: false })
  const latestForecast = maxBy(compact([query.data, otherPlanQuery.data]), ({ fetchedAt }) => getTimestampMs(fetchedAt))

  return { forecast: latestForecast ? getRemainingForecast(latestForecast, now, isPro) : null, query }
}

function buildForecastQuery(api: ApiClient, lakeId: string, isPro: boolean): UseQueryOptions<Forecast> {
  return {
    ...buildPollingOptions(FORECAST_POLL_INTERVAL_MS),
    queryFn: () => getResponseData(api.GET('/v1/lakes/{lake_id}/forecast', { params: { path: { lake_id: lakeId } } })),
    queryKey: [...getLakeQueryKey(lakeId), 'forecast', { isPro }]
  }
}
