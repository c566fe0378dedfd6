import { PACK_FORMAT_VERSION, type OfflineLake } from '@domain/entities/OfflineLake'
import type { LakeRepository } from '@domain/repositories/LakeRepository'
import type { OfflineLakeRepository, PackDownloadRepository } from '@domain/repositories/OfflineLakeRepository'
import type { PackStorage } from '@domain/services/PackStorage'
import compact from 'lodash/compact'
import difference from 'lodash/difference'

export type PackStorageDependencies = {
  offlineLakeRepository: OfflineLakeRepository
  packDownloadRepository: PackDownloadRepository
  packStorage: PackStorage
}

/** Stops a running download, or dismisses a failed one. The lake's saved pack stays. */
export function cancelLakeDownload(dependencies: PackStorageDependencies, lakeId: string): void {
  const { offlineLakeRepository, packDownloadRepository } = dependencies

  packDownloadRepository.getDownload(lakeId)?.abortController.abort()
  offlineLakeRepository.clearFailure(lakeId)
  packDownloadRepository.removeDownload(lakeId)
  deleteUnusedPackFiles(dependencies)
}

export function removeOfflineLake(dependencies: PackStorageDependencies, lakeId: string): void {
  dependencies.offlineLakeRepository.removeOfflineLake(lakeId)
  cancelLakeDownload(dependencies, lakeId)
}

/** For start-up: marks the packs that cannot be read as failed, and deletes what a killed download left. Reads no file. */
export function removeUnusablePacks(dependencies: PackStorageDependencies & { lakeRepository: LakeRepository }): void {
  const { lakeRepository, offlineLakeRepository, packStorage } = dependencies
  const directories = packStorage.listDirectories()

  for (const offlineLake of offlineLakeRepository.listOfflineLakes()) {
    const hasFiles = listPackDirectories(offlineLake).every(directory => directories.includes(directory))
    const hasLake = lakeRepository.listLakes().some(({ id }) => id === offlineLake.lakeId)
    if (offlineLake.version !== PACK_FORMAT_VERSION || !hasFiles || !hasLake) {
      invalidatePack(dependencies, offlineLake.lakeId)
    }
  }
  deleteUnusedPackFiles(dependencies)
}

/** Replaces the lake's pack, if it has one, with a failure that asks for a new download. */
export function invalidatePack(
  { offlineLakeRepository }: Pick<PackStorageDependencies, 'offlineLakeRepository'>,
  lakeId: string
): void {
  if (offlineLakeRepository.getOfflineLake(lakeId)) {
    offlineLakeRepository.saveFailure(lakeId, 'filesMissing')
    offlineLakeRepository.removeOfflineLake(lakeId)
  }
}

/** Deletes each directory that neither a saved pack nor a running download refers to. */
export function deleteUnusedPackFiles({
  offlineLakeRepository,
  packDownloadRepository,
  packStorage
}: PackStorageDependencies): void {
  const usedDirectories = [
    ...offlineLakeRepository.listOfflineLakes().flatMap(listPackDirectories),
    ...packDownloadRepository.listDownloads().flatMap(download => [download.dataDirectory, download.tileDirectory])
  ]

  for (const directory of difference(packStorage.listDirectories(), usedDirectories)) {
    packStorage.deleteDirectory(directory)
  }
}

function listPackDirectories({ dataDirectory, tiles }: OfflineLake): string[] {
  return compact([dataDirectory, tiles?.directory])
}
