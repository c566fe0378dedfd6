import type { PendingAction } from '@domain/entities/PendingAction'
import type { PendingActionRepository } from '@domain/repositories/PendingActionRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import pickBy from 'lodash/pickBy'
import { createPersistedStore, type ReadableStore } from './createPersistedStore'

type PendingActionState = { actionsByUserId: Record<string, PendingAction[]> }

export type PendingActionStore = ReadableStore<PendingActionState> & PendingActionRepository

export const NO_ACTIONS: PendingAction[] = []

export function createPendingActionStore(storage: KeyValueStorage): PendingActionStore {
  const store = createPersistedStore<PendingActionState>(
    storage,
    { key: 'pendingActions', version: 1 },
    { actionsByUserId: {} }
  )

  function listActions(userId: string): PendingAction[] {
    return store.getState().actionsByUserId[userId] ?? NO_ACTIONS
  }

  function saveActions(userId: string, actions: PendingAction[]): void {
    const actionsByUserId = { ...store.getState().actionsByUserId, [userId]: actions }
    store.setState({ actionsByUserId: pickBy(actionsByUserId, userActions => userActions.length > 0) })
  }

  return {
    ...store,
    listActions,
    saveActions,
    updateAction: ({ id, userId }, progress) =>
      saveActions(
        userId,
        listActions(userId).map(action => (action.id === id ? { ...action, ...progress } : action))
      )
  }
}
