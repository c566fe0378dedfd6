import { buildHazard, buildLake, NOW } from '@domain/__tests__/builders'
import { buildManifest, buildOfflineLake, TILE_COUNT } from '@domain/__tests__/packBuilders'
import type { PackFailure } from '@domain/entities/OfflineLake'
import { ApiError, NetworkError } from '@domain/entities/RequestError'
import times from 'lodash/times'
import { buildPackDependencies, buildPackFile } from './buildPackDependencies'
import {
  buildSavedPack,
  getSavedState,
  LAKE,
  runDownload,
  startStalledDownload,
  type Dependencies
} from './downloadScenarios'

function saveOtherLakes({ offlineLakeRepository }: Dependencies, lakeCount: number) {
  times(lakeCount, index => offlineLakeRepository.saveOfflineLake(buildOfflineLake({ lakeId: `other-${index}` })))
}

function fillDiskOnNextWrite({ packStorage }: Dependencies) {
  jest.spyOn(packStorage, 'writeText').mockImplementation(() => {
    jest.spyOn(packStorage, 'getAvailableBytes').mockReturnValue(0)
    throw new Error('ENOSPC')
  })
}

const FAILURE_CASES: [string, PackFailure, (dependencies: Dependencies) => unknown][] = [
  ['a lost connection', 'networkError', ({ packApi }) => packApi.fetchData.mockRejectedValue(new NetworkError())],
  ['a corrupt tile', 'corrupt', ({ packApi }) => packApi.fetchTile.mockResolvedValue(buildPackFile('pn', 'invalid'))],
  [
    'a corrupt document',
    'corrupt',
    ({ packApi }) => packApi.fetchData.mockResolvedValue(buildPackFile('{', 'invalid'))
  ],
  [
    'too little space',
    'outOfSpace',
    ({ packStorage }) => jest.spyOn(packStorage, 'getAvailableBytes').mockReturnValue(1)
  ],
  ['a disk that fills up', 'outOfSpace', fillDiskOnNextWrite],
  ['a changed chart', 'chartChanged', ({ packApi }) => packApi.fetchData.mockRejectedValue(new ApiError(409, null))],
  ['a lapse', 'proRequired', ({ packApi }) => packApi.fetchManifest.mockRejectedValue(new ApiError(403, null))],
  [
    'an unknown format',
    'appOutdated',
    ({ packApi }) => packApi.fetchManifest.mockResolvedValue(buildManifest({ formatVersion: 2 }))
  ]
]

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))

afterEach(() => jest.useRealTimers())

describe('a download', () => {
  it('stores the hazards', async () => {
    const { hazardRepository } = (await buildSavedPack()).dependencies

    expect(hazardRepository.listHazards(LAKE.id)).toEqual([buildHazard()])
  })

  it('stores the revision with the time of the download', async () => {
    const { hazardRepository } = (await buildSavedPack()).dependencies

    expect(hazardRepository.getSyncState(LAKE.id)).toMatchObject({ revision: 5, syncedAt: NOW.toISOString() })
  })

  it('reports the bytes received', async () => {
    const dependencies = buildPackDependencies()

    await startStalledDownload(dependencies)

    expect(dependencies.packDownloadRepository.listDownloads()).toMatchObject([
      { receivedBytes: TILE_COUNT * 'png'.length, totalBytes: 2000 }
    ])
  })

  it('retries a file that fails once', async () => {
    const dependencies = buildPackDependencies()
    dependencies.packApi.fetchTile.mockRejectedValueOnce(new NetworkError())

    await expect(runDownload(dependencies)).resolves.toBe('saved')
  })

  it('does not start twice for one lake', async () => {
    const dependencies = buildPackDependencies()
    await startStalledDownload(dependencies)

    await expect(runDownload(dependencies)).resolves.toBe('alreadyRunning')
  })
})

