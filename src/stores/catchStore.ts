import type { Catch } from '@domain/entities/Catch'
import type { CatchRepository } from '@domain/repositories/CatchRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readShards, writeShardChanges } from './shards'
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue'

/** `syncedAt` is null until the whole log has been downloaded once. */
type SyncState = { syncedAt: string | null; version: string | null }

type CatchState = SyncState & { catches: Catch[] }

export type CatchStore = ReadableStore<CatchState> & CatchRepository & { clearCatches: () => void }

const CATCHES_FORMAT: StoredFormat<Catch[]> = { key: 'catches', version: 1 }
const SYNC_STATE_FORMAT: StoredFormat<SyncState> = { key: 'catchSync', version: 1 }
const EMPTY_SYNC_STATE: SyncState = { syncedAt: null, version: null }

/** Holds the signed-in user's whole log, as the server last confirmed it. */
export function createCatchStore(storage: KeyValueStorage): CatchStore {
  let shards = readShards(storage, CATCHES_FORMAT)
  const store = createStore<CatchState>(() => ({
    ...(readStoredValue(storage, SYNC_STATE_FORMAT) ?? EMPTY_SYNC_STATE),
    catches: shards.flat()
  }))

  function saveSyncState(syncState: SyncState): void {
    writeStoredValue(storage, SYNC_STATE_FORMAT, syncState)
    store.setState(syncState)
  }

  const saveChanges: CatchRepository['saveChanges'] = changes => {
    // The version is cleared first, so the next sync repairs a write that a crash interrupts.
    saveSyncState({ syncedAt: store.getState().syncedAt, version: null })
    shards = writeShardChanges(storage, CATCHES_FORMAT, shards, changes)
    store.setState({ catches: shards.flat() })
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
