import type { LocationFix } from '@domain/entities/LocationFix'
import type { LocationPermission } from '@domain/services/LocationProvider'
import { createStore, type StoreApi } from 'zustand'

export type LocationState = {
  fix: LocationFix | null
  /** True while the device's location services are off. */
  isUnavailable: boolean
  /** Null until the system has answered. */
  permission: LocationPermission | null
}

export type LocationStore = StoreApi<LocationState>

export function createLocationStore(): LocationStore {
  return createStore<LocationState>(() => ({ fix: null, isUnavailable: false, permission: null }))
}
