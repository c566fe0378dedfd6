import type { ApiSchemas } from '@/types/api'
import type { Catch } from '@domain/entities/Catch'
import type { CatchRepository } from '@domain/repositories/CatchRepository'
import uniqBy from 'lodash/uniqBy'

type SyncCatchesDependencies = {
  catchRepository: CatchRepository
  fetchCatchPage: (cursor: string | undefined) => Promise<ApiSchemas['CatchPage']>
  fetchLogVersion: () => Promise<string>
  now: () => Date
}

/** Downloads the whole log unless the stored one has the server's version. A failed download changes nothing. */
export async function syncCatches(dependencies: SyncCatchesDependencies): Promise<void> {
  const { catchRepository, fetchLogVersion, now } = dependencies
  const storedCatches = catchRepository.listCatches()
  const storedVersion = catchRepository.getVersion()
  if (storedVersion !== null && storedVersion === (await fetchLogVersion())) {
    return catchRepository.markSynced(storedVersion, now())
  }

  const { catches, version } = await downloadLog(dependencies)
  // An upload that was confirmed during the download can be missing from its pages.
  if (catchRepository.listCatches() !== storedCatches) {
    return syncCatches(dependencies)
  }

  // A catch whose time is edited during the download can be on two pages.
  catchRepository.saveChanges({ records: uniqBy(catches, 'id'), removedIds: storedCatches.map(({ id }) => id) })
  catchRepository.markSynced(version, now())
}

/** Returns the first page's version, so a change between two pages causes another download at the next sync. */
async function downloadLog({
  fetchCatchPage
}: SyncCatchesDependencies): Promise<{ catches: Catch[]; version: string }> {
  let page = await fetchCatchPage(undefined)
  const log = { catches: [...page.items], version: page.version }
  while (page.nextCursor) {
    page = await fetchCatchPage(page.nextCursor)
    log.catches.push(...page.items)
  }

  return log
}
