import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import { removeDrafts } from '../drafts/removeDrafts'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { enqueueDeletion } from '../queue/enqueueDeletion'

export type DeleteHazardDependencies = QueueWriteDependencies & { hazardDraftRepository: DraftRepository<HazardDraft> }

export function deleteHazard(dependencies: DeleteHazardDependencies, userId: string, hazardId: string): void {
  enqueueDeletion(dependencies, userId, { kind: 'deleteHazard', payload: null, recordId: hazardId })
  removeDrafts(dependencies, userId, dependencies.hazardDraftRepository, draft => draft.id === hazardId)
}
