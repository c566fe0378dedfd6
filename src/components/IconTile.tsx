import { RADIUS } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TONE_COLORS, type Tone } from './States/tones'

type IconTileProps = { icon: LucideIcon; tone?: Tone }

export function IconTile({ icon: Icon, tone = 'info' }: IconTileProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon color={colors[foreground]} size={24} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: RADIUS.control, height: 46, justifyContent: 'center', width: 46 }
})
