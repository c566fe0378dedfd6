import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import groupBy from 'lodash/groupBy'
import { readStoredValue, writeStoredValue, type ReadErrorHandler, type StoredFormat } from './storedValue'

// Records are sharded by the first digit of their id, so one change rewrites a sixteenth of them.
const SHARD_NAMES = [...'0123456789abcdef']

/** `shard.key` is the prefix of the shards' keys. */
export type ShardedCacheFormat<Item, SyncState> = { shard: StoredFormat<Item[]>; syncState: StoredFormat<SyncState> }

/** A copy of the server's records, with the state of the sync that stored them. */
export type ShardedCache<Item, SyncState> = { shards: Item[][]; syncState: SyncState | undefined }

/** Removes the whole cache if any part is unreadable: a sync from the stored state would never refill that part. */
export function readShardedCache<Item, SyncState>(
  storage: KeyValueStorage,
  format: ShardedCacheFormat<Item, SyncState>,
  onReadError: ReadErrorHandler
): ShardedCache<Item, SyncState> {
  const shardFormats = SHARD_NAMES.map(shardName => getShardFormat(format.shard, shardName))
  let isReadable = true

  function removeCache(error: Error): void {
    isReadable = false
    onReadError(error)
    // The sync state goes first, so a crash between the removals leaves a cache that is reloaded in full.
    storage.remove(format.syncState.key)
    shardFormats.forEach(({ key }) => storage.remove(key))
  }

  const syncState = readStoredValue(storage, format.syncState, removeCache)
  const shards = shardFormats.map(shardFormat => readStoredValue(storage, shardFormat, removeCache) ?? [])

  return isReadable ? { shards, syncState } : { shards: [], syncState: undefined }
}

/** Removes `removedIds`, then adds or replaces `records`. Returns the new shards; unchanged ones keep their identity. */
export function writeShardChanges<Item extends { id: string }>(
  storage: KeyValueStorage,
  format: StoredFormat<Item[]>,
  previousShards: Item[][],
  { records, removedIds }: { records: Item[]; removedIds: string[] }
): Item[][] {
  const changedIds = new Set([...removedIds, ...records.map(record => record.id)])
  const changedShardNames = new Set([...changedIds].map(getShardName))
  const recordsByShardName = groupBy(records, record => getShardName(record.id))

  return SHARD_NAMES.map((shardName, shardIndex) => {
    const previousShard = previousShards[shardIndex] ?? []
    if (!changedShardNames.has(shardName)) {
      return previousShard
    }

    const shard = previousShard.filter(record => !changedIds.has(record.id)).concat(recordsByShardName[shardName] ?? [])
    writeStoredValue(storage, getShardFormat(format, shardName), shard)

    return shard
  })
}

export function hasRecord(shards: { id: string }[][], recordId: string): boolean {
  const shard = shards[SHARD_NAMES.indexOf(getShardName(recordId))] ?? []

  return shard.some(({ id }) => id === recordId)
}

function getShardName(recordId: string): string {
  return recordId.charAt(0)
}

function getShardFormat<Data>(format: StoredFormat<Data>, shardName: string): StoredFormat<Data> {
  return { ...format, key: `${format.key}.${shardName}` }
}
