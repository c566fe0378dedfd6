import type { HazardDraft, HazardSubmission } from '@domain/entities/HazardDraft'
import type { PendingAction } from '@domain/entities/PendingAction'
import type { LocalPhoto } from '@domain/entities/Photo'
import isEqual from 'lodash/isEqual'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { enqueueEdit, listRecordActions } from '../queue/enqueueSubmission'

export function editHazard(
  dependencies: QueueWriteDependencies,
  userId: string,
  { id: recordId, savedValues }: HazardDraft,
  { fields, photo }: HazardSubmission
): void {
  const actions = listRecordActions(dependencies, userId, recordId)
  const createAction = actions.find(action => action.kind === 'createHazard')
  const savedPhoto = savedValues?.photo ?? null
  const isPhotoChanged = !isEqual(photo, savedPhoto)

  // A local `savedPhoto` may have been uploaded since the draft was created, which deletes its file.
  enqueueEdit(dependencies, userId, {
    createRequest: createAction && { kind: 'createHazard', payload: { ...createAction.payload, fields }, recordId },
    hasUploadedPhoto: isPhotoChanged && savedPhoto !== null,
    photo: isPhotoChanged ? photo : findPendingPhoto(actions),
    recordType: 'hazard',
    updateRequest: { kind: 'updateHazard', payload: { fields }, recordId }
  })
}

function findPendingPhoto(actions: PendingAction[]): LocalPhoto | null {
  const uploadAction = actions.find(action => action.kind === 'uploadHazardPhoto')

  return uploadAction ? { kind: 'local', path: uploadAction.payload.photoPath } : null
}
