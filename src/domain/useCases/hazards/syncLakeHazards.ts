import type { Hazard, HazardDelta } from '@domain/entities/Hazard'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'

export type SyncLakeHazardsDependencies = {
  fetchHazardDelta: (sinceRevision: number) => Promise<HazardDelta>
  hazardRepository: HazardRepository
  now: () => Date
}

type SyncCursor = Pick<LakeSyncState, 'revision' | 'syncEpoch'>

type Changes = SyncCursor & { hazardsById: Map<string, Hazard>; isFullReload: boolean; removedIds: string[] }

/** Stores the changes only after their last page arrives, so an interrupted sync never leaves part of a lake. */
export async function syncLakeHazards(
  { fetchHazardDelta, hazardRepository, now }: SyncLakeHazardsDependencies,
  lakeId: string
): Promise<void> {
  const changes = await fetchChanges(fetchHazardDelta, hazardRepository.getSyncState(lakeId))
  const obsoleteIds = changes.isFullReload
    ? hazardRepository.listHazards(lakeId).map(hazard => hazard.id)
    : changes.removedIds
  const syncState = { revision: changes.revision, syncedAt: now().toISOString(), syncEpoch: changes.syncEpoch }

  // The revision is saved last: after a crash between the two writes, the same changes are fetched again.
  hazardRepository.saveChanges(lakeId, {
    hazards: [...changes.hazardsById.values()],
    removedIds: obsoleteIds.filter(id => !changes.hazardsById.has(id))
  })
  hazardRepository.saveSyncState(lakeId, syncState)
}

async function fetchChanges(
  fetchHazardDelta: SyncLakeHazardsDependencies['fetchHazardDelta'],
  storedCursor: SyncCursor | undefined
): Promise<Changes> {
  const hazardsById = new Map<string, Hazard>()
  const removedIds: string[] = []
  let cursor = storedCursor

  while (true) {
    const page = await fetchHazardDelta(cursor?.revision ?? 0)
    // After a database restore, the server's revisions no longer continue the cursor's.
    if (cursor && (page.syncEpoch !== cursor.syncEpoch || page.revision < cursor.revision)) {
      return fetchChanges(fetchHazardDelta, undefined)
    }

    for (const id of page.removedIds) {
      hazardsById.delete(id)
      removedIds.push(id)
    }
    for (const hazard of page.items) {
      hazardsById.set(hazard.id, hazard)
    }

    cursor = { revision: page.revision, syncEpoch: page.syncEpoch }
    if (page.nextCursor === null) {
      return { ...cursor, hazardsById, isFullReload: !storedCursor, removedIds }
    }
  }
}
