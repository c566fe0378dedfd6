import type { ApiSchemas } from '@/types/api'
import { getResponseData } from '@domain/services/ApiClient'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useDependencies } from './useDependencies'
import { useHasSession } from './useSession'

const STALE_TIME_MS = 3_600_000

/** The species catalogue, which no screen of a guest needs. */
export function useSpecies(): UseQueryResult<ApiSchemas['FishSpecies'][]> {
  const { api } = useDependencies()

  return useQuery({
    enabled: useHasSession(),
    queryFn: async () => (await getResponseData(api.GET('/v1/species'))).items,
    queryKey: ['species'],
    staleTime: STALE_TIME_MS
  })
}
