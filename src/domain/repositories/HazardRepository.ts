import type { Hazard } from '@domain/entities/Hazard'

export type LakeSyncState = {
  revision: number
  /** When a sync last reached its final page. */
  syncedAt: string | null
  syncEpoch: string | null
  /** During a full reload, the stored hazards that no page has contained yet. The final page removes them. */
  unconfirmedIds: string[]
}

export type HazardRepository = {
  /** Searches the loaded lakes only. */
  findLakeIdsOfHazard: (hazardId: string) => string[]
  getSyncState: (lakeId: string) => LakeSyncState | undefined
  listHazards: (lakeId: string) => Hazard[]
  saveChanges: (lakeId: string, changes: { hazards: Hazard[]; removedIds: string[] }) => void
  saveSyncState: (lakeId: string, syncState: LakeSyncState) => void
}
