import { MarinaScreen } from '@features/Marinas/MarinaScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function MarinaRoute(): ReactNode {
  const { lakeId, marinaId } = useLocalSearchParams<{ lakeId: string; marinaId: string }>()

  return <MarinaScreen lakeId={lakeId} marinaId={marinaId} />
}
