import { applyHazardActions } from '@domain/entities/applyHazardActions'
import type { Hazard } from '@domain/entities/Hazard'
import { createHazardIndex, type HazardIndex } from '@domain/entities/HazardIndex'
import { isActionFailed, type PendingAction } from '@domain/entities/PendingAction'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { ReadableStore } from './createPersistedStore'
import type { HazardStore } from './hazardStore'
import type { PendingActionStore } from './pendingActionStore'
import type { SessionStore } from './sessionStore'

export type HazardIndexStore = ReadableStore<HazardIndex>

/** Derives the one hazard set that every screen reads: the loaded lakes, merged with the user's pending actions. */
export function createHazardIndexStore(
  hazardStore: HazardStore,
  pendingActionStore: PendingActionStore,
  sessionStore: SessionStore
): HazardIndexStore {
  function listUserActions(): PendingAction[] {
    const { user } = sessionStore.getState()

    return user ? pendingActionStore.listActions(user.id) : []
  }

  // Sync times and attempt counts change far more often than the values that the index depends on.
  function listInputs(): unknown[] {
    return [
      ...Object.values(hazardStore.getState().hazardsByLakeId),
      ...listUserActions().flatMap(action => [action.id, isActionFailed(action)])
    ]
  }

  function buildIndex(): HazardIndex {
    const hazards = mergeLakes(Object.values(hazardStore.getState().hazardsByLakeId))

    return createHazardIndex(applyHazardActions(hazards, listUserActions()))
  }

  const store = createStore(buildIndex)
  let indexedInputs = listInputs()

  function refreshIndex(): void {
    const inputs = listInputs()
    if (!shallow(inputs, indexedInputs)) {
      indexedInputs = inputs
      store.setState(buildIndex())
    }
  }

  hazardStore.subscribe(refreshIndex)
  pendingActionStore.subscribe(refreshIndex)
  sessionStore.subscribe(refreshIndex)

  return store
}

/** A hazard that was moved to another lake is in both lakes until both are synced; its latest copy wins. */
function mergeLakes(lakeHazards: Hazard[][]): Hazard[] {
  const hazardsById = new Map<string, Hazard>()
  for (const hazards of lakeHazards) {
    for (const hazard of hazards) {
      const otherCopy = hazardsById.get(hazard.id)
      if (!otherCopy || otherCopy.updatedAt < hazard.updatedAt) {
        hazardsById.set(hazard.id, hazard)
      }
    }
  }

  return [...hazardsById.values()]
}