describe('the limit', () => {
  it('counts a download in progress', async () => {
    const dependencies = buildPackDependencies()
    saveOtherLakes(dependencies, 9)
    await startStalledDownload(dependencies)

    await expect(runDownload(dependencies, buildLake({ id: 'lake-2' }))).resolves.toBe('limitReached')
  })

  it('does not block an update', async () => {
    const { dependencies } = await buildSavedPack()
    saveOtherLakes(dependencies, 9)

    await expect(runDownload(dependencies)).resolves.toBe('saved')
  })
})

describe('an update', () => {
  it('keeps the tiles of an unchanged chart', async () => {
    const dependencies = buildPackDependencies()
    await runDownload(dependencies)

    await runDownload(dependencies)

    expect(dependencies.packApi.fetchTile).toHaveBeenCalledTimes(TILE_COUNT)
  })

  it('downloads the tiles again when some are missing', async () => {
    const dependencies = buildPackDependencies()
    await runDownload(dependencies)
    jest.spyOn(dependencies.packStorage, 'getDirectorySizeBytes').mockReturnValue(1)

    await runDownload(dependencies)

    expect(dependencies.packApi.fetchTile).toHaveBeenCalledTimes(2 * TILE_COUNT)
  })

  it('deletes the files of the previous pack', async () => {
    const { dependencies } = await buildSavedPack()

    await runDownload(dependencies)

    const offlineLake = dependencies.offlineLakeRepository.getOfflineLake(LAKE.id)
    expect(dependencies.packStorage.listDirectories()).toEqual([
      offlineLake?.tiles?.directory,
      offlineLake?.dataDirectory
    ])
  })
})

describe.each(FAILURE_CASES)('an update that fails because of %s', (_name, expectedFailure, arrangeFailure) => {
  it('leaves the old pack and no partial files', async () => {
    const { dependencies, savedState } = await buildSavedPack()
    arrangeFailure(dependencies)

    await runDownload(dependencies)

    expect(getSavedState(dependencies)).toEqual(savedState)
  })

  it(`records ${expectedFailure}`, async () => {
    const { dependencies } = await buildSavedPack()
    arrangeFailure(dependencies)

    await runDownload(dependencies)

    expect(dependencies.offlineLakeRepository.getState().failuresByLakeId).toEqual({ [LAKE.id]: expectedFailure })
  })
})

describe('a pack’s hazards', () => {
  it.each([
    ['a later revision', { revision: 6, syncedAt: null, syncEpoch: 'epoch-1', unconfirmedIds: [] }],
    ['a later epoch', { revision: 1, syncedAt: '2027-06-01T12:00:01.000Z', syncEpoch: 'epoch-2', unconfirmedIds: [] }]
  ])('do not replace those of %s', async (_name, syncState) => {
    const dependencies = buildPackDependencies()
    dependencies.hazardRepository.saveSyncState(LAKE.id, syncState)

    await runDownload(dependencies)

    expect(dependencies.hazardRepository.getSyncState(LAKE.id)).toEqual(syncState)
    expect(dependencies.hazardRepository.listHazards(LAKE.id)).toEqual([])
  })

  it.each([
    ['an earlier revision', 'b2', { revision: 2, syncEpoch: 'epoch-1' }],
    ['an earlier epoch', 'c3', { revision: 9, syncEpoch: 'epoch-0' }]
  ])('replace those of %s', async (_name, storedId, syncState) => {
    const dependencies = buildPackDependencies()
    const { hazardRepository } = dependencies
    hazardRepository.saveChanges(LAKE.id, { hazards: [buildHazard({ id: storedId })], removedIds: [] })
    hazardRepository.saveSyncState(LAKE.id, { ...syncState, syncedAt: '2027-05-01T12:00:00.000Z', unconfirmedIds: [] })

    await runDownload(dependencies)

    expect(hazardRepository.listHazards(LAKE.id)).toEqual([buildHazard()])
  })
})
