import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { LocationPermission, LocationProvider } from '@domain/services/LocationProvider'
import * as Location from 'expo-location'
import { watchExpoLocation } from './watchExpoLocation'

export function createExpoLocationProvider(errorReporter: ErrorReporter): LocationProvider {
  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
    watchFixes: (onFix, onUnavailable, accuracy) => watchExpoLocation(errorReporter, { accuracy, onFix, onUnavailable })
  }
}

/** `status` is not used, because Android reports 'denied' once an "Only this time" grant has expired. */
function convertPermission({
  android,
  canAskAgain,
  granted,
  ios
}: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) {
    return canAskAgain ? 'undetermined' : 'denied'
  }

  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted'
}
