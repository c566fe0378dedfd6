import { getUndoRequest, type PendingAction } from '@domain/entities/PendingAction'
import { removeActions, type QueueWriteDependencies } from './enqueueActions'
import { enqueueDeletion } from './enqueueDeletion'

/** Discarding a create deletes its record, which the server holds if only the response was lost. */
export function discardAction(dependencies: QueueWriteDependencies, action: PendingAction): void {
  const undoRequest = getUndoRequest(action)
  if (undoRequest) {
    enqueueDeletion(dependencies, action.userId, undoRequest)
  } else {
    removeActions(dependencies, action.userId, ({ id }) => id === action.id)
  }
}
