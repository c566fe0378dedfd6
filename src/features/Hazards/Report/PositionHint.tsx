import { AppText } from '@components/AppText'
import { TONE_COLORS } from '@components/States/tones'
import { FLOATING_SHADOW, RADIUS, SPACING, type ColorName } from '@constants/theme'
import type { PositionSource } from '@domain/entities/HazardDraft'
import type { DistanceUnit } from '@domain/entities/Settings'
import { formatDistance } from '@domain/formatting/formatDistance'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Move from 'lucide-react-native/icons/move'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type Hint = { background: ColorName; foreground: ColorName; icon: LucideIcon; text: string }

type PositionHintProps = { errorMessage: string | undefined; source: PositionSource }

/** Floats over the map, and says where the pin's position comes from or why it is refused. */
export function PositionHint({ errorMessage, source }: PositionHintProps): ReactNode {
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const { background, foreground, icon: Icon, text } = getHint(source, errorMessage, distanceUnit)
  useAnnouncement(errorMessage)

  return (
    <View accessible style={[styles.hint, { backgroundColor: colors[background] }]}>
      <Icon color={colors[foreground]} size={16} />
      <AppText color={foreground} isCompact style={styles.hintText} variant="captionStrong">
        {text}
      </AppText>
    </View>
  )
}

function getHint(source: PositionSource, errorMessage: string | undefined, distanceUnit: DistanceUnit): Hint {
  if (errorMessage) {
    return { background: 'danger', foreground: 'onDanger', icon: TriangleAlert, text: errorMessage }
  }

  switch (source.kind) {
    case 'gps': {
      const text = `GPS ±${formatDistance(source.accuracyMeters, distanceUnit)} · tap or drag to adjust`

      return { background: 'surface', foreground: 'text', icon: LocateFixed, text }
    }
    case 'manual':
      return { background: 'surface', foreground: 'text', icon: Move, text: 'Tap the map or drag the pin to adjust' }
    case 'unreliable':
      return { ...TONE_COLORS.warning, icon: TriangleAlert, text: 'Weak GPS signal · check the pin' }
    case 'mapCenter':
      return { ...TONE_COLORS.warning, icon: Move, text: 'Tap the map where the hazard is' }
  }
}

const styles = StyleSheet.create({
  // At the top, because the bottom left corner holds Google's logo.
  hint: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: 6,
    left: SPACING.lg,
    maxWidth: '90%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    pointerEvents: 'none',
    position: 'absolute',
    top: SPACING.md
  },
  hintText: { flexShrink: 1 }
})
