import { CurationLayout } from '@features/Curation/CurationLayout'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function CurationLayoutRoute(): ReactNode {
  const { lakeId } = useLocalSearchParams<{ lakeId: string }>()

  return <CurationLayout lakeId={lakeId} />
}
