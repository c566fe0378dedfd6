import type { Catch } from '@domain/entities/Catch'
import type { CatchRequest, PendingAction } from '@domain/entities/PendingAction'
import type { CatchRepository } from '@domain/repositories/CatchRepository'
import type { SessionRepository } from '@domain/repositories/SessionRepository'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { createPhotoUpload } from '@domain/services/createPhotoUpload'
import type { PhotoStorage } from '@domain/services/PhotoStorage'
import omit from 'lodash/omit'
import { resolveDeletedRecord } from './resolveDeletedRecord'

export type SendCatchActionDependencies = {
  api: ApiClient
  catchRepository: CatchRepository
  photoStorage: PhotoStorage
  sessionRepository: Pick<SessionRepository, 'getSession'>
}

export async function sendCatchAction(
  dependencies: SendCatchActionDependencies,
  action: PendingAction<CatchRequest>
): Promise<void> {
  const { catchRepository, sessionRepository } = dependencies

  function storeCatch(savedCatch: Catch | null): void {
    // The response can arrive after a sign-out has cleared the log.
    if (sessionRepository.getSession()?.user.id === action.userId) {
      catchRepository.saveChanges({ records: savedCatch ? [savedCatch] : [], removedIds: [action.recordId] })
    }
  }

  try {
    storeCatch(await requestCatchWrite(dependencies, action))
  } catch (error) {
    storeCatch(resolveDeletedRecord(action, error))
    // These hold the only copy of the user's input, so they must stay in the queue although their catch is deleted.
    if (action.kind === 'updateCatch' || action.kind === 'uploadCatchPhoto') {
      throw error
    }
  }
}

/** Resolves to the catch's new state, or to null when it is deleted. */
async function requestCatchWrite(
  { api, photoStorage }: SendCatchActionDependencies,
  { kind, payload, recordId }: CatchRequest
): Promise<Catch | null> {
  const params = { path: { catch_id: recordId } }

  switch (kind) {
    case 'createCatch': {
      const body = { ...omit(payload.fields, 'lakeName'), clientId: recordId, fishIdId: payload.fishId?.id }

      return getResponseData(api.POST('/v1/catches', { body }))
    }
    case 'updateCatch':
      return getResponseData(api.PATCH('/v1/catches/{catch_id}', { body: omit(payload.changes, 'lakeName'), params }))
    case 'deleteCatch':
      await api.DELETE('/v1/catches/{catch_id}', { params })

      return null
    case 'uploadCatchPhoto': {
      const upload = await createPhotoUpload(photoStorage, payload.photoPath)

      return getResponseData(api.PUT('/v1/catches/{catch_id}/photo', { ...upload, params }))
    }
    case 'deleteCatchPhoto':
      return getResponseData(api.DELETE('/v1/catches/{catch_id}/photo', { params }))
  }
}
