import { RecentFishIdScreen } from '@features/FishId/RecentFishIdScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function RecentFishIdRoute(): ReactNode {
  const { fishIdId } = useLocalSearchParams<{ fishIdId: string }>()

  return <RecentFishIdScreen fishIdId={fishIdId} />
}
