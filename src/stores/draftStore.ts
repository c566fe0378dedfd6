import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import omit from 'lodash/omit'
import { createPersistedStore, type ReadableStore } from './createPersistedStore'

type DraftState = { draftsById: Record<string, HazardDraft> }

export type DraftStore = ReadableStore<DraftState> & {
  removeDraft: (draftId: string) => void
  saveDraft: (draft: HazardDraft) => void
}

/** Drafts are stored because the system can end the app while the camera or the mail app is in front. */
export function createDraftStore(storage: KeyValueStorage): DraftStore {
  const store = createPersistedStore<DraftState>(storage, { key: 'hazardDrafts', version: 1 }, { draftsById: {} })

  return {
    ...store,
    removeDraft: draftId => store.setState({ draftsById: omit(store.getState().draftsById, draftId) }),
    saveDraft: draft => store.setState({ draftsById: { ...store.getState().draftsById, [draft.id]: draft } })
  }
}
