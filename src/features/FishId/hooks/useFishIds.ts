import { PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { isQuotaCurrent, type FishId, type FishIdQuota } from '@domain/entities/FishId'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useProAccess } from '@hooks/useProAccess'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

export const FISH_ID_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'fishIds'] as const

const RECENT_FISH_ID_COUNT = 10

export function useRecentFishIds(): UseQueryResult<FishId[]> {
  const { api } = useDependencies()

  return useQuery({
    queryFn: async () => (await getResponseData(api.GET('/v1/fish-ids'))).items.slice(0, RECENT_FISH_ID_COUNT),
    queryKey: [...FISH_ID_QUERY_KEY, 'recent']
  })
}

/** Undefined until the quota of the current month and plan is loaded. */
export function useFishIdQuota(): FishIdQuota | undefined {
  const { api } = useDependencies()
  const { isPro } = useProAccess()
  const now = useNow()
  const { data: quota } = useQuery({
    queryFn: () => getResponseData(api.GET('/v1/fish-ids/quota')),
    queryKey: [...FISH_ID_QUERY_KEY, 'quota', { isPro }]
  })

  return quota && isQuotaCurrent(quota, now) ? quota : undefined
}
