import { DocumentScreen } from '@features/Documents/DocumentScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function DocumentRoute(): ReactNode {
  const { documentName } = useLocalSearchParams<{ documentName: string }>()

  return <DocumentScreen documentName={documentName} />
}
