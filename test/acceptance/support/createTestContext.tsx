import { AppProviders } from '@/AppProviders'
import { createAppDependencies } from '@infrastructure/di/createAppDependencies'
import { act, renderAsync } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { LOON_POND_POSITION } from '../../../dev/demoPositions'
import { createKeyValuePackStorage } from '../../../dev/fakes/createKeyValuePackStorage'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createPushSimulationStore, type PushSimulation } from '../../../dev/fakes/createSimulatedPushNotifications'
import { createSimulationStore, type Simulation } from '../../../dev/fakes/createSimulationStore'
import { seedDeviceStorage, type DeviceOptions } from '../../support/seedDeviceStorage'
import { setAppState } from './appState'
import { createInterceptableFetch } from './createInterceptableFetch'
import { createServiceMocks, createTestServices } from './createTestServices'
import { registerTeardown } from './teardown'

export type TestContext = Awaited<ReturnType<typeof createTestContext>>

/** Launches the whole app at `url`. By default the device is an onboarded guest's, on Loon Pond. */
export async function createTestContext({ url = '/', ...deviceOptions }: DeviceOptions & { url?: string } = {}) {
  const { fetch, waitForSentRequests, ...requestControls } = createInterceptableFetch()
  const mocks = createServiceMocks()
  let clockOffsetMs = 0
  const now = () => new Date(Date.now() + clockOffsetMs)

  async function launchApp(storedValues: Map<string, string>, launchUrl: string) {
    const storage = createMemoryStorage(storedValues)
    const pushStore = createPushSimulationStore(storage)
    const simulationStore = createSimulationStore(storage)
    const services = createTestServices({ fetch, mocks, now, pushStore, simulationStore, storage })
    const { unmountAsync } = await renderAsync(
      <AppProviders dependencies={createAppDependencies(services)}>
        <ExpoRoot context={getMockContext('./src/app')} location={launchUrl} />
      </AppProviders>
    )

    /** Resolves to a copy of the stored values. Work still under way reaches neither that copy nor the server. */
    async function killApp() {
      const remainingValues = new Map(storedValues)
      await act(async () => simulationStore.setState({ isOnline: false }))
      await unmountAsync()

      return remainingValues
    }

    return { killApp, pushStore, simulationStore, storedValues }
  }

  const seededValues = new Map<string, string>()
  seedDeviceStorage(createMemoryStorage(seededValues), { position: LOON_POND_POSITION, ...deviceOptions })
  let app = await launchApp(seededValues, url)

  registerTeardown(async () => {
    await app.killApp()
    await waitForSentRequests()
  })

  return {
    ...requestControls,
    /** Shifts the app's `now`. Running timers and the server's clock are unaffected. */
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs
    },
    getPushSimulation: () => app.pushStore.getState(),
    getPushToken: () => app.pushStore.getState().token,
    listPackDirectories: () => createKeyValuePackStorage(createMemoryStorage(app.storedValues)).listDirectories(),
    listStoredValues: () => [...app.storedValues.values()],
    mocks,
    async restartApp(launchUrl = '/', { hasQueryCache = true } = {}) {
      const storedValues = await app.killApp()
      if (!hasQueryCache) {
        storedValues.delete('queryCache')
      }
      app = await launchApp(storedValues, launchUrl)
    },
    setAppState,
    updatePushSimulation: (changes: Partial<PushSimulation>) => act(async () => app.pushStore.setState(changes)),
    updateSimulation: (changes: Partial<Simulation>) => act(async () => app.simulationStore.setState(changes))
  }
}
