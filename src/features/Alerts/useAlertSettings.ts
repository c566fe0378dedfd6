import { MEMORY_ONLY_QUERY_META, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import type { AlertSettings } from '@domain/entities/HazardAlert'
import { getResponseData } from '@domain/services/ApiClient'
import type { NotificationPermission } from '@domain/services/PushNotifications'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useHasSession, useUser } from '@hooks/useSession'
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query'

export const ALERT_SETTINGS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'alertSettings']

const PERMISSION_QUERY_KEY = ['notificationPermission']
const TOKEN_STALE_TIME_MS = 3_600_000

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  const { api } = useDependencies()

  return useQuery({
    enabled: useHasSession(),
    queryFn: ({ signal }) => getResponseData(api.GET('/v1/me/alert-settings', { signal })),
    queryKey: [...ALERT_SETTINGS_QUERY_KEY, useUser()?.id]
  })
}

/** Read again on each return to the foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { pushNotifications } = useDependencies()

  return useQuery({
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: () => pushNotifications.getPermission(),
    queryKey: PERMISSION_QUERY_KEY
  }).data
}

/** Whether the signed-in user has opted in, and this phone may show notifications. */
export function useAreAlertsActive(): boolean {
  const hasSession = useHasSession()
  const isEnabled = useAlertSettings().data?.isEnabled === true
  const permission = useNotificationPermission()

  return hasSession && isEnabled && permission === 'granted'
}

/** Opting in asks for the notification permission first, and changes nothing when that is refused. */
export function useAlertOptIn(): UseMutationResult<void, Error, boolean> {
  const { api, pushNotifications, queryClient } = useDependencies()

  async function requestPermission(): Promise<boolean> {
    const permission = await pushNotifications.requestPermission()
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission)

    return permission === 'granted'
  }

  return useMutation({
    mutationFn: async isEnabled => {
      if (isEnabled && !(await requestPermission())) {
        return
      }

      const settings = await getResponseData(api.PUT('/v1/me/alert-settings', { body: { isEnabled } }))
      await queryClient.cancelQueries({ queryKey: ALERT_SETTINGS_QUERY_KEY })
      queryClient.setQueriesData({ queryKey: ALERT_SETTINGS_QUERY_KEY }, settings)
    }
  })
}

/** Registers the phone's token while alerts are active: at each start, since the platform can replace it. */
export function useDeviceRegistration(): UseQueryResult<null> {
  const { api, pushNotifications } = useDependencies()
  const areAlertsActive = useAreAlertsActive()
  const isOnline = useIsOnline()

  return useQuery({
    enabled: areAlertsActive && isOnline,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: async ({ signal }) => {
      await api.POST('/v1/me/device-tokens', { body: await pushNotifications.getDeviceToken(), signal })

      return null
    },
    queryKey: [...PRIVATE_QUERY_KEY, 'deviceToken', useUser()?.id],
    staleTime: TOKEN_STALE_TIME_MS
  })
}
