import type { HazardDraft } from '@domain/entities/HazardDraft'
import partition from 'lodash/partition'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { useUser } from './useSession'

/** The drafts that the current user can finish, oldest first: those started in the form, and those marked underway. */
export function useHazardDrafts(): { formDrafts: HazardDraft[]; markedDrafts: HazardDraft[] } {
  const user = useUser()
  const draftsById = useStore(useDependencies().hazardDraftRepository, state => state.draftsById)
  const drafts = Object.values(draftsById).filter(({ userId }) => userId === null || userId === user?.id)
  const [markedDrafts, formDrafts] = partition(drafts, draft => draft.isMarked)

  return { formDrafts, markedDrafts }
}
