import { getCatchPhoto, type LocalCatch } from '@domain/entities/Catch'
import { getCatchChanges, type CatchDraft, type CatchSubmission } from '@domain/entities/CatchDraft'
import type { FishIdReference } from '@domain/entities/FishId'
import type { CatchRequest } from '@domain/entities/PendingAction'
import { resolveFormPhoto, type Photo } from '@domain/entities/Photo'
import type { QueueWriteDependencies } from '../queue/enqueueActions'
import { enqueueCreation, enqueueEdit, listRecordActions } from '../queue/enqueueSubmission'

export function saveCatch(
  dependencies: QueueWriteDependencies,
  log: { catches: LocalCatch[]; isDownloaded: boolean },
  draft: CatchDraft,
  submission: CatchSubmission
): void {
  const currentCatch = log.catches.find(({ id }) => id === draft.id)
  if (currentCatch || (draft.savedValues && !log.isDownloaded)) {
    return editCatch(
      dependencies,
      draft,
      submission,
      currentCatch ? getCatchPhoto(currentCatch) : (draft.savedValues?.photo ?? null)
    )
  }

  // The server never recreates a deleted id, so an edit of a catch that was deleted meanwhile becomes a new catch.
  const recordId = draft.savedValues ? dependencies.createUuid() : draft.id
  enqueueCreation(dependencies, draft.userId, {
    createRequest: buildCreateRequest(recordId, submission, draft.fishId),
    photo: submission.photo,
    recordType: 'catch',
    replacedRecordId: draft.id
  })
}

function editCatch(
  dependencies: QueueWriteDependencies,
  { id: recordId, savedValues, userId }: CatchDraft,
  { fields, photo: submittedPhoto }: CatchSubmission,
  currentPhoto: Photo | null
): void {
  const actions = listRecordActions(dependencies, userId, recordId)
  const createAction = actions.find(action => action.kind === 'createCatch')
  const pendingChanges = actions.find(action => action.kind === 'updateCatch')?.payload.changes
  const changes = { ...pendingChanges, ...(savedValues ? getCatchChanges(savedValues, fields) : fields) }
  const photo = resolveFormPhoto(submittedPhoto, { currentPhoto, savedPhoto: savedValues?.photo })

  enqueueEdit(dependencies, userId, {
    createRequest: createAction && buildCreateRequest(recordId, { fields, photo }, createAction.payload.fishId),
    hasUploadedPhoto: currentPhoto?.kind === 'uploaded',
    photo,
    recordType: 'catch',
    updateRequest: { kind: 'updateCatch', payload: { changes, fields }, recordId }
  })
}

/** Drops `fishId` when the user has replaced or removed its photo. */
function buildCreateRequest(
  recordId: string,
  { fields, photo }: CatchSubmission,
  fishId: FishIdReference | null
): CatchRequest {
  return { kind: 'createCatch', payload: { fields, fishId: photo?.kind === 'uploaded' ? fishId : null }, recordId }
}
