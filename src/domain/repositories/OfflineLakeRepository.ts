import type { OfflineLake, PackDownload, PackFailure } from '@domain/entities/OfflineLake'

export type OfflineLakeRepository = {
  clearFailure: (lakeId: string) => void
  getOfflineLake: (lakeId: string) => OfflineLake | undefined
  listOfflineLakes: () => OfflineLake[]
  removeOfflineLake: (lakeId: string) => void
  saveFailure: (lakeId: string, failure: PackFailure) => void
  /** Replaces the lake's previous pack and clears its failure, in one write. */
  saveOfflineLake: (offlineLake: OfflineLake) => void
}

/** The running downloads, which end with the app. */
export type PackDownloadRepository = {
  getDownload: (lakeId: string) => PackDownload | undefined
  listDownloads: () => PackDownload[]
  removeDownload: (lakeId: string) => void
  saveDownload: (download: PackDownload) => void
}
