import type { LocationPermission } from '@domain/services/LocationProvider'
import { createMemoryStorage } from '../../fakes/createMemoryStorage'
import { createSimulationStore } from '../../fakes/createSimulationStore'
import { createSwitchableLocationProvider } from '../createSwitchableLocationProvider'

function buildProvider(permission: LocationPermission) {
  const stopWatcher = jest.fn()

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    stopWatcher,
    watchFixes: jest.fn(() => stopWatcher)
  }
}

function createTestContext() {
  const simulationStore = createSimulationStore(createMemoryStorage())
  const providers = { device: buildProvider('denied'), simulated: buildProvider('granted') }

  return { locationProvider: createSwitchableLocationProvider(simulationStore, providers), providers, simulationStore }
}

describe('createSwitchableLocationProvider', () => {
  it('reads the permission from the selected source', async () => {
    const { locationProvider, simulationStore } = createTestContext()

    simulationStore.setState({ locationSource: 'device' })

    expect(await locationProvider.getPermission()).toBe('denied')
  })

  it('moves a running watcher to the newly selected source', () => {
    const { locationProvider, providers, simulationStore } = createTestContext()
    const onFix = jest.fn()
    const onUnavailable = jest.fn()
    locationProvider.watchFixes(onFix, onUnavailable, 'navigation')

    simulationStore.setState({ locationSource: 'device' })

    expect(providers.simulated.stopWatcher).toHaveBeenCalledTimes(1)
    expect(providers.device.watchFixes).toHaveBeenCalledWith(onFix, onUnavailable, 'navigation')
  })

  it('does not restart a stopped watcher when the source changes', () => {
    const { locationProvider, providers, simulationStore } = createTestContext()
    const stopWatcher = locationProvider.watchFixes(jest.fn(), jest.fn(), 'high')
    stopWatcher()

    simulationStore.setState({ locationSource: 'device' })

    expect(providers.device.watchFixes).not.toHaveBeenCalled()
  })
})
