import { CatchDetailScreen } from '@features/Catches/CatchDetailScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function CatchDetailRoute(): ReactNode {
  const { catchId } = useLocalSearchParams<{ catchId: string }>()

  return <CatchDetailScreen catchId={catchId} />
}
