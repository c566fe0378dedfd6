import type { LocationFix } from '@domain/entities/LocationFix'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { LocationAccuracy } from '@domain/services/LocationProvider'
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

type WatchRequest = { accuracy: LocationAccuracy; onFix: (fix: LocationFix) => void; onUnavailable: () => void }

/** Returns a function that stops the watcher. */
export function watchExpoLocation(
  errorReporter: ErrorReporter,
  { accuracy, onFix, onUnavailable }: WatchRequest
): () => void {
  let isStopped = false
  let needsRestart = false
  let subscriptionPromise = startSubscription()

  function startSubscription(): Promise<Location.LocationSubscription | void> {
    const options = { ...WATCH_OPTIONS, accuracy: EXPO_ACCURACIES[accuracy] }

    return Location.watchPositionAsync(options, handleLocation, handleStreamError).catch((error: unknown) => {
      errorReporter.captureError(error)
      reportUnavailable()
    })
  }

  function removeSubscription(): void {
    void subscriptionPromise.then(subscription => subscription?.remove())
  }

  function handleLocation(location: Location.LocationObject): void {
    if (!isStopped) {
      onFix(convertToFix(location))
    }
  }

  // iOS delivers no further location to a subscription that has reported an error.
  function handleStreamError(): void {
    needsRestart = true
    reportUnavailable()
  }

  function reportUnavailable(): void {
    if (!isStopped) {
      onUnavailable()
    }
  }

  // Android reports no error while location services are off, and resumes when they are turned on.
  async function checkServices(): Promise<void> {
    if (!(await Location.hasServicesEnabledAsync())) {
      reportUnavailable()
    } else if (needsRestart && !isStopped) {
      needsRestart = false
      removeSubscription()
      subscriptionPromise = startSubscription()
    }
  }

  const intervalId = setInterval(checkServices, SERVICES_CHECK_INTERVAL_MS)
  void checkServices()

  return () => {
    isStopped = true
    clearInterval(intervalId)
    removeSubscription()
  }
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
