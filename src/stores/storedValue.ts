import type { KeyValueStorage } from '@domain/services/KeyValueStorage'

/** Changing a stored shape means raising `version` and passing a `migrate` that converts every earlier one. */
export type StoredFormat<Data> = {
  key: string
  migrate?: (data: unknown, storedVersion: number) => Data
  version: number
}

export function readStoredValue<Data>(
  storage: KeyValueStorage,
  { key, migrate, version }: StoredFormat<Data>
): Data | undefined {
  const json = storage.getString(key)
  if (json === undefined) {
    return undefined
  }

  const stored: { data: Data; version: number } = JSON.parse(json)
  if (stored.version === version) {
    return stored.data
  }
  if (migrate && stored.version < version) {
    return migrate(stored.data, stored.version)
  }

  // Returning undefined here would let the next write replace the data.
  throw new Error(`Stored value '${key}' has version ${stored.version}, expected ${version}`)
}

export function writeStoredValue<Data>(
  storage: KeyValueStorage,
  { key, version }: StoredFormat<Data>,
  data: Data
): void {
  storage.set(key, JSON.stringify({ data, version }))
}
