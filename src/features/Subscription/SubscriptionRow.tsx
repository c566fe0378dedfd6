import { ListRow } from '@components/Lists/ListRow'
import { Badge, type BadgeProps } from '@components/States/Badge'
import type { ProStatus } from '@domain/entities/Subscription'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { router } from 'expo-router'
import Gem from 'lucide-react-native/icons/gem'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

const BADGES: Record<ProStatus | 'pastDue', BadgeProps> = {
  free: { label: 'Upgrade', tone: 'info' },
  lapsed: { label: 'Ended', tone: 'neutral' },
  pastDue: { label: 'Payment due', tone: 'warning' },
  pro: { label: 'Active', tone: 'success' }
}

export function SubscriptionRow(): ReactNode {
  const { subscriptionStore } = useDependencies()
  const isPastDue = useStore(subscriptionStore, state => state.subscription?.status === 'past_due')
  const { openPaywall, proStatus } = useProAccess()

  return (
    <ListRow
      badge={<Badge {...BADGES[isPastDue ? 'pastDue' : proStatus]} />}
      icon={Gem}
      label="Covewatch Pro"
      onPress={() => (proStatus === 'free' ? openPaywall() : router.navigate('/subscription'))}
    />
  )
}
