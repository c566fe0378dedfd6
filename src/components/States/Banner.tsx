import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { Row } from '../Layout/Row'
import { TONE_COLORS, type Tone } from './tones'

export type BannerProps = {
  action?: { label: string; onPress: () => void }
  description?: string
  icon: LucideIcon
  style?: StyleProp<ViewStyle>
  title: string
  tone: Tone
}

export function Banner({ action, description, icon: Icon, style, title, tone }: BannerProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]
  useAnnouncement(title)

  return (
    <Row
      leading={<Icon color={colors[foreground]} size={22} />}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
      trailing={
        action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText color={foreground} variant="bodyStrong">
              {action.label}
            </AppText>
          </Touchable>
        )
      }
    >
      <View accessible role="alert" style={styles.text}>
        <AppText color={foreground} variant="captionStrong">
          {title}
        </AppText>
        {description && (
          <AppText color={foreground} variant="caption">
            {description}
          </AppText>
        )}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  banner: { borderRadius: RADIUS.control, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  text: { paddingVertical: SPACING.sm }
})
