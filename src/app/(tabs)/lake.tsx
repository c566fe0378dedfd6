import { LakeHomeScreen } from '@features/LakeHome/LakeHomeScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function LakeRoute(): ReactNode {
  const { tab } = useLocalSearchParams<{ tab?: string }>()

  return <LakeHomeScreen tabName={tab} />
}
