import { SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { TONE_COLORS, type Tone } from './tones'

export type BadgeProps = { label: string; tone: Tone }

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText color={foreground} maxFontSizeMultiplier={1.3} variant="captionStrong">
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs }
})
