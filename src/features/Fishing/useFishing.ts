import { getLakeQueryKey } from '@constants/queryKeys'
import type { LakeFishing } from '@domain/entities/Fishing'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { FORECAST_POLL_INTERVAL_MS } from '@features/Conditions/useForecast'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'

/** `fishing` is the latest response for either plan, since Pro can lapse without a signal. */
export function useFishing(lakeId: string): { fishing: LakeFishing | undefined; query: UseQueryResult<LakeFishing> } {
  const { api } = useDependencies()
  const { isPro } = useProAccess()
  const query = useQuery(buildFishingQuery(api, lakeId, isPro))
  const otherPlanQuery = useQuery({ ...buildFishingQuery(api, lakeId, !isPro), enabled: false })

  return { fishing: otherPlanQuery.dataUpdatedAt > query.dataUpdatedAt ? otherPlanQuery.data : query.data, query }
}

function buildFishingQuery(api: ApiClient, lakeId: string, isPro: boolean): UseQueryOptions<LakeFishing> {
  return {
    ...buildPollingOptions(FORECAST_POLL_INTERVAL_MS),
    queryFn: () => getResponseData(api.GET('/v1/lakes/{lake_id}/fishing', { params: { path: { lake_id: lakeId } } })),
    queryKey: [...getLakeQueryKey(lakeId), 'fishing', { isPro }]
  }
}
