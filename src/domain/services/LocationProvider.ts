import type { LocationFix } from '@domain/entities/LocationFix'

export type LocationPermission = 'undetermined' | 'granted' | 'denied'

export type LocationProvider = {
  getPermission: () => Promise<LocationPermission>
  /** Resolves to 'denied' without a prompt when the system no longer allows one. */
  requestPermission: () => Promise<LocationPermission>
  /** Calls `onUnavailable` when the device's location services are off. Returns a function that stops the watcher. */
  watchFixes: (onFix: (fix: LocationFix) => void, onUnavailable: () => void) => () => void
}
