import { getActionPhotoPath, type ActionRequest, type PendingAction } from '@domain/entities/PendingAction'
import type { PendingActionRepository } from '@domain/repositories/PendingActionRepository'
import type { PhotoStorage } from '@domain/services/PhotoStorage'
import partition from 'lodash/partition'

export type QueueWriteDependencies = {
  createUuid: () => string
  now: () => Date
  pendingActionRepository: PendingActionRepository
  photoStorage: Pick<PhotoStorage, 'deletePhoto'>
}

/** Appends `requests` and removes the actions that `isSuperseded` selects, in one write. */
export function enqueueActions(
  { createUuid, now, pendingActionRepository, photoStorage }: QueueWriteDependencies,
  userId: string,
  requests: ActionRequest[],
  isSuperseded: (action: PendingAction) => boolean
): void {
  const [supersededActions, retainedActions] = partition(pendingActionRepository.listActions(userId), isSuperseded)
  // A replacement has a new id, so the response to a superseded request in flight cannot remove or fail it.
  const newActions = requests.map(request => ({
    ...request,
    attempts: 0,
    createdAt: now().toISOString(),
    error: null,
    id: createUuid(),
    nextAttemptAtMs: 0,
    userId,
    wasSent: supersededActions.some(action => action.kind === request.kind && action.wasSent)
  }))
  pendingActionRepository.saveActions(userId, [...retainedActions, ...newActions])

  const requiredPhotoPaths = requests.map(getActionPhotoPath)
  for (const photoPath of supersededActions.map(getActionPhotoPath)) {
    if (photoPath && !requiredPhotoPaths.includes(photoPath)) {
      photoStorage.deletePhoto(photoPath)
    }
  }
}

/** Removes the actions that `isRemoved` selects, with their photo files. */
export function removeActions(
  dependencies: QueueWriteDependencies,
  userId: string,
  isRemoved: (action: PendingAction) => boolean
): void {
  enqueueActions(dependencies, userId, [], isRemoved)
}
