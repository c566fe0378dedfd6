import { DEFAULT_SETTINGS, type Settings } from '@domain/entities/Settings'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createPersistedStore, type PersistedStore } from './createPersistedStore'

export type SettingsStore = PersistedStore<Settings>

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistedStore(storage, { key: 'settings', version: 1 }, DEFAULT_SETTINGS)
}
