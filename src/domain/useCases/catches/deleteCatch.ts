import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import { removeDrafts } from '../drafts/removeDrafts'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { enqueueDeletion } from '../queue/enqueueDeletion'

export type DeleteCatchDependencies = QueueWriteDependencies & { catchDraftRepository: DraftRepository<CatchDraft> }

export function deleteCatch(dependencies: DeleteCatchDependencies, userId: string, catchId: string): void {
  enqueueDeletion(dependencies, userId, { kind: 'deleteCatch', payload: null, recordId: catchId })
  removeDrafts(dependencies, userId, dependencies.catchDraftRepository, draft => draft.id === catchId)
}
