import { applyHazardActions } from '@domain/entities/applyHazardActions'
import type { Hazard } from '@domain/entities/Hazard'
import { createHazardIndex, type HazardIndex } from '@domain/entities/HazardIndex'
import { isActionFailed, isCatchAction, type PendingAction } from '@domain/entities/PendingAction'
import flatten from 'lodash/flatten'
import sortBy from 'lodash/sortBy'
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

    return user ? pendingActionStore.listActions(user.id).filter(action => !isCatchAction(action)) : []
  }

  // Sync times and attempt counts change far more often than the values that the index depends on.
  function listInputs(): unknown[] {
    return [
      ...Object.values(hazardStore.getState().shardsByLakeId),
      ...listUserActions().flatMap(action => [action.id, isActionFailed(action)])
    ]
  }

  function buildIndex(): HazardIndex {
    const hazards = mergeLakes(Object.values(hazardStore.getState().shardsByLakeId).map(flatten))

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
  // The largest lake is only compared with the map; inserting it would take most of the time of a rebuild.
  const [largestLake = [], ...otherLakes] = sortBy(lakeHazards, hazards => -hazards.length)
  const otherHazardsById = new Map<string, Hazard>()
  for (const hazard of flatten(otherLakes)) {
    otherHazardsById.set(hazard.id, getLatestCopy(hazard, otherHazardsById.get(hazard.id)))
  }
  if (otherHazardsById.size === 0) {
    return largestLake
  }

  const hazards = largestLake.map(hazard => {
    const otherCopy = otherHazardsById.get(hazard.id)
    if (!otherCopy) {
      return hazard
    }
    otherHazardsById.delete(hazard.id)

    return getLatestCopy(hazard, otherCopy)
  })

  return hazards.concat([...otherHazardsById.values()])
}

function getLatestCopy(hazard: Hazard, otherCopy: Hazard | undefined): Hazard {
  return otherCopy && otherCopy.updatedAt > hazard.updatedAt ? otherCopy : hazard
}
