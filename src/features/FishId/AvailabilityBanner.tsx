import { Banner } from '@components/States/Banner'
import { useIsOnline } from '@hooks/useIsOnline'
import { useProAccess } from '@hooks/useProAccess'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useFishIdQuota } from './hooks/useFishIds'

/** Says in advance why an identification would not go through. */
export function AvailabilityBanner(): ReactNode {
  const isOnline = useIsOnline()
  const quota = useFishIdQuota()
  const { openPaywall } = useProAccess()

  if (!isOnline) {
    return (
      <Banner description="You can still log the catch." icon={CloudOff} title="Fish ID needs a signal" tone="info" />
    )
  }

  return (
    quota?.remaining === 0 && (
      <Banner
        action={quota.isPro ? undefined : { label: 'Get Pro', onPress: () => openPaywall('fishId') }}
        description="Your quota resets on the 1st."
        icon={quota.isPro ? Clock : Lock}
        title={`You’ve used all ${quota.limit} IDs this month`}
        tone="info"
      />
    )
  )
}
