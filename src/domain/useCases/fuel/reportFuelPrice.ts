import type { FuelReportFields } from '@domain/entities/FuelReport'
import type { MarinaReference } from '@domain/entities/PendingAction'
import { enqueueActions, type QueueWriteDependencies } from '../queue/enqueueActions'

type FuelPriceReport = {
  fields: FuelReportFields
  marina: MarinaReference
  /** The pending report that this one corrects. The server ignores the fields of a replay, so the ids differ. */
  replacedReportId?: string
  reportId: string
}

export function reportFuelPrice(
  dependencies: QueueWriteDependencies,
  userId: string,
  { fields, marina: { id, lakeId, name }, replacedReportId, reportId }: FuelPriceReport
): void {
  const replacedAction = dependencies.pendingActionRepository
    .listActions(userId)
    .filter(action => action.kind === 'createFuelReport')
    .find(action => action.recordId === replacedReportId)
  // The server identifies a chain of corrections by its first report.
  const replacesId = replacedAction?.payload.replacesId ?? replacedReportId

  enqueueActions(
    dependencies,
    userId,
    [{ kind: 'createFuelReport', payload: { fields, marina: { id, lakeId, name }, replacesId }, recordId: reportId }],
    action => action.recordId === reportId || action.recordId === replacedReportId
  )
}
