import type { LocationFix } from '@domain/entities/LocationFix'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { LocationAccuracy, LocationPermission, LocationProvider } from '@domain/services/LocationProvider'
import * as Location from 'expo-location'

const SERVICES_CHECK_INTERVAL_MS = 10_000

// The default, Balanced, does not use GPS.
const EXPO_ACCURACIES: Record<LocationAccuracy, Location.Accuracy> = {
  high: Location.Accuracy.High,
  navigation: Location.Accuracy.BestForNavigation
}

const WATCH_OPTIONS: Location.LocationOptions = {
  // Android's default of 50 m would let the fix of an anchored boat become stale.
  distanceInterval: 0,
  // Declining Android's dialog for network location would fail the watcher, although GPS works without it.
  mayShowUserSettingsDialog: false,
  timeInterval: 1000
}

export function createExpoLocationProvider(errorReporter: ErrorReporter): LocationProvider {
  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

    requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),

    watchFixes: (onFix, onUnavailable, accuracy) => {
      let isStopped = false

      function handleLocation(location: Location.LocationObject) {
        if (!isStopped) {
          onFix(convertToFix(location))
        }
      }

      function handleUnavailable() {
        if (!isStopped) {
          onUnavailable()
        }
      }

      async function checkServices() {
        if (!(await Location.hasServicesEnabledAsync())) {
          handleUnavailable()
        }
      }

      const options = { ...WATCH_OPTIONS, accuracy: EXPO_ACCURACIES[accuracy] }
      const subscriptionPromise = Location.watchPositionAsync(options, handleLocation, handleUnavailable).catch(
        (error: unknown) => {
          errorReporter.captureError(error)
          handleUnavailable()
        }
      )

      // Android's watcher reports no error while location services are off, and resumes when they are turned on.
      const intervalId = setInterval(checkServices, SERVICES_CHECK_INTERVAL_MS)
      void checkServices()

      return () => {
        isStopped = true
        clearInterval(intervalId)
        void subscriptionPromise.then(subscription => subscription?.remove())
      }
    }
  }
}

function convertPermission({ android, granted, ios, status }: Location.LocationPermissionResponse): LocationPermission {
  return granted && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') ? 'approximate' : status
}

/** An unknown value is negative on iOS and 0 on Android, where a course of exactly 0 therefore does not mean north. */
function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const isMotionUnknown = coords.speed === 0 && coords.heading === 0

  return {
    accuracyMeters: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    courseDegrees: coords.heading !== null && coords.heading > 0 ? coords.heading : null,
    position: { lat: coords.latitude, lng: coords.longitude },
    speedMps: coords.speed !== null && coords.speed >= 0 && !isMotionUnknown ? coords.speed : null,
    timestampMs: timestamp
  }
}
