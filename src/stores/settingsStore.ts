import { DEFAULT_SETTINGS, type Settings } from '@domain/entities/Settings'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createPersistedStore, type PersistedStore } from './createPersistedStore'
import type { ReadErrorHandler } from './storedValue'

export type SettingsStore = PersistedStore<Settings>

export function createSettingsStore(storage: KeyValueStorage, onReadError: ReadErrorHandler): SettingsStore {
  return createPersistedStore(storage, { key: 'settings', version: 1 }, DEFAULT_SETTINGS, onReadError)
}
