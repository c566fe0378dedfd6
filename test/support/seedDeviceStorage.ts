import type { Settings } from '@domain/entities/Settings'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createSessionStore } from '@stores/sessionStore'
import { createSettingsStore } from '@stores/settingsStore'
import { createPlaintextTokenStorage } from '../../dev/fakes/createPlaintextTokenStorage'
import { createPushSimulationStore, type PushSimulation } from '../../dev/fakes/createSimulatedPushNotifications'
import { createSimulationStore, type Simulation } from '../../dev/fakes/createSimulationStore'
import type { TestUser } from './createTestBackend'
import { seedOfflineLakes } from './seedOfflineLakes'

export type DeviceOptions = Partial<Simulation> & {
  /** Defaults to true, which also grants the location permission unless `locationPermission` is given. */
  isOnboarded?: boolean
  offlineLakeCount?: number
  push?: Partial<PushSimulation>
  settings?: Partial<Settings>
  /** The signed-in user. Without one, the app starts as a guest. */
  user?: TestUser
}

export function seedDeviceStorage(
  storage: KeyValueStorage,
  { isOnboarded = true, offlineLakeCount = 0, push = {}, settings = {}, user, ...simulation }: DeviceOptions
): void {
  const settingsStore = createSettingsStore(storage, console.error)
  const simulationStore = createSimulationStore(storage)

  if (isOnboarded) {
    settingsStore.setState({ acceptedSafetyAt: new Date().toISOString(), onboardingStep: 'done' })
    simulationStore.setState({ locationPermission: 'granted' })
  }
  if (user) {
    createSessionStore(storage, createPlaintextTokenStorage(storage), console.error).saveSession(user.session)
  }
  seedOfflineLakes(storage, offlineLakeCount)
  createPushSimulationStore(storage).setState(push)
  settingsStore.setState(settings)
  simulationStore.setState(simulation)
}
