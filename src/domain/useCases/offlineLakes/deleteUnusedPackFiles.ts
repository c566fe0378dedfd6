import type { OfflineLake } from '@domain/entities/OfflineLake'
import type { OfflineLakeRepository, PackDownloadRepository } from '@domain/repositories/OfflineLakeRepository'
import type { PackStorage } from '@domain/services/PackStorage'
import compact from 'lodash/compact'
import difference from 'lodash/difference'

export type PackStorageDependencies = {
  offlineLakeRepository: OfflineLakeRepository
  packDownloadRepository: PackDownloadRepository
  packStorage: PackStorage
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

export function listPackDirectories({ dataDirectory, tiles }: OfflineLake): string[] {
  return compact([dataDirectory, tiles?.directory])
}
