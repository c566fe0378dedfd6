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
  enqueueActions(
    dependencies,
    userId,
    [{ kind: 'createFuelReport', payload: { fields, marina: { id, lakeId, name } }, recordId: reportId }],
    action => action.recordId === reportId || action.recordId === replacedReportId
  )
}
