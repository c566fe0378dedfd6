import { getMarinasQueryKey } from '@constants/queryKeys'
import { addFuelReport, markFuelReportFlagged } from '@domain/entities/applyFuelActions'
import type { LocalMarina } from '@domain/entities/Marina'
import type { FuelRequest, PendingAction } from '@domain/entities/PendingAction'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import type { QueryClient } from '@tanstack/react-query'

export type SendFuelActionDependencies = { api: ApiClient; queryClient: QueryClient }

export async function sendFuelAction(
  { api, queryClient }: SendFuelActionDependencies,
  action: PendingAction<FuelRequest>
): Promise<void> {
  const updateMarina = await requestFuelWrite(api, action)
  const queryKey = getMarinasQueryKey(action.payload.marina.lakeId, action.userId)

  // The list must keep the change once the action is removed, even if the signal is lost before the refetch.
  queryClient.setQueryData<LocalMarina[]>(queryKey, marinas => marinas?.map(updateMarina), {
    updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt
  })
  void queryClient.invalidateQueries({ queryKey })
}

/** Resolves to a function that applies the confirmed write to a cached marina. */
async function requestFuelWrite(
  api: ApiClient,
  { kind, payload, recordId }: FuelRequest
): Promise<(marina: LocalMarina) => LocalMarina> {
  if (kind === 'flagFuelReport') {
    await api.POST('/v1/fuel-reports/{fuel_report_id}/flags', { params: { path: { fuel_report_id: recordId } } })

    return marina => markFuelReportFlagged(marina, recordId)
  }

  const report = await getResponseData(
    api.POST('/v1/marinas/{marina_id}/fuel-reports', {
      body: { ...payload.fields, clientId: recordId, replacesId: payload.replacesId },
      params: { path: { marina_id: payload.marina.id } }
    })
  )

  return marina => addFuelReport(marina, { ...report, isFlaggedByMe: false })
}
