import type { ApiSchemas } from '@/types/api'

export type NotificationPermission = 'undetermined' | 'granted' | 'denied'

/** The platform's own token: APNs on iOS, FCM on Android. */
export type DeviceToken = ApiSchemas['DeviceTokenCreate']

export type Notice = { body: string; title: string }

export type PushNotifications = {
  /** Stops notifications until the next `getDeviceToken`. */
  deleteDeviceToken: () => Promise<void>
  dismissNotice: () => Promise<void>
  getDeviceToken: () => Promise<DeviceToken>
  getPermission: () => Promise<NotificationPermission>
  /** Resolves to 'denied' without a prompt when the system no longer allows one. */
  requestPermission: () => Promise<NotificationPermission>
  /** While muted, a notification that arrives with the app open is only listed: it has no banner and no sound. */
  setMuted: (isMuted: boolean) => void
  /** Posts a local notification with a sound, in place of the previous one. Does nothing without the permission. */
  showNotice: (notice: Notice) => Promise<void>
  /** Passes the data of each tap once, also of the latest one before the call. Returns the unsubscriber. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void
}
