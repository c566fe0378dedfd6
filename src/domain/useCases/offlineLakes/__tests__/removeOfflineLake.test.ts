import { cancelLakeDownload, removeOfflineLake } from '../removeOfflineLake'
import { buildPackDependencies } from './buildPackDependencies'
import { buildSavedPack, getSavedState, LAKE, startStalledDownload } from './downloadScenarios'

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))

afterEach(() => jest.useRealTimers())

describe('a canceled download', () => {
  it('leaves the old pack and no partial files, although its last response arrives', async () => {
    const { dependencies, savedState } = await buildSavedPack()
    const { finishDownload } = await startStalledDownload(dependencies)

    cancelLakeDownload(dependencies, LAKE.id)

    await expect(finishDownload()).resolves.toBe('canceled')
    expect(getSavedState(dependencies)).toEqual(savedState)
  })

  it('does not disturb the next download of its lake', async () => {
    const dependencies = buildPackDependencies()
    const canceledDownload = await startStalledDownload(dependencies)
    cancelLakeDownload(dependencies, LAKE.id)
    const nextDownload = await startStalledDownload(dependencies)

    await canceledDownload.finishDownload()

    await expect(nextDownload.finishDownload()).resolves.toBe('saved')
    expect(dependencies.packStorage.listDirectories()).toHaveLength(2)
  })
})

describe('removeOfflineLake', () => {
  it('also stops the lake’s update', async () => {
    const { dependencies } = await buildSavedPack()
    const { finishDownload } = await startStalledDownload(dependencies)

    removeOfflineLake(dependencies, LAKE.id)
    await finishDownload()

    expect(getSavedState(dependencies)).toEqual({ directories: [], offlineLakes: [] })
  })
})
