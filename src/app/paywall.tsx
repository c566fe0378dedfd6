import { PRO_FEATURES } from '@domain/entities/Subscription'
import { PaywallScreen } from '@features/Subscription/PaywallScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>()

  return <PaywallScreen feature={PRO_FEATURES.find(name => name === feature)} />
}
