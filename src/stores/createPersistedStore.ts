import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createStore, type StoreApi } from 'zustand'
import { readReplaceableValue, writeStoredValue, type ReadErrorHandler, type StoredFormat } from './storedValue'

export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>

export type PersistedStore<State> = ReadableStore<State> & { setState: (changes: Partial<State>) => void }

/** An unreadable stored state is replaced by `defaultState`. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
  defaultState: State,
  onReadError: ReadErrorHandler
): PersistedStore<State> {
  const initialState = { ...defaultState, ...readReplaceableValue(storage, format, onReadError) }

  return createWriteThroughStore(initialState, state => writeStoredValue(storage, format, state))
}

/** Writes before it notifies, unlike zustand's `persist`: a screen never shows a change that failed to be stored. */
export function createWriteThroughStore<State extends object>(
  initialState: State,
  writeState: (state: State) => void
): PersistedStore<State> {
  const store = createStore(() => initialState)

  return {
    ...store,
    setState: changes => {
      const nextState = { ...store.getState(), ...changes }
      writeState(nextState)
      store.setState(nextState)
    }
  }
}
