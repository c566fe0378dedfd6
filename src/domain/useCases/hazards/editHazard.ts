import type { LocalHazard } from '@domain/entities/Hazard'
import type { HazardSubmission } from '@domain/entities/HazardDraft'
import type { ActionRequest } from '@domain/entities/PendingAction'
import { enqueueActions, type QueueWriteDependencies } from '../queue/enqueueActions'

/** Replaces the hazard's pending actions, failed ones included, with those that lead to the submitted state. */
export function editHazard(
  dependencies: QueueWriteDependencies,
  userId: string,
  hazard: Pick<LocalHazard, 'id' | 'photoUrl'>,
  { fields, photo }: HazardSubmission
): void {
  const recordId = hazard.id
  const actions = dependencies.pendingActionRepository
    .listActions(userId)
    .filter(action => action.recordId === recordId)
  const createAction = actions.find(action => action.kind === 'createHazard')
  // The server ignores the fields of a replayed create, so a create that was sent also needs an update.
  const mayExistOnServer = !createAction || createAction.wasSent
  const mayHavePhotoOnServer =
    hazard.photoUrl !== null ||
    actions.some(action => action.kind === 'uploadHazardPhoto' || action.kind === 'deleteHazardPhoto')

  const requests: ActionRequest[] = []
  if (createAction) {
    requests.push({ kind: 'createHazard', payload: { ...createAction.payload, fields }, recordId })
  }
  if (mayExistOnServer) {
    requests.push({ kind: 'updateHazard', payload: { fields }, recordId })
  }
  if (photo?.kind === 'local') {
    requests.push({ kind: 'uploadHazardPhoto', payload: { photoPath: photo.path }, recordId })
  }
  if (!photo && mayExistOnServer && mayHavePhotoOnServer) {
    requests.push({ kind: 'deleteHazardPhoto', payload: null, recordId })
  }

  enqueueActions(dependencies, userId, requests, action => action.recordId === recordId)
}
