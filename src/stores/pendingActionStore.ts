import type { PendingAction } from '@domain/entities/PendingAction'
import type { PendingActionRepository } from '@domain/repositories/PendingActionRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import isObject from 'lodash/isObject'
import mapValues from 'lodash/mapValues'
import pickBy from 'lodash/pickBy'
import type { ReadableStore } from './createPersistedStore'
import { createUserInputStore } from './createUserInputStore'
import type { ReadErrorHandler } from './storedValue'
import { isValidAction } from './userInputSchemas'

type PendingActionState = { actionsByUserId: Record<string, PendingAction[]> }

export type PendingActionStore = ReadableStore<PendingActionState> & PendingActionRepository

export const NO_ACTIONS: PendingAction[] = []

export function createPendingActionStore(storage: KeyValueStorage, onReadError: ReadErrorHandler): PendingActionStore {
  const store = createUserInputStore<PendingActionState>(
    storage,
    {
      isValid: ({ actionsByUserId }) => isObject(actionsByUserId),
      key: 'pendingActions',
      omitInvalidEntries: state => ({ ...state, actionsByUserId: mapValues(state.actionsByUserId, listValidActions) }),
      version: 1
    },
    { actionsByUserId: {} },
    onReadError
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

function listValidActions(actions: PendingAction[]): PendingAction[] {
  return Array.isArray(actions) ? actions.filter(isValidAction) : []
}
