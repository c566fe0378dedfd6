import { PACK_FORMAT_VERSION } from '@domain/entities/OfflineLake'
import type { LakeRepository } from '@domain/repositories/LakeRepository'
import { deleteUnusedPackFiles, listPackDirectories, type PackStorageDependencies } from './deleteUnusedPackFiles'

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
