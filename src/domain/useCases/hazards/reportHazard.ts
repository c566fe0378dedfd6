import type { HazardDraft, HazardSubmission } from '@domain/entities/HazardDraft'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { enqueueCreation } from '../queue/enqueueSubmission'

export function reportHazard(
  dependencies: QueueWriteDependencies,
  userId: string,
  { id: recordId, observedAt }: Pick<HazardDraft, 'id' | 'observedAt'>,
  { fields, photo }: HazardSubmission
): void {
  enqueueCreation(dependencies, userId, {
    createRequest: { kind: 'createHazard', payload: { fields, observedAt }, recordId },
    photo,
    recordType: 'hazard'
  })
}
