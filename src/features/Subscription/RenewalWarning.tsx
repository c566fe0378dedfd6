import { Banner } from '@components/States/Banner'
import { isRenewing } from '@domain/entities/Subscription'
import { useDependencies } from '@hooks/useDependencies'
import { router } from 'expo-router'
import CreditCard from 'lucide-react-native/icons/credit-card'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

export function RenewalWarning(): ReactNode {
  const { subscriptionStore } = useDependencies()
  const { subscription } = useStore(subscriptionStore)
  if (!isRenewing(subscription)) {
    return null
  }

  return (
    <Banner
      action={{ label: 'Manage', onPress: () => router.navigate('/subscription') }}
      description="Deleting your account doesn’t cancel it. Cancel it first to stop the charges."
      icon={CreditCard}
      title="Your Pro subscription still renews"
      tone="warning"
    />
  )
}
