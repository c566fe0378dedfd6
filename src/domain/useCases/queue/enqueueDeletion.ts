import { isCreateAction, type ActionRequest } from '@domain/entities/PendingAction'
import { enqueueActions, type QueueWriteDependencies } from './enqueueActions'

/** Cancels the record's pending actions, and queues `deleteRequest` unless the record never left the phone. */
export function enqueueDeletion(
  dependencies: QueueWriteDependencies,
  userId: string,
  deleteRequest: ActionRequest
): void {
  const { recordId } = deleteRequest
  const isUnsent = dependencies.pendingActionRepository
    .listActions(userId)
    .some(action => action.recordId === recordId && isCreateAction(action) && !action.wasSent)

  enqueueActions(dependencies, userId, isUnsent ? [] : [deleteRequest], action => action.recordId === recordId)
}
