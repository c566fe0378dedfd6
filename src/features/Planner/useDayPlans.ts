import type { ApiSchemas } from '@/types/api'
import { getLakeQueryKey, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import type { DayPlan, DayPlanKey } from '@domain/entities/DayPlan'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { usePagedQuery } from '@hooks/usePagedQuery'
import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query'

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

/** Adds or replaces the plan for `date` in the lake's cached list. A null `plan` removes it. */
export function setCachedPlan(queryClient: QueryClient, { date, lakeId }: DayPlanKey, plan: DayPlan | null): void {
  queryClient.setQueryData<InfiniteData<ApiSchemas['DayPlanPage']>>(getDayPlansQueryKey(lakeId), data => {
    if (!data) {
      return undefined
    }

    const pages = data.pages.map((page, pageIndex) => {
      const otherPlans = page.items.filter(item => item.date !== date)

      return { ...page, items: plan && pageIndex === 0 ? [plan, ...otherPlans] : otherPlans }
    })

    return { ...data, pages }
  })
}
