import type { Hazard } from '@domain/entities/Hazard'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import flatten from 'lodash/flatten'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue'

/** Holds the loaded lakes; the others stay in storage. */
type HazardState = {
  /** In the order of `SHARD_NAMES`. */
  shardsByLakeId: Record<string, Hazard[][]>
  syncStatesByLakeId: Record<string, LakeSyncState | undefined>
}

export type HazardStore = ReadableStore<HazardState> &
  HazardRepository & { setLoadedLakes: (lakeIds: string[]) => void }

// A lake is sharded by the first digit of the hazard id, so one change rewrites a sixteenth of it.
const SHARD_NAMES = [...'0123456789abcdef']

export function createHazardStore(storage: KeyValueStorage): HazardStore {
  const store = createStore<HazardState>(() => ({ shardsByLakeId: {}, syncStatesByLakeId: {} }))

  function listShards(lakeId: string): Hazard[][] {
    return (
      store.getState().shardsByLakeId[lakeId] ??
      SHARD_NAMES.map(shardName => readStoredValue(storage, getShardFormat(lakeId, shardName)) ?? [])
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

    const changedShardNames = new Set([...changedIds].map(getShardName))
    const previousShards = listShards(lakeId)
    const shards = SHARD_NAMES.map((shardName, shardIndex) => {
      const previousShard = previousShards[shardIndex] ?? []
      if (!changedShardNames.has(shardName)) {
        return previousShard
      }

      const shard = [
        ...previousShard.filter(hazard => !changedIds.has(hazard.id)),
        ...changes.hazards.filter(hazard => getShardName(hazard.id) === shardName)
      ]
      writeStoredValue(storage, getShardFormat(lakeId, shardName), shard)

      return shard
    })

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

function getShardName(hazardId: string): string {
  return hazardId.charAt(0)
}

function getShardFormat(lakeId: string, shardName: string): StoredFormat<Hazard[]> {
  return { key: `hazards.${lakeId}.${shardName}`, version: 1 }
}

function getSyncStateFormat(lakeId: string): StoredFormat<LakeSyncState> {
  return { key: `hazardSync.${lakeId}`, version: 1 }
}
