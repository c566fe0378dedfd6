import type { PendingAction } from '@domain/entities/PendingAction'
import { createCatchDraftStore, createHazardDraftStore } from '@stores/draftStore'
import { createPendingActionStore } from '@stores/pendingActionStore'
import { createSessionStore } from '@stores/sessionStore'
import uniqueId from 'lodash/uniqueId'
import { createStore } from 'zustand'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createPlaintextTokenStorage } from '../../../dev/fakes/createPlaintextTokenStorage'
import { buildUser, NOW, USER_ID } from './builders'

export function createFakeConnectivity(isOnline: boolean) {
  const store = createStore(() => isOnline)

  return { isOnline: store.getState, setOnline: store.setState, subscribe: store.subscribe }
}

/** The user `USER_ID` is signed in, and `sendAction` succeeds. */
export function buildQueueDependencies({ actions = new Array<PendingAction>(), isOnline = true } = {}) {
  const storage = createMemoryStorage()
  const pendingActionRepository = createPendingActionStore(storage, jest.fn())
  const sessionRepository = createSessionStore(storage, createPlaintextTokenStorage(storage), jest.fn())
  pendingActionRepository.saveActions(USER_ID, actions)
  sessionRepository.saveSession({ token: 'token-1', user: buildUser() })

  return {
    catchDraftRepository: createCatchDraftStore(storage, jest.fn()),
    connectivity: createFakeConnectivity(isOnline),
    createUuid: () => uniqueId('action-'),
    errorReporter: { captureError: jest.fn() },
    hazardDraftRepository: createHazardDraftStore(storage, jest.fn()),
    listActions: () => pendingActionRepository.listActions(USER_ID),
    now: () => NOW,
    pendingActionRepository,
    photoStorage: { deletePhoto: jest.fn() },
    sendAction: jest.fn(async (_action: PendingAction) => {}),
    sessionRepository
  }
}
