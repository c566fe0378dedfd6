import type { AppDependencies } from '@/types/dependencies'
import { HAZARD_SYNC_QUERY_KEY } from '@constants/queryKeys'
import type { Lake } from '@domain/entities/Lake'
import { subscribeToLakeRevisions } from '@domain/useCases/hazards/subscribeToLakeRevisions'
import { useDependencies } from '@hooks/useDependencies'
import { useIsForeground } from '@hooks/useIsForeground'
import { useIsOnline } from '@hooks/useIsOnline'
import { useEffect } from 'react'

// The remaining lakes rely on polling.
const MAX_SOCKET_COUNT = 5

/** Syncs a lake as soon as the server announces a revision that the phone does not have. */
export function useLiveUpdates(lakes: Lake[]): void {
  const dependencies = useDependencies()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  // A string, so that the sockets stay open while the same lakes only change order.
  const joinedLakeIds = lakes
    .slice(0, MAX_SOCKET_COUNT)
    .map(lake => lake.id)
    .sort()
    .join()

  useEffect(() => {
    if (!isForeground || !isOnline || joinedLakeIds === '') {
      return undefined
    }

    const unsubscribeFunctions = joinedLakeIds.split(',').map(lakeId =>
      subscribeToLakeRevisions(dependencies, lakeId, revision => {
        if (revision !== dependencies.hazardRepository.getSyncState(lakeId)?.revision) {
          void syncToRevision(dependencies, lakeId, revision)
        }
      })
    )

    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
  }, [dependencies, isForeground, isOnline, joinedLakeIds])
}

/** A sync in progress is awaited, not restarted, so frequent events cannot starve it on a slow connection. */
async function syncToRevision(
  { hazardRepository, queryClient }: AppDependencies,
  lakeId: string,
  revision: number
): Promise<void> {
  const runSync = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey: [...HAZARD_SYNC_QUERY_KEY, lakeId] }, { cancelRefetch: false })

  await runSync()
  if (revision > (hazardRepository.getSyncState(lakeId)?.revision ?? 0)) {
    await runSync()
  }
}
