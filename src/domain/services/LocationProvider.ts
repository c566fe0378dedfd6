import type { LocationFix } from '@domain/entities/LocationFix'

/** 'approximate' gives fixes that can be kilometers off: reduced accuracy on iOS, coarse on Android. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied'

/** Both use GPS; 'navigation' is more precise and uses more power. */
export type LocationAccuracy = 'high' | 'navigation'

export type LocationProvider = {
  getPermission: () => Promise<LocationPermission>
  /** Resolves to 'denied' without a prompt when the system no longer allows one. */
  requestPermission: () => Promise<LocationPermission>
  /** Calls `onUnavailable` when the device's location services are off. Returns a function that stops the watcher. */
  watchFixes: (onFix: (fix: LocationFix) => void, onUnavailable: () => void, accuracy: LocationAccuracy) => () => void
}

export function canReadLocation(permission: LocationPermission | null): boolean {
  return permission === 'granted' || permission === 'approximate'
}
