import { useStackScreenOptions } from '@features/Shell/useStackScreenOptions'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

export default function ModerationLayout(): ReactNode {
  return <Stack screenOptions={useStackScreenOptions()} />
}
