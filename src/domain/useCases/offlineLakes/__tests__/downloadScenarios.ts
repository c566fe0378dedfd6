import { buildLake } from '@domain/__tests__/builders'
import { buildManifest } from '@domain/__tests__/packBuilders'
import type { PackFile } from '@domain/services/PackStorage'
import { downloadLake } from '../downloadLake'
import { buildPackDependencies } from './buildPackDependencies'

export type Dependencies = ReturnType<typeof buildPackDependencies>

export const LAKE = buildLake()

export async function runDownload(dependencies: Dependencies, lake = LAKE) {
  const resultPromise = downloadLake(dependencies, lake)
  await jest.runAllTimersAsync()

  return resultPromise
}

/** The server then has another chart, so the next download fetches every file. */
export async function buildSavedPack() {
  const dependencies = buildPackDependencies()
  await runDownload(dependencies)
  dependencies.packApi.fetchManifest.mockResolvedValue(buildManifest({ tileUrlTemplate: '/chart-2/{z}/{x}/{y}.png' }))

  return { dependencies, savedState: getSavedState(dependencies) }
}

export function getSavedState({ offlineLakeRepository, packStorage }: Dependencies) {
  return { directories: packStorage.listDirectories(), offlineLakes: offlineLakeRepository.listOfflineLakes() }
}

/** Resolves once the tiles are saved and the data document is requested. */
export async function startStalledDownload(dependencies: Dependencies) {
  const file = await dependencies.packApi.fetchData()
  let resolveFile = (_file: PackFile) => {}
  dependencies.packApi.fetchData.mockReturnValueOnce(new Promise(resolve => (resolveFile = resolve)))
  const resultPromise = downloadLake(dependencies, LAKE)
  await jest.runAllTimersAsync()

  return {
    finishDownload() {
      resolveFile(file)

      return resultPromise
    }
  }
}
