import { HAZARD_DETAIL_QUERY_KEY, OWN_HAZARDS_QUERY_KEY } from '@constants/queryKeys'
import type { Hazard, HazardDetail } from '@domain/entities/Hazard'
import type { HazardRequest, PendingAction } from '@domain/entities/PendingAction'
import type { HazardRepository } from '@domain/repositories/HazardRepository'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { createPhotoUpload } from '@domain/services/createPhotoUpload'
import type { PhotoStorage } from '@domain/services/PhotoStorage'
import { saveUploadResult } from '@domain/useCases/hazards/saveUploadResult'
import type { QueryClient } from '@tanstack/react-query'
import { resolveDeletedRecord } from './resolveDeletedRecord'

export type SendHazardActionDependencies = {
  api: ApiClient
  hazardRepository: HazardRepository
  photoStorage: PhotoStorage
  queryClient: QueryClient
}

export async function sendHazardAction(
  dependencies: SendHazardActionDependencies,
  action: PendingAction<HazardRequest>
): Promise<void> {
  const hazard = await requestHazardWrite(dependencies, action).catch(error => resolveDeletedRecord(action, error))

  saveUploadResult(dependencies, action.recordId, hazard)
  updateCachedQueries(dependencies.queryClient, action, hazard)
}

/** Once the action is removed, these caches are the only copy of a hazard whose lake is not loaded. */
function updateCachedQueries(queryClient: QueryClient, action: PendingAction, hazard: Hazard | null): void {
  queryClient.setQueryData<HazardDetail | null>(
    [...HAZARD_DETAIL_QUERY_KEY, action.recordId, action.userId],
    cachedDetail => hazard && { authorName: null, myVotes: [], ...cachedDetail, ...hazard }
  )
  void queryClient.invalidateQueries({ queryKey: OWN_HAZARDS_QUERY_KEY })
}

/** Resolves to the hazard's new state, or to null when it is no longer visible. */
async function requestHazardWrite(
  { api, photoStorage }: SendHazardActionDependencies,
  { createdAt, kind, payload, recordId }: PendingAction<HazardRequest>
): Promise<Hazard | null> {
  const params = { path: { hazard_id: recordId } }

  switch (kind) {
    case 'createHazard': {
      const body = { ...payload.fields, clientId: recordId, observedAt: payload.observedAt }

      return getResponseData(api.POST('/v1/hazards', { body }))
    }
    case 'updateHazard':
      return getResponseData(
        api.PATCH('/v1/hazards/{hazard_id}', { body: { ...payload.fields, editedAt: createdAt }, params })
      )
    case 'deleteHazard':
      await api.DELETE('/v1/hazards/{hazard_id}', { params })

      return null
    case 'uploadHazardPhoto': {
      const upload = await createPhotoUpload(photoStorage, payload.photoPath)

      return getResponseData(api.PUT('/v1/hazards/{hazard_id}/photo', { ...upload, params }))
    }
    case 'deleteHazardPhoto':
      return getResponseData(api.DELETE('/v1/hazards/{hazard_id}/photo', { params }))
    case 'voteOnHazard': {
      const body = { kind: payload.voteKind, observedAt: createdAt }
      const { hazard } = await getResponseData(api.POST('/v1/hazards/{hazard_id}/votes', { body, params }))

      return hazard
    }
  }
}
