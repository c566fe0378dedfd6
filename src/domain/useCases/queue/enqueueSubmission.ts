import { isCreateAction, type ActionRequest, type PendingAction } from '@domain/entities/PendingAction'
import type { Photo } from '@domain/entities/Photo'
import { enqueueActions, type QueueWriteDependencies } from './enqueueActions'

const PHOTO_ACTION_KINDS = {
  catch: { deleteKind: 'deleteCatchPhoto', uploadKind: 'uploadCatchPhoto' },
  hazard: { deleteKind: 'deleteHazardPhoto', uploadKind: 'uploadHazardPhoto' }
} as const

type RecordSubmission = { photo: Photo | null; recordType: keyof typeof PHOTO_ACTION_KINDS }

type RecordCreation = RecordSubmission & {
  createRequest: ActionRequest
  /** A deleted record whose remaining actions the new record replaces. */
  replacedRecordId?: string
}

type RecordEdit = RecordSubmission & {
  /** The record's pending create with the edited fields, if it has one. */
  createRequest: ActionRequest | undefined
  hasUploadedPhoto: boolean
  updateRequest: ActionRequest
}

/** A draft that is submitted twice replaces its own actions. */
export function enqueueCreation(dependencies: QueueWriteDependencies, userId: string, creation: RecordCreation): void {
  const { recordId } = creation.createRequest
  const requests = [creation.createRequest, ...buildPhotoUploadRequests(recordId, creation)]

  enqueueActions(dependencies, userId, requests, action =>
    [recordId, creation.replacedRecordId].includes(action.recordId)
  )
}

/** Replaces the record's pending actions, failed ones included, with those that lead to the submitted state. */
export function enqueueEdit(dependencies: QueueWriteDependencies, userId: string, edit: RecordEdit): void {
  const { recordId } = edit.updateRequest
  const { deleteKind, uploadKind } = PHOTO_ACTION_KINDS[edit.recordType]
  const actions = listRecordActions(dependencies, userId, recordId)
  // The server ignores the fields of a replayed create, so a create that was sent also needs an update.
  const mayExistOnServer = actions.find(isCreateAction)?.wasSent ?? true
  const mayHavePhotoOnServer =
    edit.hasUploadedPhoto || actions.some(action => action.kind === uploadKind || action.kind === deleteKind)

  const requests = edit.createRequest ? [edit.createRequest] : []
  if (mayExistOnServer) {
    requests.push(edit.updateRequest)
  }
  requests.push(...buildPhotoUploadRequests(recordId, edit))
  if (!edit.photo && mayExistOnServer && mayHavePhotoOnServer) {
    requests.push({ kind: deleteKind, payload: null, recordId })
  }

  enqueueActions(dependencies, userId, requests, action => action.recordId === recordId)
}

export function listRecordActions(
  { pendingActionRepository }: QueueWriteDependencies,
  userId: string,
  recordId: string
): PendingAction[] {
  return pendingActionRepository.listActions(userId).filter(action => action.recordId === recordId)
}

function buildPhotoUploadRequests(recordId: string, { photo, recordType }: RecordSubmission): ActionRequest[] {
  const kind = PHOTO_ACTION_KINDS[recordType].uploadKind

  return photo?.kind === 'local' ? [{ kind, payload: { photoPath: photo.path }, recordId }] : []
}
