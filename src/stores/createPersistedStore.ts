import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createStore, type StoreApi } from 'zustand'
import { readStoredValue, writeStoredValue, type StoredFormat } from './storedValue'

export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>

export type PersistedStore<State> = ReadableStore<State> & { setState: (changes: Partial<State>) => void }

/** Writes before it notifies, unlike zustand's `persist`: a screen never shows a change that failed to be stored. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
  defaultState: State
): PersistedStore<State> {
  const store = createStore<State>(() => ({ ...defaultState, ...readStoredValue(storage, format) }))

  return {
    ...store,
    setState: changes => {
      const nextState = { ...store.getState(), ...changes }
      writeStoredValue(storage, format, nextState)
      store.setState(nextState)
    }
  }
}
