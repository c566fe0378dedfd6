import { ListRow } from '@components/Lists/ListRow'
import { Badge, type BadgeProps } from '@components/States/Badge'
import { isPackStale } from '@domain/entities/OfflineLake'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { router } from 'expo-router'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

type OfflineLakesRowProps = { onNavigate?: () => void }

export function OfflineLakesRow({ onNavigate }: OfflineLakesRowProps): ReactNode {
  const badge = useStatusBadge()

  function openOfflineLakes(): void {
    onNavigate?.()
    router.navigate('/offline-lakes')
  }

  return (
    <ListRow
      badge={badge && <Badge {...badge} />}
      icon={CloudDownload}
      label="Offline lakes"
      onPress={openOfflineLakes}
    />
  )
}

function useStatusBadge(): BadgeProps | null {
  const { offlineLakeRepository, packDownloadRepository } = useDependencies()
  const now = useNow()
  const isDownloading = useStore(packDownloadRepository, state => Object.keys(state.downloadsByLakeId).length > 0)
  const { failuresByLakeId, offlineLakesById } = useStore(offlineLakeRepository)
  const offlineLakes = Object.values(offlineLakesById)
  const failureCount = Object.keys(failuresByLakeId).length
  const staleCount = offlineLakes.filter(offlineLake => isPackStale(offlineLake, now)).length

  if (isDownloading) {
    return { label: 'Downloading', tone: 'info' }
  }
  if (failureCount > 0) {
    return { label: `${failureCount} stopped`, tone: 'danger' }
  }
  if (staleCount > 0) {
    return { label: `${staleCount} stale`, tone: 'warning' }
  }

  return offlineLakes.length > 0 ? { label: `${offlineLakes.length} saved`, tone: 'neutral' } : null
}
