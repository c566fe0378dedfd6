import { isSamePlan, type DayPlanKey, type PlanDraft } from '@domain/entities/DayPlan'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { z } from 'zod'
import { createWriteThroughStore, type ReadableStore } from './createPersistedStore'
import type { SessionState } from './sessionStore'
import { readReplaceableValue, writeStoredValue, type ReadErrorHandler, type StoredFormat } from './storedValue'

type PlanDraftState = { drafts: PlanDraft[]; userId: string | null }

export type PlanDraftStore = ReadableStore<PlanDraftState> & {
  removeDraft: (planKey: DayPlanKey) => void
  saveDraft: (draft: PlanDraft) => void
}

const draftsSchema = z.array(
  z.object({ date: z.iso.date(), lakeId: z.string(), lakeName: z.string(), notes: z.string() })
)

const FORMAT: StoredFormat<PlanDraftState> = {
  isValid: ({ drafts }) => draftsSchema.safeParse(drafts).success,
  key: 'planDrafts',
  version: 1
}

const EMPTY_STATE: PlanDraftState = { drafts: [], userId: null }

/** Notes are private, so the drafts are removed when the session's user changes. An expired session keeps its user. */
export function createPlanDraftStore(
  storage: KeyValueStorage,
  sessionStore: ReadableStore<SessionState>,
  onReadError: ReadErrorHandler
): PlanDraftStore {
  // A write can fail on a full disk, which must not stop a sign-out, so the empty state is stored as no value.
  const store = createWriteThroughStore(readReplaceableValue(storage, FORMAT, onReadError) ?? EMPTY_STATE, state =>
    state.drafts.length > 0 ? writeStoredValue(storage, FORMAT, state) : storage.remove(FORMAT.key)
  )
  const getSessionUserId = (): string | null => sessionStore.getState().user?.id ?? null

  function listOtherDrafts(planKey: DayPlanKey): PlanDraft[] {
    return store.getState().drafts.filter(draft => !isSamePlan(draft, planKey))
  }

  function removeOtherUserDrafts(): void {
    const { userId } = store.getState()
    if (userId !== null && userId !== getSessionUserId()) {
      store.setState(EMPTY_STATE)
    }
  }

  // The app can be killed between the end of a session and the removal.
  removeOtherUserDrafts()
  sessionStore.subscribe(removeOtherUserDrafts)

  return {
    ...store,
    removeDraft: planKey => store.setState({ drafts: listOtherDrafts(planKey) }),
    saveDraft: draft => store.setState({ drafts: [...listOtherDrafts(draft), draft], userId: getSessionUserId() })
  }
}
