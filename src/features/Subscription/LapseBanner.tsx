import { Banner } from '@components/States/Banner'
import { formatSubscriptionTerm } from '@domain/formatting/formatSubscription'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useProAccess } from '@hooks/useProAccess'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

export function LapseBanner(): ReactNode {
  const { subscriptionStore } = useDependencies()
  const { subscription } = useStore(subscriptionStore)
  const { proStatus } = useProAccess()
  const now = useNow()
  if (!subscription || proStatus !== 'lapsed') {
    return null
  }

  return <Banner icon={Info} title={formatSubscriptionTerm(subscription, proStatus, now)} tone="info" />
}
