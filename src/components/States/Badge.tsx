import { SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { TONE_COLORS, type Tone } from './tones'

export type BadgeProps = { icon?: LucideIcon; label: string; tone: Tone }

export function Badge({ icon: Icon, label, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon && <Icon color={colors[foreground]} size={16} />}
      <AppText color={foreground} isCompact variant="captionStrong">
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 6,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs
  }
})
