import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue'

// Records are sharded by the first digit of their id, so one change rewrites a sixteenth of them.
const SHARD_NAMES = [...'0123456789abcdef']

/** In the order of `SHARD_NAMES`. `format.key` is the prefix of the shards' keys. */
export function readShards<Item>(storage: KeyValueStorage, format: StoredFormat<Item[]>): Item[][] {
  return SHARD_NAMES.map(shardName => readStoredValue(storage, getShardFormat(format, shardName)) ?? [])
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

  return SHARD_NAMES.map((shardName, shardIndex) => {
    const previousShard = previousShards[shardIndex] ?? []
    if (!changedShardNames.has(shardName)) {
      return previousShard
    }

    const shard = [
      ...previousShard.filter(record => !changedIds.has(record.id)),
      ...records.filter(record => getShardName(record.id) === shardName)
    ]
    writeStoredValue(storage, getShardFormat(format, shardName), shard)

    return shard
  })
}

function getShardName(recordId: string): string {
  return recordId.charAt(0)
}

function getShardFormat<Data>(format: StoredFormat<Data>, shardName: string): StoredFormat<Data> {
  return { ...format, key: `${format.key}.${shardName}` }
}
