import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import { removeDrafts } from '../drafts/removeDrafts'
import { removeActions, type QueueWriteDependencies } from '../queue/enqueueActions'
import type { SignOutDependencies } from './signOut'

type DeleteAccountDependencies = QueueWriteDependencies &
  SignOutDependencies & {
    catchDraftRepository: DraftRepository<CatchDraft>
    deleteUnusedPhotos: () => void
    hazardDraftRepository: DraftRepository<HazardDraft>
    /** Removes the copies of unreadable queues and drafts. Their owner is unknown, and they can hold positions. */
    removeInputBackups: () => void
  }

/** Nothing is removed from the phone until the server has deleted the account. */
export async function deleteAccount(dependencies: DeleteAccountDependencies, userId: string): Promise<void> {
  await dependencies.api.DELETE('/v1/me')
  removeActions(dependencies, userId, () => true)
  removeDrafts(dependencies, userId, dependencies.catchDraftRepository, draft => draft.userId === userId)
  removeDrafts(dependencies, userId, dependencies.hazardDraftRepository, draft => draft.userId === userId)
  dependencies.removeInputBackups()
  dependencies.deleteUnusedPhotos()
  await dependencies.sessionRepository.clearSession().finally(dependencies.clearPrivateCaches)
}
