import { DownloadSearchScreen } from '@features/OfflineLakes/DownloadSearchScreen'
import { OfflineLakesScreen } from '@features/OfflineLakes/OfflineLakesScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function OfflineLakesRoute(): ReactNode {
  const { step } = useLocalSearchParams<{ step?: string }>()

  return step === 'search' ? <DownloadSearchScreen /> : <OfflineLakesScreen />
}
