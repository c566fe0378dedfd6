import { EditCatchScreen } from '@features/Catches/Form/EditCatchScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function EditCatchRoute(): ReactNode {
  const { catchId } = useLocalSearchParams<{ catchId: string }>()

  return <EditCatchScreen catchId={catchId} />
}
