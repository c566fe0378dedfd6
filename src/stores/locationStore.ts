import type { LocationFix } from '@domain/entities/LocationFix'
import type { LocationPermission } from '@domain/services/LocationProvider'
import { createStore, type StoreApi } from 'zustand'

type LocationState = {
  fix: LocationFix | null
  /** True while the device's location services are off. */
  isUnavailable: boolean
  /** True while Underway mode is running. */
  isUnderway: boolean
  /** Null until the system has answered. */
  permission: LocationPermission | null
}

export type LocationStore = StoreApi<LocationState>

export function createLocationStore(): LocationStore {
  return createStore<LocationState>(() => ({ fix: null, isUnavailable: false, isUnderway: false, permission: null }))
}
