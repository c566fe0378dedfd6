import { Banner } from '@components/States/Banner'
import { MAX_OFFLINE_LAKE_COUNT } from '@domain/entities/OfflineLake'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

export const LIMIT_MESSAGE = 'Remove a lake first'

export function LimitBanner(): ReactNode {
  return (
    <Banner
      description={`You can keep ${MAX_OFFLINE_LAKE_COUNT} lakes offline at a time.`}
      icon={Info}
      title={LIMIT_MESSAGE}
      tone="info"
    />
  )
}
