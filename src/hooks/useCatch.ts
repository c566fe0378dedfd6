import { applyCatchActions } from '@domain/entities/applyCatchActions'
import type { LocalCatch } from '@domain/entities/Catch'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { usePendingActions } from './usePendingActions'

/** One catch with its pending actions applied, or undefined when the log does not hold it. */
export function useCatch(catchId: string): LocalCatch | undefined {
  const { catchRepository } = useDependencies()
  const storedCatch = useStore(catchRepository, state => state.catches.find(({ id }) => id === catchId))
  const actions = usePendingActions().filter(action => action.recordId === catchId)

  return applyCatchActions(storedCatch ? [storedCatch] : [], actions)[0]
}
