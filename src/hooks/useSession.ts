import type { User } from '@domain/entities/User'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'

/** Null for a guest. A user whose session has expired is still returned: their writes queue until they sign in. */
export function useUser(): User | null {
  return useStore(useDependencies().sessionRepository, state => state.user)
}

/** Whether requests carry a token. */
export function useHasSession(): boolean {
  return useStore(useDependencies().sessionRepository, state => state.token !== null)
}

export function useIsSessionExpired(): boolean {
  return useStore(useDependencies().sessionRepository, state => state.user !== null && state.token === null)
}
