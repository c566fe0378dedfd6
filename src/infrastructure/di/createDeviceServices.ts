import type { AppServices } from '@/types/services'
import { createHostedCheckoutBilling } from '@infrastructure/billing/createHostedCheckoutBilling'
import { openExpoWebBrowserPage } from '@infrastructure/billing/openExpoWebBrowserPage'
import { createNetInfoConnectivity } from '@infrastructure/connectivity/createNetInfoConnectivity'
import { NativeDateTimePicker } from '@infrastructure/dateTime/NativeDateTimePicker'
import { clearExpoFileCaches } from '@infrastructure/files/clearExpoFileCaches'
import { createFileSystemPackStorage } from '@infrastructure/files/createFileSystemPackStorage'
import { shareExpoFile } from '@infrastructure/files/shareExpoFile'
import { createExpoLocationProvider } from '@infrastructure/location/createExpoLocationProvider'
import { GoogleMapView } from '@infrastructure/map/GoogleMapView'
import { createSentryErrorReporter } from '@infrastructure/monitoring/createSentryErrorReporter'
import { createExpoPushNotifications } from '@infrastructure/notifications/createExpoPushNotifications'
import { createExpoPhotoPicker } from '@infrastructure/photos/createExpoPhotoPicker'
import { createFileSystemPhotoStorage } from '@infrastructure/photos/createFileSystemPhotoStorage'
import { createMmkvStorage } from '@infrastructure/storage/createMmkvStorage'
import { createSecureStoreTokenStorage } from '@infrastructure/storage/createSecureStoreTokenStorage'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Linking, Share } from 'react-native'

export function createDeviceServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): AppServices {
  if (!apiUrl || !/^https?:\/\/[^/]/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's origin, such as https://api.example.com, got ${JSON.stringify(apiUrl)}`
    )
  }

  const appVersion = Constants.expoConfig?.version ?? 'unknown'
  const errorReporter = createSentryErrorReporter({ appVersion, dsn: process.env.EXPO_PUBLIC_SENTRY_DSN })

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appVersion,
    clearFileCaches: clearExpoFileCaches,
    connectivity: createNetInfoConnectivity(),
    createBilling: ({ api }) => createHostedCheckoutBilling(api, openExpoWebBrowserPage),
    createUuid: randomUUID,
    createWebSocket: url => new WebSocket(url),
    DateTimePicker: NativeDateTimePicker,
    errorReporter,
    fetch: (request, init) => fetch(request, init),
    locationProvider: createExpoLocationProvider(errorReporter),
    MapView: GoogleMapView,
    now: () => new Date(),
    openAppSettings: () => Linking.openSettings(),
    packStorage: createFileSystemPackStorage(),
    photoPicker: createExpoPhotoPicker(),
    photoStorage: createFileSystemPhotoStorage(randomUUID),
    pushNotifications: createExpoPushNotifications(),
    shareFile: shareExpoFile,
    shareText: async message => {
      await Share.share({ message })
    },
    storage: createMmkvStorage(),
    tokenStorage: createSecureStoreTokenStorage(errorReporter)
  }
}
