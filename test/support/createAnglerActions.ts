import type { ApiSchemas } from '@/types/api'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import times from 'lodash/times'
import { randomUUID } from 'node:crypto'
import { buildPhotoForm } from './testPhoto'

/** The catch and fish ID requests of a test user. `jpeg` defaults to the test photo. */
export function createAnglerActions(api: ApiClient) {
  /** Defaults to a bluegill caught now. */
  function logCatch(fields: Partial<ApiSchemas['CatchCreate']> = {}) {
    const body = { caughtAt: new Date().toISOString(), clientId: randomUUID(), speciesName: 'Bluegill', ...fields }

    return getResponseData(api.POST('/v1/catches', { body }))
  }

  function identifyFish(jpeg?: Buffer) {
    return getResponseData(
      api.POST('/v1/fish-ids', {
        body: { clientId: randomUUID(), file: 'photo.jpg' },
        bodySerializer: ({ clientId }) => buildPhotoForm(jpeg, { clientId })
      })
    )
  }

  return {
    identifyFish,
    listCatches: async () =>
      (await getResponseData(api.GET('/v1/catches', { params: { query: { limit: 100 } } }))).items,
    logCatch,
    logCatches: (catchCount: number) => Promise.all(times(catchCount, () => logCatch())),
    spendFishIds: (fishIdCount: number, jpeg?: Buffer) => Promise.all(times(fishIdCount, () => identifyFish(jpeg))),
    uploadCatchPhoto: (catchId: string, jpeg?: Buffer) =>
      api.PUT('/v1/catches/{catch_id}/photo', {
        body: { file: 'photo.jpg' },
        bodySerializer: () => buildPhotoForm(jpeg),
        params: { path: { catch_id: catchId } }
      })
  }
}
