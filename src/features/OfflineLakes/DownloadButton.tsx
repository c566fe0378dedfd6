import { Button } from '@components/Buttons/Button'
import { Banner } from '@components/States/Banner'
import { getLakeQueryKey, MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { getErrorMessage } from '@domain/entities/RequestError'
import { formatPackSize } from '@domain/formatting/formatOfflineLake'
import { useSubscriptionRecheck } from '@features/Subscription/hooks/useSubscriptionRecheck'
import { useDependencies } from '@hooks/useDependencies'
import { useQuery } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'

type DownloadButtonProps = { lakeId: string; onPress: () => void }

/** Offers the download once its size is known. Needs Pro. */
export function DownloadButton({ lakeId, onPress }: DownloadButtonProps): ReactNode {
  const { packApi } = useDependencies()
  const query = useQuery({
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: ({ signal }) => packApi.fetchManifest(lakeId, signal),
    queryKey: [...getLakeQueryKey(lakeId), 'packManifest']
  })
  useSubscriptionRecheck(query.error)

  if (query.data) {
    const label = `Download · about ${formatPackSize(query.data.estimatedSizeBytes)}`

    return <Button icon={Download} label={label} onPress={onPress} />
  }

  return query.error ? (
    <Banner
      action={{ label: 'Retry', onPress: query.refetch }}
      icon={CloudOff}
      title={getErrorMessage(query.error)}
      tone="info"
    />
  ) : (
    <Button isLoading label="Checking the size…" onPress={onPress} />
  )
}
