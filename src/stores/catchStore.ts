import type { Catch } from '@domain/entities/Catch'
import type { CatchRepository } from '@domain/repositories/CatchRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import flatten from 'lodash/flatten'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readShardedCache, writeShardChanges, type ShardedCacheFormat } from './shards'
import { writeStoredValue, type ReadErrorHandler } from './storedValue'

/** `syncedAt` is null until the whole log has been downloaded once. */
type SyncState = { syncedAt: string | null; version: string | null }

type CatchState = SyncState & { catches: Catch[] }

export type CatchStore = ReadableStore<CatchState> & CatchRepository & { clearCatches: () => void }

const LOG_FORMAT: ShardedCacheFormat<Catch, SyncState> = {
  shard: {
    isValid: catches => catches.every(({ speciesName }) => typeof speciesName === 'string'),
    key: 'catches',
    version: 1
  },
  syncState: { key: 'catchSync', version: 1 }
}
const EMPTY_SYNC_STATE: SyncState = { syncedAt: null, version: null }

/** Holds the signed-in user's whole log, as the server last confirmed it. */
export function createCatchStore(storage: KeyValueStorage, onReadError: ReadErrorHandler): CatchStore {
  const storedLog = readShardedCache(storage, LOG_FORMAT, onReadError)
  let { shards } = storedLog
  const store = createStore<CatchState>(() => ({
    ...EMPTY_SYNC_STATE,
    ...storedLog.syncState,
    catches: flatten(shards)
  }))

  function saveSyncState(syncState: SyncState): void {
    writeStoredValue(storage, LOG_FORMAT.syncState, syncState)
    store.setState(syncState)
  }

  const saveChanges: CatchRepository['saveChanges'] = changes => {
    // The version is cleared first, so the next sync repairs a write that a crash interrupts.
    saveSyncState({ syncedAt: store.getState().syncedAt, version: null })
    shards = writeShardChanges(storage, LOG_FORMAT.shard, shards, changes)
    store.setState({ catches: flatten(shards) })
  }

  return {
    ...store,
    clearCatches: () => {
      saveSyncState(EMPTY_SYNC_STATE)
      saveChanges({ records: [], removedIds: store.getState().catches.map(({ id }) => id) })
    },
    getVersion: () => store.getState().version,
    listCatches: () => store.getState().catches,
    markSynced: (version, syncedAt) => saveSyncState({ syncedAt: syncedAt.toISOString(), version }),
    saveChanges
  }
}
