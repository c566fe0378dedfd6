import type { Position } from '@domain/entities/Position'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { LocationPermission } from '@domain/services/LocationProvider'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { HERON_RESERVOIR_POSITION } from '../demoPositions'
import type { IdentifierFailureMode } from '../devIdentifier'
import type { FailureMode, ProviderName } from '../setDevProvider'

/** The state of the simulated device. The dev menu and the tests write it; the fakes read it. */
export type Simulation = {
  accuracyMeters: number | null
  checkoutOutcome: 'paid' | 'pending' | 'canceled'
  /** Reported with `position` while the boat is not running, as is `speedMps`. */
  courseDegrees: number | null
  /** Without a signal, fixes stop and no error is reported. */
  hasGpsSignal: boolean
  /** What the dev menu last sent to the dev server. No fake reads it. */
  identifierFailureMode: IdentifierFailureMode
  isBoatRunning: boolean
  isOnline: boolean
  isPhotoAccessDenied: boolean
  locationPermission: LocationPermission
  /** The user's answer when the app asks for an undetermined permission. */
  locationPromptResult: 'granted' | 'denied'
  locationSource: 'simulated' | 'device'
  /** Null when the device's location services are off. */
  position: Position | null
  /** What the dev menu last sent to the dev server. No fake reads it. */
  providerFailureModes: Record<ProviderName, FailureMode>
  speedMps: number | null
}

export type SimulationStore = StoreApi<Simulation>

const DEFAULT_SIMULATION: Simulation = {
  accuracyMeters: 5,
  checkoutOutcome: 'paid',
  courseDegrees: null,
  hasGpsSignal: true,
  identifierFailureMode: 'none',
  isBoatRunning: false,
  isOnline: true,
  isPhotoAccessDenied: false,
  locationPermission: 'undetermined',
  locationPromptResult: 'granted',
  locationSource: 'simulated',
  position: HERON_RESERVOIR_POSITION,
  providerFailureModes: { levels: 'none', radar: 'none', weather: 'none' },
  speedMps: 0
}

export function createSimulationStore(storage: KeyValueStorage): SimulationStore {
  return createStore<Simulation>()(
    persist(() => DEFAULT_SIMULATION, {
      name: 'dev.simulation',
      storage: createJSONStorage(() => ({
        getItem: key => storage.getString(key) ?? null,
        removeItem: key => storage.remove(key),
        setItem: (key, value) => storage.set(key, value)
      }))
    })
  )
}
