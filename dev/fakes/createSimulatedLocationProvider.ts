import { canReadLocation, type LocationProvider } from '@domain/services/LocationProvider'
import type { SimulationStore } from './createSimulationStore'
import { getBoatRunMotion } from './getBoatRunMotion'

const FIX_INTERVAL_SECONDS = 1

export function createSimulatedLocationProvider(simulationStore: SimulationStore, now: () => Date): LocationProvider {
  return {
    getPermission: async () => simulationStore.getState().locationPermission,

    async requestPermission() {
      const { locationPermission, locationPromptResult } = simulationStore.getState()
      if (locationPermission === 'undetermined') {
        simulationStore.setState({ locationPermission: locationPromptResult })
      }

      return simulationStore.getState().locationPermission
    },

    watchFixes(onFix, onUnavailable) {
      let boatRunSeconds = 0

      function emitFix() {
        const { accuracyMeters, courseDegrees, hasGpsSignal, isBoatRunning, locationPermission, position, speedMps } =
          simulationStore.getState()
        if (!canReadLocation(locationPermission) || position === null) {
          onUnavailable()

          return
        }

        if (hasGpsSignal) {
          const motion = isBoatRunning
            ? getBoatRunMotion(position, boatRunSeconds)
            : { courseDegrees, position, speedMps }
          onFix({ ...motion, accuracyMeters, timestampMs: now().getTime() })
        }
      }

      const unsubscribe = simulationStore.subscribe(emitFix)
      const intervalId = setInterval(() => {
        boatRunSeconds = simulationStore.getState().isBoatRunning ? boatRunSeconds + FIX_INTERVAL_SECONDS : 0
        emitFix()
      }, FIX_INTERVAL_SECONDS * 1000)
      // A device never delivers a fix before `watchFixes` returns.
      const firstFixTimeoutId = setTimeout(emitFix, 0)

      return () => {
        clearTimeout(firstFixTimeoutId)
        clearInterval(intervalId)
        unsubscribe()
      }
    }
  }
}
