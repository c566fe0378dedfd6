import type { MarinaReference } from '@domain/entities/PendingAction'
import { enqueueActions, type QueueWriteDependencies } from '../queue/enqueueActions'

export function flagFuelReport(
  dependencies: QueueWriteDependencies,
  userId: string,
  { id, lakeId, name }: MarinaReference,
  reportId: string
): void {
  enqueueActions(
    dependencies,
    userId,
    [{ kind: 'flagFuelReport', payload: { marina: { id, lakeId, name } }, recordId: reportId }],
    action => action.recordId === reportId
  )
}
