import { getLakeQueryKey } from '@constants/queryKeys'
import type { LakeLevels } from '@domain/entities/LakeLevel'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'

const POLL_INTERVAL_MS = 900_000

export function useLakeLevels(lakeId: string | undefined): UseQueryResult<LakeLevels> {
  const { api } = useDependencies()

  return useQuery({
    ...buildPollingOptions(POLL_INTERVAL_MS),
    queryFn: lakeId
      ? () => getResponseData(api.GET('/v1/lakes/{lake_id}/levels', { params: { path: { lake_id: lakeId } } }))
      : skipToken,
    queryKey: [...getLakeQueryKey(lakeId), 'levels']
  })
}
