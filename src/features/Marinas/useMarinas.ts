import { getMarinasQueryKey } from '@constants/queryKeys'
import { applyFuelActions } from '@domain/entities/applyFuelActions'
import { convertToLocalMarina, type LocalMarina } from '@domain/entities/Marina'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { usePendingActions } from '@hooks/usePendingActions'
import { useUser } from '@hooks/useSession'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'

export type MarinasQuery = UseQueryResult<LocalMarina[]>

/** `marinas` has the user's pending fuel reports and flags applied. */
export function useMarinas(lakeId: string): { marinas: LocalMarina[] | undefined; query: MarinasQuery } {
  const { api } = useDependencies()
  const user = useUser()
  const actions = usePendingActions()
  const query = useQuery(buildMarinasQuery(api, lakeId, user?.id))

  return { marinas: query.data && applyFuelActions(query.data, actions), query }
}

export function buildMarinasQuery(
  api: ApiClient,
  lakeId: string,
  userId: string | undefined
): UseQueryOptions<LocalMarina[]> {
  return {
    queryFn: async () => {
      const params = { path: { lake_id: lakeId } }
      const { items } = await getResponseData(api.GET('/v1/lakes/{lake_id}/marinas', { params }))

      return items.map(convertToLocalMarina)
    },
    queryKey: getMarinasQueryKey(lakeId, userId)
  }
}
