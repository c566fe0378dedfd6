import type { Hazard } from '@domain/entities/Hazard'
import type { HazardRepository } from '@domain/repositories/HazardRepository'

type SaveUploadResultDependencies = { hazardRepository: HazardRepository }

/**
 * Stores the server's response to a write, so the map is right between the upload and the next sync. `hazard` is null
 * when the server no longer shows it.
 */
export function saveUploadResult(
  { hazardRepository }: SaveUploadResultDependencies,
  hazardId: string,
  hazard: Hazard | null
): void {
  const visibleHazard = hazard?.status === 'hidden' ? null : hazard

  for (const lakeId of hazardRepository.findLakeIdsOfHazard(hazardId)) {
    if (lakeId !== visibleHazard?.lakeId) {
      hazardRepository.saveChanges(lakeId, { hazards: [], removedIds: [hazardId] })
    }
  }

  // A sync past this revision has stored the same or a later state, which may be a removal.
  if (visibleHazard && visibleHazard.revision > (hazardRepository.getSyncState(visibleHazard.lakeId)?.revision ?? 0)) {
    hazardRepository.saveChanges(visibleHazard.lakeId, { hazards: [visibleHazard], removedIds: [] })
  }
}
