import { getLakeQueryKey, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { getRemainingDayOutlook, listSelectableDates, type DayOutlook } from '@domain/entities/DayPlan'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { FORECAST_POLL_INTERVAL_MS } from '@features/Conditions/useForecast'
import { useSubscriptionRecheck } from '@features/Subscription/hooks/useSubscriptionRecheck'
import { useDependencies } from '@hooks/useDependencies'
import { useQuery, type QueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'
import { getDayPlansQueryKey } from './useDayPlans'

type DayOutlookState = {
  /** `chosenDate` while it is one of `dates`, and otherwise today. */
  date: string | undefined
  /** Empty until the server has named the lake's dates. */
  dates: string[]
  /** Null when the phone has none for `date`. */
  outlook: DayOutlook | null
  query: UseQueryResult<DayOutlook>
}

export function useDayOutlook(lakeId: string, chosenDate: string | undefined, now: Date): DayOutlookState {
  const { api } = useDependencies()
  const { data: defaultOutlook } = useQuery(buildDayOutlookQuery(api, lakeId, undefined))
  const dates = defaultOutlook ? listSelectableDates(defaultOutlook, now) : []
  const date = chosenDate && dates.includes(chosenDate) ? chosenDate : dates[0]
  const query = useQuery(buildDayOutlookQuery(api, lakeId, date === defaultOutlook?.date ? undefined : date))
  useSubscriptionRecheck(query.error)

  return { date, dates, outlook: query.data ? getRemainingDayOutlook(query.data, now) : null, query }
}

/** Without a `date`, the server answers for today at the lake. */
function buildDayOutlookQuery(api: ApiClient, lakeId: string, date: string | undefined): UseQueryOptions<DayOutlook> {
  return {
    ...buildPollingOptions(FORECAST_POLL_INTERVAL_MS),
    queryFn: async ({ client }) => {
      const params = { path: { lake_id: lakeId }, query: { date } }
      const outlook = await getResponseData(api.GET('/v1/lakes/{lake_id}/day-outlook', { params }))
      removePastOutlooks(client, outlook)
      // A plan's comparison must follow the forecast that is on screen.
      void client.invalidateQueries({ queryKey: getDayPlansQueryKey(lakeId) }, { cancelRefetch: false })

      return outlook
    },
    queryKey: [...getDayOutlooksQueryKey(lakeId), date ?? null]
  }
}

function getDayOutlooksQueryKey(lakeId: string): unknown[] {
  return [...PRIVATE_QUERY_KEY, ...getLakeQueryKey(lakeId), 'dayOutlook']
}

/** Persisted queries never expire, so each viewed date would otherwise stay on the phone. */
function removePastOutlooks(queryClient: QueryClient, { lakeId, selectableDates }: DayOutlook): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => {
      const date = queryKey.at(-1)

      return typeof date === 'string' && !selectableDates.includes(date)
    },
    queryKey: getDayOutlooksQueryKey(lakeId)
  })
}
