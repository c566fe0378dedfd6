import { NetworkError } from '@domain/entities/RequestError'
import type { DeviceToken, Notice, NotificationPermission, PushNotifications } from '@domain/services/PushNotifications'
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type DevicePushToken,
  type NotificationPermissionsStatus,
  type NotificationResponse
} from 'expo-notifications'
import { Platform } from 'react-native'

// Must equal `defaultChannel` in app.config.ts.
const CHANNEL_ID = 'hazard-alerts'
const NOTICE_ID = 'notice'
const TOKEN_TIMEOUT_MS = 15_000

/** Uses the platform's token only, so nothing is sent to Expo's push service. */
export function createExpoPushNotifications(): PushNotifications {
  let isMuted = false

  // Without a handler, an alert that arrives while the app is open is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: !isMuted,
      shouldSetBadge: false,
      shouldShowBanner: !isMuted,
      shouldShowList: true
    })
  })

  return {
    deleteDeviceToken: unregisterForNotificationsAsync,
    dismissNotice: () => dismissNotificationAsync(NOTICE_ID),
    getDeviceToken,
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () => {
      await createChannel()
      const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })

      return granted ? 'granted' : 'denied'
    },
    setMuted: nextIsMuted => {
      isMuted = nextIsMuted
    },
    showNotice,
    subscribeToTaps
  }
}

async function getDeviceToken(): Promise<DeviceToken> {
  // Up to Android 12 the permission is granted without a request.
  await createChannel()

  const { data, type } = await new Promise<DevicePushToken>((resolve, reject) => {
    // iOS neither resolves nor rejects while it cannot reach APNs.
    const timer = setTimeout(
      () => reject(new NetworkError(`No device token after ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS
    )
    void getDevicePushTokenAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })

  return { platform: type === 'ios' ? 'ios' : 'android', token: data }
}

async function showNotice(notice: Notice): Promise<void> {
  const { granted } = await getPermissionsAsync()
  if (granted) {
    await scheduleNotificationAsync({ content: { ...notice, sound: true }, identifier: NOTICE_ID, trigger: null })
  }
}

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, { importance: AndroidImportance.HIGH, name: 'Hazard alerts' })
  }
}

/** `status` is not used, because Android reports 'denied' before the first prompt. */
function convertPermission({ canAskAgain, granted }: NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted'
  }

  return canAskAgain ? 'undetermined' : 'denied'
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    const { content, trigger } = notification.request
    // On iOS, `content.data` is only the payload's `body` key, where Expo's push service puts the data.
    const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined

    clearLastNotificationResponse()
    listener({ ...apnsPayload, ...content.data })
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = getLastNotificationResponse()
  if (launchResponse) {
    handleResponse(launchResponse)
  }

  return () => subscription.remove()
}
