import type { HazardDraft, HazardSubmission } from '@domain/entities/HazardDraft'
import type { ActionRequest } from '@domain/entities/PendingAction'
import { enqueueActions, type QueueWriteDependencies } from '../queue/enqueueActions'

export function reportHazard(
  dependencies: QueueWriteDependencies,
  userId: string,
  { id: recordId, observedAt }: Pick<HazardDraft, 'id' | 'observedAt'>,
  { fields, photo }: HazardSubmission
): void {
  const requests: ActionRequest[] = [{ kind: 'createHazard', payload: { fields, observedAt }, recordId }]
  if (photo?.kind === 'local') {
    requests.push({ kind: 'uploadHazardPhoto', payload: { photoPath: photo.path }, recordId })
  }

  // A draft that is submitted twice replaces its own actions.
  enqueueActions(dependencies, userId, requests, action => action.recordId === recordId)
}
