import type { LocalHazard } from '@domain/entities/Hazard'
import type { HazardSubmission } from '@domain/entities/HazardDraft'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { enqueueEdit, listRecordActions } from '../queue/enqueueSubmission'

export function editHazard(
  dependencies: QueueWriteDependencies,
  userId: string,
  { id: recordId, photoUrl }: Pick<LocalHazard, 'id' | 'photoUrl'>,
  { fields, photo }: HazardSubmission
): void {
  const createAction = listRecordActions(dependencies, userId, recordId).find(action => action.kind === 'createHazard')

  enqueueEdit(dependencies, userId, {
    createRequest: createAction && { kind: 'createHazard', payload: { ...createAction.payload, fields }, recordId },
    hasUploadedPhoto: photoUrl !== null,
    photo,
    recordType: 'hazard',
    updateRequest: { kind: 'updateHazard', payload: { fields }, recordId }
  })
}
