import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { releasePhoto } from '../queue/releasePhoto'

export type RemoveCatchDraftsDependencies = QueueWriteDependencies & {
  catchDraftRepository: DraftRepository<CatchDraft>
}

/** Removes the drafts that `isRemoved` selects, with the photo files that no pending action needs. */
export function removeCatchDrafts(
  dependencies: RemoveCatchDraftsDependencies,
  isRemoved: (draft: CatchDraft) => boolean
): void {
  for (const draft of dependencies.catchDraftRepository.listDrafts().filter(isRemoved)) {
    dependencies.catchDraftRepository.removeDraft(draft.id)
    releasePhoto(dependencies, draft.userId, draft.values.photo)
  }
}
