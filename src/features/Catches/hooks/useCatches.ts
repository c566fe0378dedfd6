import { applyCatchActions } from '@domain/entities/applyCatchActions'
import type { LocalCatch } from '@domain/entities/Catch'
import { isCatchAction } from '@domain/entities/PendingAction'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

/** The user's whole log with their pending actions applied, newest first. */
export function useCatches(): LocalCatch[] {
  const { catchRepository, pendingActionRepository } = useDependencies()
  const user = useUser()
  const catches = useStore(catchRepository, state => state.catches)
  const actions = useStore(
    pendingActionRepository,
    useShallow(state => (user && state.actionsByUserId[user.id]?.filter(isCatchAction)) ?? [])
  )

  return useMemo(() => applyCatchActions(catches, actions), [actions, catches])
}
