import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import isObject from 'lodash/isObject'
import omit from 'lodash/omit'
import pickBy from 'lodash/pickBy'
import type { ReadableStore } from './createPersistedStore'
import { createUserInputStore } from './createUserInputStore'
import type { UserInputKey } from './inputBackups'
import type { ReadErrorHandler, StoredFormat } from './storedValue'
import { isValidCatchDraft, isValidHazardDraft } from './userInputSchemas'

type DraftState<Draft> = { draftsById: Record<string, Draft> }

export type DraftStore<Draft> = ReadableStore<DraftState<Draft>> & DraftRepository<Draft>

export function createCatchDraftStore(storage: KeyValueStorage, onReadError: ReadErrorHandler): DraftStore<CatchDraft> {
  return createDraftStore(storage, { isValidDraft: isValidCatchDraft, key: 'catchDrafts', version: 1 }, onReadError)
}

export function createHazardDraftStore(
  storage: KeyValueStorage,
  onReadError: ReadErrorHandler
): DraftStore<HazardDraft> {
  return createDraftStore(storage, { isValidDraft: isValidHazardDraft, key: 'hazardDrafts', version: 1 }, onReadError)
}

/** Drafts are stored because the system can end the app while the camera or the mail app is in front. */
function createDraftStore<Draft extends { id: string }>(
  storage: KeyValueStorage,
  {
    isValidDraft,
    ...format
  }: StoredFormat<DraftState<Draft>> & { isValidDraft: (draft: unknown) => boolean; key: UserInputKey },
  onReadError: ReadErrorHandler
): DraftStore<Draft> {
  const store = createUserInputStore<DraftState<Draft>>(
    storage,
    {
      ...format,
      isValid: ({ draftsById }) => isObject(draftsById),
      omitInvalidEntries: state => ({ ...state, draftsById: pickBy(state.draftsById, isValidDraft) })
    },
    { draftsById: {} },
    onReadError
  )

  return {
    ...store,
    listDrafts: () => Object.values(store.getState().draftsById),
    removeDraft: draftId => store.setState({ draftsById: omit(store.getState().draftsById, draftId) }),
    saveDraft: draft => store.setState({ draftsById: { ...store.getState().draftsById, [draft.id]: draft } })
  }
}
