import { deleteUnusedPackFiles, type PackStorageDependencies } from './deleteUnusedPackFiles'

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
