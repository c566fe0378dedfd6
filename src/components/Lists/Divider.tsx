import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function Divider(): ReactNode {
  const { colors } = useTheme()

  return <View style={{ backgroundColor: colors.border, height: 1 }} />
}
