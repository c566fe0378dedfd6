import { countOfflineLakes, MAX_OFFLINE_LAKE_COUNT, type PackState } from '@domain/entities/OfflineLake'
import { useDependencies } from '@hooks/useDependencies'
import { useStore } from 'zustand'

export function usePackState(lakeId: string): PackState {
  const { offlineLakeRepository, packDownloadRepository } = useDependencies()
  const download = useStore(packDownloadRepository, state => state.downloadsByLakeId[lakeId])
  const failure = useStore(offlineLakeRepository, state => state.failuresByLakeId[lakeId])
  const offlineLake = useStore(offlineLakeRepository, state => state.offlineLakesById[lakeId])

  // A running download is stored as interrupted, in case the app is killed.
  return { download, failure: download ? undefined : failure, offlineLake }
}

export function useOfflineLakeCount(): { isAtLimit: boolean; lakeCount: number } {
  const { offlineLakeRepository, packDownloadRepository } = useDependencies()
  const offlineLakesById = useStore(offlineLakeRepository, state => state.offlineLakesById)
  const lakeCount = useStore(packDownloadRepository, ({ downloadsByLakeId }) =>
    countOfflineLakes(Object.values(offlineLakesById), Object.values(downloadsByLakeId))
  )

  return { isAtLimit: lakeCount >= MAX_OFFLINE_LAKE_COUNT, lakeCount }
}
