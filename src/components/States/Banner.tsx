import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { Row } from '../Layout/Row'
import { TONE_COLORS, type Tone } from './tones'

// In a narrow window, a longer action leaves the text too little room beside it.
const MAX_INLINE_LABEL_LENGTH = 8

export type BannerProps = {
  action?: { label: string; onPress: () => void }
  description?: string
  icon: LucideIcon
  /** Limits the font scale, for a banner that covers a map. */
  isCompact?: boolean
  style?: StyleProp<ViewStyle>
  title: string
  tone: Tone
}

export function Banner({ action, description, icon: Icon, isCompact, style, title, tone }: BannerProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]
  const isActionTooWide = useIsNarrowWindow() && (action?.label.length ?? 0) > MAX_INLINE_LABEL_LENGTH
  const isStacked = (useIsLargeText() || isActionTooWide) && !isCompact
  useAnnouncement(title)

  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} style={[styles.action, isStacked && styles.stackedAction]}>
      <AppText
        color={foreground}
        isCompact={isCompact}
        style={isStacked && styles.underlined}
        variant={isStacked ? 'captionStrong' : 'bodyStrong'}
      >
        {action.label}
      </AppText>
    </Touchable>
  )

  return (
    <Row
      leading={<Icon color={colors[foreground]} size={22} />}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
      trailing={!isStacked && actionButton}
    >
      <View accessible role="alert" style={styles.text}>
        <AppText color={foreground} isCompact={isCompact} variant="captionStrong">
          {title}
        </AppText>
        {description && (
          <AppText color={foreground} isCompact={isCompact} variant="caption">
            {description}
          </AppText>
        )}
      </View>
      {isStacked && actionButton}
    </Row>
  )
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  banner: { borderRadius: RADIUS.control, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  stackedAction: { alignSelf: 'flex-start', marginBottom: SPACING.sm, marginTop: -SPACING.sm },
  text: { paddingVertical: SPACING.sm },
  underlined: { textDecorationLine: 'underline' }
})
