import type { Hazard } from '@domain/entities/Hazard'

export type LakeSyncState = { revision: number; syncedAt: string; syncEpoch: string }

export type HazardRepository = {
  /** Searches the loaded lakes only. */
  findLakeIdsOfHazard: (hazardId: string) => string[]
  getSyncState: (lakeId: string) => LakeSyncState | undefined
  listHazards: (lakeId: string) => Hazard[]
  saveChanges: (lakeId: string, changes: { hazards: Hazard[]; removedIds: string[] }) => void
  saveSyncState: (lakeId: string, syncState: LakeSyncState) => void
}
