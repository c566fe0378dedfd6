import type { Settings } from '@domain/entities/Settings'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useDependencies().settingsStore, settings => settings[key])
}
