import { removeUnusablePacks } from '../removeUnusablePacks'
import { buildPackDependencies } from './buildPackDependencies'
import { buildSavedPack, getSavedState, LAKE, startStalledDownload } from './downloadScenarios'

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))

afterEach(() => jest.useRealTimers())

describe('removeUnusablePacks', () => {
  it('deletes the files of an update that an app kill interrupted', async () => {
    const { dependencies, savedState } = await buildSavedPack()
    await startStalledDownload(dependencies)
    const restartedDependencies = buildPackDependencies(dependencies.storage)

    removeUnusablePacks(restartedDependencies)

    expect(getSavedState(restartedDependencies)).toEqual(savedState)
  })

  it('removes a pack whose lake is no longer stored, which no list would show', async () => {
    const { storage } = (await buildSavedPack()).dependencies
    storage.remove('lakes')
    const restartedDependencies = buildPackDependencies(storage)

    removeUnusablePacks(restartedDependencies)

    expect(getSavedState(restartedDependencies)).toEqual({ directories: [], offlineLakes: [] })
  })

  it('replaces a pack whose files are gone with a failure', async () => {
    const { dependencies, savedState } = await buildSavedPack()
    savedState.directories.forEach(dependencies.packStorage.deleteDirectory)

    removeUnusablePacks(dependencies)

    expect(dependencies.offlineLakeRepository.getState()).toEqual({
      failuresByLakeId: { [LAKE.id]: 'filesMissing' },
      offlineLakesById: {}
    })
  })
})
