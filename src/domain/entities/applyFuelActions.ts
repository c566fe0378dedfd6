import groupBy from 'lodash/groupBy'
import { getUploadState } from './applyRecordActions'
import type { LocalFuelReport } from './FuelReport'
import type { LocalMarina } from './Marina'
import { isActionFailed, isFuelAction, type FuelRequest, type PendingAction } from './PendingAction'

/** Returns `marinas` as they will be once `actions` are uploaded. */
export function applyFuelActions(marinas: LocalMarina[], actions: PendingAction[]): LocalMarina[] {
  const actionsByMarinaId = groupBy(actions.filter(isFuelAction), action => action.payload.marina.id)

  return marinas.map(marina => actionsByMarinaId[marina.id]?.reduce(applyFuelAction, marina) ?? marina)
}

/** Does nothing when `report` is for another marina, or `marina` already has it. */
export function addFuelReport(marina: LocalMarina, report: LocalFuelReport): LocalMarina {
  const isNew = report.marinaId === marina.id && !marina.fuelReports.some(({ id }) => id === report.id)

  return isNew ? { ...marina, fuelReports: [report, ...marina.fuelReports] } : marina
}

export function markFuelReportFlagged(marina: LocalMarina, reportId: string): LocalMarina {
  const fuelReports = marina.fuelReports.map(report =>
    report.id === reportId ? { ...report, isFlaggedByMe: true } : report
  )

  return { ...marina, fuelReports }
}

function applyFuelAction(marina: LocalMarina, action: PendingAction<FuelRequest>): LocalMarina {
  if (action.kind === 'flagFuelReport') {
    return isActionFailed(action) ? marina : markFuelReportFlagged(marina, action.recordId)
  }

  return addFuelReport(marina, {
    ...action.payload.fields,
    authorId: action.userId,
    id: action.recordId,
    isFlaggedByMe: false,
    marinaId: action.payload.marina.id,
    status: 'active',
    uploadState: getUploadState(action)
  })
}
