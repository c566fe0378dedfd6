import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import isObject from 'lodash/isObject'

/** Changing a stored shape means raising `version` and passing a `migrate` that converts every earlier one. */
export type StoredFormat<Data> = {
  /** Checks the fields without which the app would crash or misreport. An exception counts as false. */
  isValid?: (data: Data) => boolean
  key: string
  migrate?: (data: unknown, storedVersion: number) => Data
  version: number
}

export type ReadErrorHandler = (error: Error) => void

/** `lakeId` is set when the unreadable value belongs to one lake. */
export type LakeReadErrorHandler = (error: Error, lakeId?: string) => void

/** Returns undefined for an absent value, and for one that is damaged or has an unknown version. */
export function readStoredValue<Data>(
  storage: KeyValueStorage,
  format: StoredFormat<Data>,
  onReadError: ReadErrorHandler
): Data | undefined {
  const json = storage.getString(format.key)
  try {
    return json === undefined ? undefined : parseStoredValue(json, format)
  } catch (cause) {
    // The rest of a key can be a lake's id, which would locate the user in an error report.
    const [keyPrefix] = format.key.split('.')
    onReadError(new Error(`Stored value '${keyPrefix}' is unreadable`, { cause }))

    return undefined
  }
}

/** Also removes an unreadable value, so use it only for one that the server or a default can replace. */
export function readReplaceableValue<Data>(
  storage: KeyValueStorage,
  format: StoredFormat<Data>,
  onReadError: ReadErrorHandler
): Data | undefined {
  return readStoredValue(storage, format, error => {
    onReadError(error)
    storage.remove(format.key)
  })
}

export function writeStoredValue<Data>(
  storage: KeyValueStorage,
  { key, version }: StoredFormat<Data>,
  data: Data
): void {
  storage.set(key, JSON.stringify({ data, version }))
}

function parseStoredValue<Data>(json: string, { isValid = isObject, migrate, version }: StoredFormat<Data>): Data {
  const stored: { data: Data; version: number } = JSON.parse(json)
  const isMigrated = migrate !== undefined && stored.version < version
  if (stored.version !== version && !isMigrated) {
    throw new Error(`Expected format version ${version}, got ${stored.version}`)
  }

  const data = isMigrated ? migrate(stored.data, stored.version) : stored.data
  if (!isValid(data)) {
    throw new Error(`The data does not have the shape of format version ${version}`)
  }

  return data
}
