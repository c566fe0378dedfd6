import { getLakeQueryKey, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import type { DayPlan } from '@domain/entities/DayPlan'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { usePagedQuery } from '@hooks/usePagedQuery'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'

export function getDayPlansQueryKey(lakeId: string): unknown[] {
  return [...PRIVATE_QUERY_KEY, ...getLakeQueryKey(lakeId), 'dayPlans']
}

/** Latest date first, so the first page has every upcoming plan. */
export function useDayPlans(lakeId: string): UseInfiniteQueryResult<DayPlan[]> {
  const { api } = useDependencies()

  return usePagedQuery({
    fetchPage: cursor => getResponseData(api.GET('/v1/day-plans', { params: { query: { cursor, lakeId } } })),
    queryKey: getDayPlansQueryKey(lakeId)
  })
}
