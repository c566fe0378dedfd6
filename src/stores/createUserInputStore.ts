import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import isEqual from 'lodash/isEqual'
import { createWriteThroughStore, type PersistedStore } from './createPersistedStore'
import { backUpInput, type UserInputKey } from './inputBackups'
import { readStoredValue, writeStoredValue, type ReadErrorHandler, type StoredFormat } from './storedValue'

type UserInputFormat<State> = StoredFormat<State> & { key: UserInputKey; omitInvalidEntries: (state: State) => State }

/**
 * A persisted store for input that the server does not have. If any part of the stored value is unreadable, the whole
 * value is backed up, and the store opens with the readable entries.
 */
export function createUserInputStore<State extends object>(
  storage: KeyValueStorage,
  format: UserInputFormat<State>,
  defaultState: State,
  onReadError: ReadErrorHandler
): PersistedStore<State> {
  let isBackupDue = false

  function handleReadError(error: Error): void {
    isBackupDue = true
    onReadError(error)
  }

  function writeState(state: State): void {
    if (isBackupDue) {
      backUpInput(storage, format.key)
      isBackupDue = false
    }
    writeStoredValue(storage, format, state)
  }

  const storedState = readStoredValue(storage, format, handleReadError) ?? defaultState
  const validState = format.omitInvalidEntries(storedState)
  if (!isEqual(validState, storedState)) {
    handleReadError(new Error(`Stored value '${format.key}' has unreadable entries`))
  }
  if (isBackupDue) {
    try {
      writeState(validState)
    } catch (cause) {
      // A full disk must not stop the start. The next write makes the backup first.
      onReadError(new Error(`Failed to back up the stored value '${format.key}'`, { cause }))
    }
  }

  return createWriteThroughStore(validState, writeState)
}
