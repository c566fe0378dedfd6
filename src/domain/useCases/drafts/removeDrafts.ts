import type { Photo } from '@domain/entities/Photo'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { releasePhoto } from '../queue/releasePhoto'

export type FormDraft = { id: string; values: { photo: Photo | null } }

/** Removes the drafts that `isRemoved` selects, with the photo files that no pending action of `userId` needs. */
export function removeDrafts<Draft extends FormDraft>(
  dependencies: QueueWriteDependencies,
  userId: string | undefined,
  draftRepository: DraftRepository<Draft>,
  isRemoved: (draft: Draft) => boolean
): void {
  for (const draft of draftRepository.listDrafts().filter(isRemoved)) {
    draftRepository.removeDraft(draft.id)
    releasePhoto(dependencies, userId, draft.values.photo)
  }
}
