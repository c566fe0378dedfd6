import { getLakeQueryKey, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import type { FishingZone } from '@domain/entities/Fishing'
import type { Lake } from '@domain/entities/Lake'
import { getResponseData } from '@domain/services/ApiClient'
import { useSubscriptionRecheck } from '@features/Subscription/hooks/useSubscriptionRecheck'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { skipToken, useQuery } from '@tanstack/react-query'
import { buildPollingOptions, hasLastFetchFailed } from '@utils/queryState'

const POLL_INTERVAL_MS = 3_600_000

export type LakeZones = {
  /** The request failed and the phone has no earlier copy. */
  isUnavailable: boolean
  retry: () => void
  /** Undefined until loaded, on an unsupported lake and without Pro, whatever is cached. */
  zones: FishingZone[] | undefined
}

export function useZones(lake: Lake | undefined): LakeZones {
  const { api } = useDependencies()
  const { isPro } = useProAccess()
  const path = isPro && lake?.supported ? { lake_id: lake.id } : null
  const query = useQuery({
    ...buildPollingOptions(POLL_INTERVAL_MS),
    queryFn: path ? () => getResponseData(api.GET('/v1/lakes/{lake_id}/zones', { params: { path } })) : skipToken,
    queryKey: [...PRIVATE_QUERY_KEY, ...getLakeQueryKey(lake?.id), 'zones']
  })
  useSubscriptionRecheck(query.error)

  return {
    isUnavailable: path !== null && !query.data && hasLastFetchFailed(query),
    retry: query.refetch,
    zones: path ? query.data?.items : undefined
  }
}
