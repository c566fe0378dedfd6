import { Banner } from '@components/States/Banner'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { useIsOnline } from '@hooks/useIsOnline'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'

type RequestBannerProps = { error: Error | null }

/** Says why a request failed or, while offline, that it would fail. */
export function RequestBanner({ error }: RequestBannerProps): ReactNode {
  const isOnline = useIsOnline()

  return isOnline || error ? (
    <ErrorBanner error={error} />
  ) : (
    <Banner icon={CloudOff} title="Offline – changing a lake needs a connection" tone="info" />
  )
}
