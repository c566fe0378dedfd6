import type { Hazard } from '@domain/entities/Hazard'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import flatten from 'lodash/flatten'
import mapValues from 'lodash/mapValues'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { hasRecord, readShardedCache, writeShardChanges, type ShardedCache, type ShardedCacheFormat } from './shards'
import { writeStoredValue, type LakeReadErrorHandler } from './storedValue'

/** Holds the loaded lakes; the others stay in storage. */
type HazardState = {
  shardsByLakeId: Record<string, Hazard[][]>
  syncStatesByLakeId: Record<string, LakeSyncState | undefined>
}

export type HazardStore = ReadableStore<HazardState> &
  HazardRepository & { setLoadedLakes: (lakeIds: string[]) => void }

export function createHazardStore(storage: KeyValueStorage, onReadError: LakeReadErrorHandler): HazardStore {
  const store = createStore<HazardState>(() => ({ shardsByLakeId: {}, syncStatesByLakeId: {} }))

  function isLakeLoaded(lakeId: string): boolean {
    return lakeId in store.getState().shardsByLakeId
  }

  /** A sync state is never read without its shards, or a sync could continue a lake that is about to be removed. */
  function readLake(lakeId: string): ShardedCache<Hazard, LakeSyncState> {
    const { shardsByLakeId, syncStatesByLakeId } = store.getState()
    const shards = shardsByLakeId[lakeId]

    return shards
      ? { shards, syncState: syncStatesByLakeId[lakeId] }
      : readShardedCache(storage, getLakeFormat(lakeId), error => onReadError(error, lakeId))
  }

  const saveChanges: HazardRepository['saveChanges'] = (lakeId, { hazards: records, removedIds }) => {
    if (records.length === 0 && removedIds.length === 0) {
      return
    }

    const shards = writeShardChanges(storage, getLakeFormat(lakeId).shard, readLake(lakeId).shards, {
      records,
      removedIds
    })
    if (isLakeLoaded(lakeId)) {
      store.setState(state => ({ shardsByLakeId: { ...state.shardsByLakeId, [lakeId]: shards } }))
    }
  }

  return {
    ...store,
    findLakeIdsOfHazard: hazardId =>
      Object.entries(store.getState().shardsByLakeId)
        .filter(([, shards]) => hasRecord(shards, hazardId))
        .map(([lakeId]) => lakeId),
    getSyncState: lakeId => readLake(lakeId).syncState,
    listHazards: lakeId => flatten(readLake(lakeId).shards),
    saveChanges,
    saveSyncState: (lakeId, syncState) => {
      writeStoredValue(storage, getLakeFormat(lakeId).syncState, syncState)
      if (isLakeLoaded(lakeId)) {
        store.setState(state => ({ syncStatesByLakeId: { ...state.syncStatesByLakeId, [lakeId]: syncState } }))
      }
    },
    setLoadedLakes: lakeIds => {
      const lakesById = Object.fromEntries(lakeIds.map(lakeId => [lakeId, readLake(lakeId)]))
      store.setState({
        shardsByLakeId: mapValues(lakesById, lake => lake.shards),
        syncStatesByLakeId: mapValues(lakesById, lake => lake.syncState)
      })
    }
  }
}

function getLakeFormat(lakeId: string): ShardedCacheFormat<Hazard, LakeSyncState> {
  return {
    shard: { isValid: hazards => hazards.every(hasPosition), key: `hazards.${lakeId}`, version: 1 },
    syncState: { isValid: ({ revision }) => Number.isInteger(revision), key: `hazardSync.${lakeId}`, version: 1 }
  }
}

function hasPosition({ lat, lng }: Hazard): boolean {
  return typeof lat === 'number' && typeof lng === 'number'
}
