import type { PendingAction } from '@domain/entities/PendingAction'
import { NO_ACTIONS } from '@stores/pendingActionStore'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { useUser } from './useSession'

export function usePendingActions(): PendingAction[] {
  const { pendingActionRepository } = useDependencies()
  const user = useUser()

  return useStore(pendingActionRepository, state => (user && state.actionsByUserId[user.id]) ?? NO_ACTIONS)
}
