import type { DraftRepository } from '@domain/repositories/DraftRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import omit from 'lodash/omit'
import { createPersistedStore, type ReadableStore } from './createPersistedStore'
import type { StoredFormat } from './storedValue'

type DraftState<Draft> = { draftsById: Record<string, Draft> }

export type DraftStore<Draft> = ReadableStore<DraftState<Draft>> & DraftRepository<Draft>

/** Drafts are stored because the system can end the app while the camera or the mail app is in front. */
export function createDraftStore<Draft extends { id: string }>(
  storage: KeyValueStorage,
  format: StoredFormat<DraftState<Draft>>
): DraftStore<Draft> {
  const store = createPersistedStore<DraftState<Draft>>(storage, format, { draftsById: {} })

  return {
    ...store,
    listDrafts: () => Object.values(store.getState().draftsById),
    removeDraft: draftId => store.setState({ draftsById: omit(store.getState().draftsById, draftId) }),
    saveDraft: draft => store.setState({ draftsById: { ...store.getState().draftsById, [draft.id]: draft } })
  }
}
