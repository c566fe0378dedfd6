import type { PendingAction } from '@domain/entities/PendingAction'
import { deleteCatch, type DeleteCatchDependencies } from '../catches/deleteCatch'
import { deleteHazard, type DeleteHazardDependencies } from '../hazards/deleteHazard'
import { removeActions } from './enqueueActions'

/** Discarding a create deletes its record, which the server holds if only the response was lost. */
export function discardAction(
  dependencies: DeleteCatchDependencies & DeleteHazardDependencies,
  { id, kind, recordId, userId }: PendingAction
): void {
  switch (kind) {
    case 'createCatch':
      return deleteCatch(dependencies, userId, recordId)
    case 'createHazard':
      return deleteHazard(dependencies, userId, recordId)
    default:
      return removeActions(dependencies, userId, action => action.id === id)
  }
}
