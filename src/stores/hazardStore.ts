import type { Hazard } from '@domain/entities/Hazard'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import flatten from 'lodash/flatten'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readShards, writeShardChanges } from './shards'
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue'

/** Holds the loaded lakes; the others stay in storage. */
type HazardState = {
  shardsByLakeId: Record<string, Hazard[][]>
  syncStatesByLakeId: Record<string, LakeSyncState | undefined>
}

export type HazardStore = ReadableStore<HazardState> &
  HazardRepository & { setLoadedLakes: (lakeIds: string[]) => void }

export function createHazardStore(storage: KeyValueStorage): HazardStore {
  const store = createStore<HazardState>(() => ({ shardsByLakeId: {}, syncStatesByLakeId: {} }))

  function listShards(lakeId: string): Hazard[][] {
    return store.getState().shardsByLakeId[lakeId] ?? readShards(storage, getHazardsFormat(lakeId))
  }

  function getSyncState(lakeId: string): LakeSyncState | undefined {
    return readStoredValue(storage, getSyncStateFormat(lakeId))
  }

  const saveChanges: HazardRepository['saveChanges'] = (lakeId, { hazards: records, removedIds }) => {
    if (records.length === 0 && removedIds.length === 0) {
      return
    }

    const shards = writeShardChanges(storage, getHazardsFormat(lakeId), listShards(lakeId), { records, removedIds })

    const { shardsByLakeId } = store.getState()
    if (lakeId in shardsByLakeId) {
      store.setState({ shardsByLakeId: { ...shardsByLakeId, [lakeId]: shards } })
    }
  }

  return {
    ...store,
    findLakeIdsOfHazard: hazardId =>
      Object.entries(store.getState().shardsByLakeId)
        .filter(([, shards]) => flatten(shards).some(hazard => hazard.id === hazardId))
        .map(([lakeId]) => lakeId),
    getSyncState,
    listHazards: lakeId => flatten(listShards(lakeId)),
    saveChanges,
    saveSyncState: (lakeId, syncState) => {
      writeStoredValue(storage, getSyncStateFormat(lakeId), syncState)
      store.setState(state => ({ syncStatesByLakeId: { ...state.syncStatesByLakeId, [lakeId]: syncState } }))
    },
    setLoadedLakes: lakeIds =>
      store.setState({
        shardsByLakeId: Object.fromEntries(lakeIds.map(lakeId => [lakeId, listShards(lakeId)])),
        syncStatesByLakeId: Object.fromEntries(lakeIds.map(lakeId => [lakeId, getSyncState(lakeId)]))
      })
  }
}

function getHazardsFormat(lakeId: string): StoredFormat<Hazard[]> {
  return { key: `hazards.${lakeId}`, version: 1 }
}

function getSyncStateFormat(lakeId: string): StoredFormat<LakeSyncState> {
  return { key: `hazardSync.${lakeId}`, version: 1 }
}
