import type { Hazard } from '@domain/entities/Hazard'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue'

/** Holds the loaded lakes; the others stay in storage. */
type HazardState = {
  hazardsByLakeId: Record<string, Hazard[]>
  syncStatesByLakeId: Record<string, LakeSyncState | undefined>
}

export type HazardStore = ReadableStore<HazardState> &
  HazardRepository & { setLoadedLakes: (lakeIds: string[]) => void }

// A lake is sharded by the first digit of the hazard id, so one change rewrites a sixteenth of it.
const SHARD_NAMES = [...'0123456789abcdef']

export function createHazardStore(storage: KeyValueStorage): HazardStore {
  const store = createStore<HazardState>(() => ({ hazardsByLakeId: {}, syncStatesByLakeId: {} }))

  function listHazards(lakeId: string): Hazard[] {
    return (
      store.getState().hazardsByLakeId[lakeId] ??
      SHARD_NAMES.flatMap(shardName => readStoredValue(storage, getShardFormat(lakeId, shardName)) ?? [])
    )
  }

  function getSyncState(lakeId: string): LakeSyncState | undefined {
    return readStoredValue(storage, getSyncStateFormat(lakeId))
  }

  const saveChanges: HazardRepository['saveChanges'] = (lakeId, changes) => {
    const changedIds = new Set([...changes.removedIds, ...changes.hazards.map(hazard => hazard.id)])
    if (changedIds.size === 0) {
      return
    }

    const hazards = listHazards(lakeId)
      .filter(hazard => !changedIds.has(hazard.id))
      .concat(changes.hazards)
    for (const shardName of new Set([...changedIds].map(getShardName))) {
      const shard = hazards.filter(hazard => getShardName(hazard.id) === shardName)
      writeStoredValue(storage, getShardFormat(lakeId, shardName), shard)
    }

    const { hazardsByLakeId } = store.getState()
    if (lakeId in hazardsByLakeId) {
      store.setState({ hazardsByLakeId: { ...hazardsByLakeId, [lakeId]: hazards } })
    }
  }

  return {
    ...store,
    findLakeIdsOfHazard: hazardId =>
      Object.entries(store.getState().hazardsByLakeId)
        .filter(([, hazards]) => hazards.some(hazard => hazard.id === hazardId))
        .map(([lakeId]) => lakeId),
    getSyncState,
    listHazards,
    saveChanges,
    saveSyncState: (lakeId, syncState) => {
      writeStoredValue(storage, getSyncStateFormat(lakeId), syncState)
      store.setState(state => ({ syncStatesByLakeId: { ...state.syncStatesByLakeId, [lakeId]: syncState } }))
    },
    setLoadedLakes: lakeIds =>
      store.setState({
        hazardsByLakeId: Object.fromEntries(lakeIds.map(lakeId => [lakeId, listHazards(lakeId)])),
        syncStatesByLakeId: Object.fromEntries(lakeIds.map(lakeId => [lakeId, getSyncState(lakeId)]))
      })
  }
}

function getShardName(hazardId: string): string {
  return hazardId.charAt(0)
}

function getShardFormat(lakeId: string, shardName: string): StoredFormat<Hazard[]> {
  return { key: `hazards.${lakeId}.${shardName}`, version: 1 }
}

function getSyncStateFormat(lakeId: string): StoredFormat<LakeSyncState> {
  return { key: `hazardSync.${lakeId}`, version: 1 }
}
