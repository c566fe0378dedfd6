import type { HazardDelta } from '@domain/entities/Hazard'
import type { HazardRepository, LakeSyncState } from '@domain/repositories/HazardRepository'
import difference from 'lodash/difference'

type SyncLakeHazardsDependencies = {
  fetchHazardDelta: (sinceRevision: number) => Promise<HazardDelta>
  hazardRepository: HazardRepository
  now: () => Date
}

/** Stores each page as it arrives, so a sync that a weak signal interrupts continues where it stopped. */
export async function syncLakeHazards(dependencies: SyncLakeHazardsDependencies, lakeId: string): Promise<void> {
  const { fetchHazardDelta, hazardRepository } = dependencies
  let syncState = hazardRepository.getSyncState(lakeId) ?? getReloadState(hazardRepository, lakeId)

  while (true) {
    const page = await fetchHazardDelta(syncState.revision)
    // After a database restore, the server's revisions no longer continue the stored one.
    if (syncState.revision > 0 && (page.syncEpoch !== syncState.syncEpoch || page.revision < syncState.revision)) {
      syncState = getReloadState(hazardRepository, lakeId)
      continue
    }

    syncState = savePage(dependencies, lakeId, syncState, page)
    if (page.nextCursor === null) {
      return
    }
  }
}

function getReloadState(hazardRepository: HazardRepository, lakeId: string): LakeSyncState {
  return {
    revision: 0,
    syncedAt: hazardRepository.getSyncState(lakeId)?.syncedAt ?? null,
    syncEpoch: null,
    unconfirmedIds: hazardRepository.listHazards(lakeId).map(hazard => hazard.id)
  }
}

function savePage(
  { hazardRepository, now }: SyncLakeHazardsDependencies,
  lakeId: string,
  previousState: LakeSyncState,
  page: HazardDelta
): LakeSyncState {
  const isLastPage = page.nextCursor === null
  const pageIds = page.items.map(hazard => hazard.id)
  const unconfirmedIds = difference(previousState.unconfirmedIds, pageIds)
  // An upload that finished while the page was in transit has stored a later state than the page's.
  const laterIds = difference(
    hazardRepository
      .listHazards(lakeId)
      .filter(hazard => hazard.revision > page.revision)
      .map(hazard => hazard.id),
    previousState.unconfirmedIds
  )
  const syncState = {
    revision: page.revision,
    syncedAt: isLastPage ? now().toISOString() : previousState.syncedAt,
    syncEpoch: page.syncEpoch,
    unconfirmedIds: isLastPage ? [] : unconfirmedIds
  }

  // The revision is saved last: after a crash between the two writes, the same page is fetched again.
  hazardRepository.saveChanges(lakeId, {
    hazards: page.items.filter(hazard => !laterIds.includes(hazard.id)),
    removedIds: difference(page.removedIds, laterIds).concat(isLastPage ? unconfirmedIds : [])
  })
  hazardRepository.saveSyncState(lakeId, syncState)

  return syncState
}
