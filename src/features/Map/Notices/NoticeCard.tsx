import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { TONE_COLORS, type Tone } from '@components/States/tones'
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName } from '@constants/theme'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useTheme } from '@hooks/useTheme'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { MapNotice } from './MapNotice'

type NoticeCardProps = {
  accessibilityLabel: string
  /** Takes the place of the chevron. */
  actionLabel?: string
  notices: MapNotice[]
  onPress: () => void
  tone: Tone
}

/** One button over the map, with a line for each notice. */
export function NoticeCard({ accessibilityLabel, actionLabel, notices, onPress, tone }: NoticeCardProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]
  const isNarrow = useIsNarrowWindow()

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={[styles.card, { backgroundColor: colors[background] }]}>
        <View style={styles.lines}>
          {notices.map(notice => (
            <NoticeLine color={foreground} key={notice.title} notice={notice} />
          ))}
        </View>
        {actionLabel && (
          <AppText color={foreground} isCompact variant="captionStrong">
            {actionLabel}
          </AppText>
        )}
        {/* On a narrow phone the chevron would wrap the longest titles. */}
        {!actionLabel && !isNarrow && <ChevronRight color={colors[foreground]} size={18} />}
      </View>
    </Touchable>
  )
}

type NoticeLineProps = { color: ColorName; notice: MapNotice }

function NoticeLine({ color, notice: { icon: Icon, suffix, title } }: NoticeLineProps): ReactNode {
  const { colors } = useTheme()
  useAnnouncement(title)

  return (
    <View style={styles.line}>
      <Icon color={colors[color]} size={16} />
      <View style={styles.text}>
        <AppText color={color} isCompact variant="captionStrong">
          {title}
        </AppText>
        {suffix ? (
          <AppText color={color} isCompact variant="footnote">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE - SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  lines: { flex: 1, gap: SPACING.xs },
  text: {
    alignItems: 'baseline',
    columnGap: SPACING.xs,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  },
  // The space above the card is padding, so that it counts towards the touch target.
  touchTarget: { paddingTop: SPACING.sm }
})
