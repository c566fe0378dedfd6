import type { LocationProvider } from '@domain/services/LocationProvider'
import type { Simulation, SimulationStore } from '../fakes/createSimulationStore'

/** Forwards to the provider that the simulation's `locationSource` names, also for a running watcher. */
export function createSwitchableLocationProvider(
  simulationStore: SimulationStore,
  providers: Record<Simulation['locationSource'], LocationProvider>
): LocationProvider {
  function getProvider() {
    return providers[simulationStore.getState().locationSource]
  }

  return {
    getPermission: () => getProvider().getPermission(),
    requestPermission: () => getProvider().requestPermission(),
    watchFixes(...watchArguments) {
      let stopWatcher = getProvider().watchFixes(...watchArguments)
      const unsubscribe = simulationStore.subscribe((simulation, previousSimulation) => {
        if (simulation.locationSource !== previousSimulation.locationSource) {
          stopWatcher()
          stopWatcher = getProvider().watchFixes(...watchArguments)
        }
      })

      return () => {
        unsubscribe()
        stopWatcher()
      }
    }
  }
}
