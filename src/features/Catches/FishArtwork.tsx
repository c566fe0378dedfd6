import { useTheme } from '@hooks/useTheme'
import Fish from 'lucide-react-native/icons/fish'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { WaterBackground } from './WaterBackground'

export type FishArtworkProps = { iconSize: number; style: StyleProp<ViewStyle> }

export function FishArtwork({ iconSize, style }: FishArtworkProps): ReactNode {
  const { colors } = useTheme()

  return (
    <WaterBackground style={style}>
      <Fish color={colors.primary} size={iconSize} strokeWidth={1.25} />
    </WaterBackground>
  )
}
