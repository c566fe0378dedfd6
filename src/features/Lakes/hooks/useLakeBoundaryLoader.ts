import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

/** Loads the boundary of a lake outside the active area, for a map that shows one record on it. */
export function useLakeBoundaryLoader(lakeId: string | undefined): void {
  const { api, lakeRepository } = useDependencies()
  const isLoaded = useStore(lakeRepository, state => lakeId !== undefined && lakeId in state.boundariesByLakeId)

  async function loadBoundary(id: string): Promise<null> {
    const boundary =
      lakeRepository.getBoundary(id) ??
      (await getResponseData(api.GET('/v1/lakes/{lake_id}/boundary', { params: { path: { lake_id: id } } })))
    lakeRepository.saveBoundary(id, boundary)

    return null
  }

  useQuery({
    enabled: !isLoaded,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: lakeId ? () => loadBoundary(lakeId) : skipToken,
    queryKey: ['lakeBoundary', lakeId]
  })
}
