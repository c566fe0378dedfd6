import { HAZARD_DETAIL_QUERY_KEY } from '@constants/queryKeys'
import { applyHazardActions } from '@domain/entities/applyHazardActions'
import type { HazardDetail, LocalHazard } from '@domain/entities/Hazard'
import { isCreateAction } from '@domain/entities/PendingAction'
import { hasErrorStatus } from '@domain/entities/RequestError'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { usePendingActions } from '@hooks/usePendingActions'
import { useUser } from '@hooks/useSession'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useStore } from 'zustand'

/** The data is null when the server does not show the hazard to this user. */
export type HazardDetailQuery = UseQueryResult<HazardDetail | null>

/** Reads the hazard from the phone, or from the server when its lake is not loaded or it is under review. */
export function useHazard(hazardId: string): {
  detailQuery: HazardDetailQuery
  hazard: LocalHazard | undefined
  isStored: boolean
} {
  const { api, hazardIndexStore, queryClient } = useDependencies()
  const user = useUser()
  const actions = usePendingActions().filter(action => action.recordId === hazardId)
  const storedHazard = useStore(hazardIndexStore, ({ hazards }) => hazards.find(hazard => hazard.id === hazardId))
  const isStored = storedHazard !== undefined
  const detailQuery = useQuery({
    enabled: !actions.some(isCreateAction),
    queryFn: () => fetchHazardDetail(api, hazardId),
    queryKey: [...HAZARD_DETAIL_QUERY_KEY, hazardId, user?.id ?? null]
  })

  // When a sync removes the hazard, the cached detail must not take its place.
  const wasStoredRef = useRef(isStored)
  useEffect(() => {
    if (wasStoredRef.current && !isStored) {
      const queryKey = [...HAZARD_DETAIL_QUERY_KEY, hazardId]
      // A detail that already says "removed" is only refetched: a reset would flash the skeleton over that message.
      void queryClient.invalidateQueries({ predicate: query => query.state.data === null, queryKey })
      void queryClient.resetQueries({ predicate: query => query.state.data !== null, queryKey })
    }
    wasStoredRef.current = isStored
  }, [hazardId, isStored, queryClient])

  const hazard = storedHazard ?? applyHazardActions(detailQuery.data ? [detailQuery.data] : [], actions)[0]

  return { detailQuery, hazard, isStored }
}

async function fetchHazardDetail(api: ApiClient, hazardId: string): Promise<HazardDetail | null> {
  try {
    return await getResponseData(api.GET('/v1/hazards/{hazard_id}', { params: { path: { hazard_id: hazardId } } }))
  } catch (error) {
    if (hasErrorStatus(error, 404, 410, 422)) {
      return null
    }
    throw error
  }
}
