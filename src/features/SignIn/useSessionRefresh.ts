import { MEMORY_ONLY_QUERY_META, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useIsSessionExpired, useUser } from '@hooks/useSession'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import isEqual from 'lodash/isEqual'
import { useEffect, useRef } from 'react'
import { useStore } from 'zustand'

/** Keeps the stored user's name and role current, and opens sign-in when the server ends the session. */
export function useSessionRefresh(): void {
  const { api, locationStore, sessionRepository } = useDependencies()
  const user = useUser()
  const isSessionExpired = useIsSessionExpired()
  const isUnderway = useStore(locationStore, state => state.isUnderway)

  useQuery({
    enabled: user !== null && !isSessionExpired,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: async ({ signal }) => {
      const currentUser = await getResponseData(api.GET('/v1/me', { signal }))
      if (!isEqual(currentUser, sessionRepository.getState().user)) {
        sessionRepository.updateUser(currentUser)
      }

      return currentUser
    },
    queryKey: [...PRIVATE_QUERY_KEY, 'me', user?.id]
  })

  // Only the transition opens sign-in: a later start without a signal must open on the map.
  const wasExpiredRef = useRef(isSessionExpired)
  useEffect(() => {
    // Sign-in would cover the warnings, so it waits for the end of the trip.
    if (isUnderway) {
      return
    }

    if (isSessionExpired && !wasExpiredRef.current) {
      router.navigate('/sign-in')
    }
    wasExpiredRef.current = isSessionExpired
  }, [isSessionExpired, isUnderway])
}
