import { buildBoundary, buildLake } from '@domain/__tests__/builders'
import { CONTOURS_FILE_NAME, PACK_FORMAT_VERSION } from '@domain/entities/OfflineLake'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createLakeStore } from '@stores/lakeStore'
import { createOfflineLakeStore } from '@stores/offlineLakeStore'
import { randomUUID } from 'node:crypto'
import { createKeyValuePackStorage } from '../../dev/fakes/createKeyValuePackStorage'

/** Stores `lakeCount` packs that count towards the limit. The server does not know their lakes, so open none of them. */
export function seedOfflineLakes(storage: KeyValueStorage, lakeCount: number): void {
  const lakeStore = createLakeStore(storage, console.error)
  const offlineLakeStore = createOfflineLakeStore(storage, console.error)

  for (let index = 0; index < lakeCount; index++) {
    const lakeId = randomUUID()
    lakeStore.saveLakes([buildLake({ id: lakeId, name: `Square Lake ${index}` })])
    lakeStore.saveBoundary(lakeId, buildBoundary())
    createKeyValuePackStorage(storage).writeText(lakeId, CONTOURS_FILE_NAME, '[]')
    offlineLakeStore.saveOfflineLake({
      dataDirectory: lakeId,
      downloadedAt: new Date().toISOString(),
      lakeId,
      sizeBytes: 1_000_000,
      tiles: null,
      version: PACK_FORMAT_VERSION
    })
  }
}
