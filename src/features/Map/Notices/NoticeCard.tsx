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
  notices: MapNotice[]
  onPress: () => void
  tone: Tone
  trailingText: string | undefined
}

/** One button over the map, with a line for each notice. */
export function NoticeCard({ accessibilityLabel, notices, onPress, tone, trailingText }: NoticeCardProps): ReactNode {
  const { colors } = useTheme()
  const { background, foreground } = TONE_COLORS[tone]
  // On a narrow phone the chevron would wrap the longest titles.
  const hasChevron = !useIsNarrowWindow()

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={[styles.row, styles.card, { backgroundColor: colors[background] }]}>
        <View style={styles.lines}>
          {notices.map(notice => (
            <NoticeLine color={foreground} key={notice.title} notice={notice} />
          ))}
        </View>
        {trailingText && (
          <AppText color={foreground} isCompact variant="captionStrong">
            {trailingText}
          </AppText>
        )}
        {hasChevron && <ChevronRight color={colors[foreground]} size={16} style={styles.chevron} />}
      </View>
    </Touchable>
  )
}

type NoticeLineProps = { color: ColorName; notice: MapNotice }

function NoticeLine({ color, notice: { icon: Icon, shortAge, title } }: NoticeLineProps): ReactNode {
  const { colors } = useTheme()
  useAnnouncement(title)

  return (
    <View style={styles.row}>
      <Icon color={colors[color]} size={18} />
      <AppText color={color} isCompact style={styles.title} variant="captionStrong">
        {title}
      </AppText>
      {shortAge && (
        <AppText color={color} isCompact style={styles.age} variant="footnote">
          {shortAge} old
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  age: { flexShrink: 0 },
  card: {
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
    minHeight: TOUCH_TARGET_SIZE - SPACING.sm,
    padding: SPACING.sm
  },
  chevron: { marginLeft: -SPACING.xs },
  lines: { flexShrink: 1, gap: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flexShrink: 1 },
  // The space above the card is padding, so that it counts towards the touch target.
  touchTarget: { alignSelf: 'flex-start', maxWidth: '100%', paddingTop: SPACING.sm }
})
