import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import { hasLastFetchFailed } from '@utils/queryState'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { Banner } from './Banner'

type StaleDataBannerProps = {
  query: { dataUpdatedAt: number; errorUpdatedAt: number; refetch: () => unknown }
  style?: StyleProp<ViewStyle>
}

/** Gives the age of cached data from a failed refresh until the next successful one. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): ReactNode {
  const now = useNow()
  if (!hasLastFetchFailed(query)) {
    return null
  }

  return (
    <Banner
      action={{ label: 'Retry', onPress: query.refetch }}
      description={
        query.dataUpdatedAt > 0 ? `Last updated ${formatAge(query.dataUpdatedAt, now)}` : 'Showing what’s on this phone'
      }
      icon={CloudOff}
      style={style}
      title="Couldn’t refresh"
      tone="warning"
    />
  )
}
