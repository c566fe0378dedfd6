import { NOW } from '@domain/__tests__/builders'
import { createFakeConnectivity } from '@domain/__tests__/fakes'
import { buildManifest, buildPackData } from '@domain/__tests__/packBuilders'
import type { PackFile } from '@domain/services/PackStorage'
import { createOpenApiClient } from '@infrastructure/api/createOpenApiClient'
import { createHazardStore } from '@stores/hazardStore'
import { createLakeStore } from '@stores/lakeStore'
import { createOfflineLakeStore } from '@stores/offlineLakeStore'
import { createPackDownloadStore } from '@stores/packDownloadStore'
import uniqueId from 'lodash/uniqueId'
import { createKeyValuePackStorage } from '../../../../../dev/fakes/createKeyValuePackStorage'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'

export function buildPackFile(text: string, md5 = 'valid'): PackFile {
  return { bytes: new TextEncoder().encode(text), md5 }
}

/** Every request succeeds, and a file passes verification when its `md5` is 'valid'. */
export function buildPackDependencies(storage = createMemoryStorage()) {
  return {
    api: createOpenApiClient({
      apiUrl: 'https://api.example.com',
      fetch: async () => new Response(JSON.stringify({ items: [], nextCursor: null })),
      sessionRepository: { expireSession: jest.fn(), getSession: () => null }
    }),
    connectivity: createFakeConnectivity(true),
    createUuid: () => uniqueId('directory-'),
    errorReporter: { captureError: jest.fn() },
    hazardRepository: createHazardStore(storage, jest.fn()),
    lakeRepository: createLakeStore(storage, jest.fn()),
    now: () => NOW,
    offlineLakeRepository: createOfflineLakeStore(storage, jest.fn()),
    packApi: {
      fetchData: jest.fn(async () => buildPackFile(JSON.stringify(buildPackData()))),
      fetchManifest: jest.fn(async () => buildManifest()),
      fetchTile: jest.fn(async () => buildPackFile('png'))
    },
    packDownloadRepository: createPackDownloadStore(),
    packStorage: createKeyValuePackStorage(storage, { verifyFile: ({ md5 }) => md5 === 'valid' }),
    storage
  }
}
