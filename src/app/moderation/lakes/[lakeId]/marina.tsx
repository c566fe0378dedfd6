import { MarinaEditorScreen } from '@features/Curation/Marinas/MarinaEditorScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function MarinaEditorRoute(): ReactNode {
  const { marinaId } = useLocalSearchParams<{ marinaId?: string }>()

  return <MarinaEditorScreen marinaId={marinaId} />
}
