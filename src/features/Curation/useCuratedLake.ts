import {
  getLakeQueryKey,
  HAZARD_SYNC_QUERY_KEY,
  MEMORY_ONLY_QUERY_META,
  MODERATION_QUERY_KEY,
  PRIVATE_QUERY_KEY
} from '@constants/queryKeys'
import { isIngestionPending, type LakeCuration } from '@domain/curation/LakeCuration'
import type { Lake } from '@domain/entities/Lake'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query'
import { createContext, use } from 'react'

const INGESTION_POLL_INTERVAL_MS = 3000

/** `path` holds the path parameter of the lake's API routes. */
type CuratedLake = { curation: LakeCuration; lake: Lake; path: { lake_id: string } }

type CuratedLakeContextValue = CuratedLake & { query: UseQueryResult<CuratedLake> }

export const CuratedLakeContext = createContext<CuratedLakeContextValue | null>(null)

export function useCuratedLake(): CuratedLakeContextValue {
  const value = use(CuratedLakeContext)
  if (!value) {
    throw new Error('useCuratedLake must be called inside CurationLayout')
  }

  return value
}

/** Each load also refreshes what the boater's screens on this phone hold of the lake. */
export function useCuratedLakeQuery(lakeId: string): UseQueryResult<CuratedLake> {
  const { api, lakeRepository, queryClient } = useDependencies()

  async function loadCuratedLake(): Promise<CuratedLake> {
    const path = { lake_id: lakeId }
    const [curation, lake] = await Promise.all([
      getResponseData(api.GET('/v1/moderation/lakes/{lake_id}', { params: { path } })),
      getResponseData(api.GET('/v1/lakes/{lake_id}', { params: { path } }))
    ])
    lakeRepository.saveLakes([lake])
    const lakeQueryKey = getLakeQueryKey(lakeId)
    for (const queryKey of [
      lakeQueryKey,
      [...PRIVATE_QUERY_KEY, ...lakeQueryKey],
      [...HAZARD_SYNC_QUERY_KEY, lakeId]
    ]) {
      void queryClient.invalidateQueries({ queryKey })
    }

    return { curation, lake, path }
  }

  return useQuery({
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: loadCuratedLake,
    queryKey: [...MODERATION_QUERY_KEY, 'curatedLake', lakeId],
    refetchInterval: ({ state }) =>
      state.data && isIngestionPending(state.data.curation) ? INGESTION_POLL_INTERVAL_MS : false
  })
}

/** Stays pending until the lake has reloaded, so the next screen already shows the change. */
export function useCurationMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<unknown>,
  successMessage: string
): UseMutationResult<void, Error, Variables> {
  const { query } = useCuratedLake()
  const { showSuccess } = useToast()

  return useMutation({
    mutationFn: async variables => {
      await sendRequest(variables)
      await query.refetch()
      showSuccess(successMessage)
    }
  })
}
