import type { HazardDelta } from '@domain/entities/Hazard'
import {
  CONTOURS_FILE_NAME,
  PackError,
  RESPONSES_FILE_NAME,
  type OfflineLake,
  type PackData
} from '@domain/entities/OfflineLake'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'
import type { LakeRepository } from '@domain/repositories/LakeRepository'
import type { PackStorage } from '@domain/services/PackStorage'
import { syncLakeHazards } from '../hazards/syncLakeHazards'

export type InstallPackDependencies = {
  hazardRepository: HazardRepository
  lakeRepository: LakeRepository
  packStorage: PackStorage
}

/**
 * Splits the downloaded data document. The lake, boundary and hazards move to their stores, so that no later read of
 * the pack parses them again.
 */
export async function installPack(
  { hazardRepository, lakeRepository, packStorage }: InstallPackDependencies,
  { dataDirectory, downloadedAt, lakeId, version }: OfflineLake
): Promise<void> {
  const data: PackData = JSON.parse(packStorage.readText(dataDirectory, RESPONSES_FILE_NAME))
  const { boundary, contours, formatVersion, hazards, lake, ...responses } = data
  if (formatVersion !== version) {
    throw new PackError('appOutdated')
  }

  packStorage.writeText(dataDirectory, RESPONSES_FILE_NAME, JSON.stringify(responses))
  packStorage.writeText(dataDirectory, CONTOURS_FILE_NAME, JSON.stringify(contours))

  lakeRepository.saveLakes([lake])
  if (boundary.version >= (lakeRepository.getBoundary(lakeId)?.version ?? 0)) {
    lakeRepository.saveBoundary(lakeId, boundary)
  }

  const syncState = hazardRepository.getSyncState(lakeId)
  if (!syncState || !isSyncStateNewer(syncState, hazards, downloadedAt)) {
    // `hazards` has every change since revision 0, so it answers a request from any revision.
    const fetchHazardDelta = async () => hazards
    await syncLakeHazards({ fetchHazardDelta, hazardRepository, now: () => new Date(downloadedAt) }, lakeId)
  }
}

function isSyncStateNewer(
  { revision, syncedAt, syncEpoch }: LakeSyncState,
  delta: HazardDelta,
  requestedAt: string
): boolean {
  return (syncedAt !== null && syncedAt > requestedAt) || (syncEpoch === delta.syncEpoch && revision > delta.revision)
}
