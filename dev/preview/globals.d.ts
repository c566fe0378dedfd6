import type { Simulation } from '../fakes/createSimulationStore'

declare global {
  /** Lets browser tests change the simulated device while the app runs. */
  function updateSimulation(changes: Partial<Simulation>): void
}
