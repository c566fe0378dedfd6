import type { AppServices } from '@/types/services'
import type { SimulationStore } from './createSimulationStore'

type NetworkServices = Pick<AppServices, 'connectivity' | 'createWebSocket' | 'fetch'>

/** Wraps `network` so that requests and sockets fail while the simulation is offline, as in airplane mode. */
export function createSwitchableNetwork(simulationStore: SimulationStore, network: NetworkServices): NetworkServices {
  function isOnline() {
    return simulationStore.getState().isOnline && network.connectivity.isOnline()
  }

  function assertSimulationOnline() {
    if (!simulationStore.getState().isOnline) {
      throw new TypeError('Network request failed: the simulated device is offline')
    }
  }

  return {
    connectivity: {
      isOnline,
      subscribe(listener) {
        let wasOnline = isOnline()

        function notifyIfChanged() {
          if (isOnline() !== wasOnline) {
            wasOnline = isOnline()
            listener(wasOnline)
          }
        }

        const unsubscribeFromSimulation = simulationStore.subscribe(notifyIfChanged)
        const unsubscribeFromNetwork = network.connectivity.subscribe(notifyIfChanged)

        return () => {
          unsubscribeFromSimulation()
          unsubscribeFromNetwork()
        }
      }
    },

    createWebSocket(url) {
      const socket = network.createWebSocket(url)

      function closeIfOffline() {
        if (!simulationStore.getState().isOnline) {
          socket.close()
        }
      }

      socket.addEventListener('close', simulationStore.subscribe(closeIfOffline))
      closeIfOffline()

      return socket
    },

    async fetch(request, init) {
      assertSimulationOnline()
      const response = await network.fetch(request, init)
      assertSimulationOnline()

      return response
    }
  }
}
