import { STACK_OPTIONS } from '@features/Shell/stackOptions'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

export default function ModerationLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />
}
