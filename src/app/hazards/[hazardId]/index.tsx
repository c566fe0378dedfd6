import { HazardDetailScreen } from '@features/Hazards/Detail/HazardDetailScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function HazardDetailRoute(): ReactNode {
  const { hazardId } = useLocalSearchParams<{ hazardId: string }>()

  return <HazardDetailScreen hazardId={hazardId} />
}
