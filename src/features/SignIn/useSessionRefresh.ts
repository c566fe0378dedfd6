import { MEMORY_ONLY_QUERY_META, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useIsSessionExpired, useUser } from '@hooks/useSession'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import isEqual from 'lodash/isEqual'
import { useEffect } from 'react'

/** Keeps the stored user's name and role current, and opens sign-in when the server ends the session. */
export function useSessionRefresh(): void {
  const { api, sessionRepository } = useDependencies()
  const user = useUser()
  const isSessionExpired = useIsSessionExpired()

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
  useEffect(
    () =>
      sessionRepository.subscribe((state, previousState) => {
        if (state.user && !state.token && previousState.token) {
          router.navigate('/sign-in')
        }
      }),
    [sessionRepository]
  )
}
