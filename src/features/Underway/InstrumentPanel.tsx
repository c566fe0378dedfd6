import { AppText } from '@components/AppText'
import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { FLOATING_SHADOW, RADIUS, REPORT_BUTTON_SIZE, SPACING, type Theme } from '@constants/theme'
import { isFixPrecise } from '@domain/entities/LocationFix'
import { formatFixAccuracy } from '@domain/formatting/formatFix'
import { formatSpeed, formatSpeedUnit, formatSpeedValue } from '@domain/formatting/formatWeather'
import { formatCourse } from '@domain/underway/formatUnderway'
import type { Track } from '@domain/underway/Track'
import { HelpButton } from '@features/Help/HelpButton'
import { useGoBack } from '@hooks/useGoBack'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useSetting } from '@hooks/useSetting'
import { useStyles, useTheme } from '@hooks/useTheme'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Voice } from './hooks/useVoice'

type InstrumentPanelProps = { onMark: (() => void) | undefined; track: Track | null; voice: Voice }

export function InstrumentPanel({ onMark, track, voice }: InstrumentPanelProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const insets = useSafeAreaInsets()
  const goBack = useGoBack()

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <View style={styles.row}>
        <Readouts track={track} />
        <IconButton
          color={voice.isMuted ? 'warning' : 'text'}
          icon={voice.isMuted ? VolumeX : Volume2}
          label={voice.isMuted ? 'Turn voice on' : 'Turn voice off'}
          onPress={voice.toggleMute}
          style={voice.isMuted ? styles.mutedButton : styles.button}
        />
        <IconButton icon={X} label="Leave Underway" onPress={goBack} style={styles.button} />
      </View>
      <View style={styles.row}>
        <HelpButton size={REPORT_BUTTON_SIZE} style={styles.button} />
        <Touchable
          disabled={!onMark}
          onPress={onMark}
          style={[styles.row, styles.markButton, !onMark && styles.disabled]}
        >
          <MapPinPlus color={colors.onReport} size={26} />
          <AppText
            adjustsFontSizeToFit
            color="onReport"
            isCompact
            numberOfLines={1}
            style={styles.markLabel}
            variant="heading"
          >
            Mark hazard here
          </AppText>
        </Touchable>
      </View>
    </View>
  )
}

function Readouts({ track }: Pick<InstrumentPanelProps, 'track'>): ReactNode {
  const styles = useStyles(buildStyles)
  const distanceUnit = useSetting('distanceUnit')
  const speedUnit = useSetting('speedUnit')
  const isNarrow = useIsNarrowWindow()
  const speedMps = track?.fix.speedMps ?? null
  const speedText = speedMps === null ? 'unknown' : formatSpeed(speedMps, speedUnit)
  const courseText = track?.course && formatCourse(track.course.degrees)

  return (
    <>
      <View accessible aria-label={`Speed ${speedText}`} style={styles.speed}>
        <AppText allowFontScaling={false} variant={isNarrow ? 'figureHero' : 'figureDisplay'}>
          {formatSpeedValue(speedMps, speedUnit)}
        </AppText>
        <AppText allowFontScaling={false} variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>
          {formatSpeedUnit(speedUnit)}
        </AppText>
      </View>
      <View style={styles.course}>
        <AppText aria-label={`Heading ${courseText ?? 'unknown'}`} maxFontSizeMultiplier={1.2} variant="figureLarge">
          {courseText ?? '–'}
        </AppText>
        <AppText
          adjustsFontSizeToFit
          color={track && isFixPrecise(track.fix) ? 'textMuted' : 'caution'}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          variant="caption"
        >
          {track ? formatFixAccuracy(track.fix, distanceUnit) : 'No GPS'}
        </AppText>
      </View>
    </>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { backgroundColor: colors.canvas },
    course: { flex: 1 },
    disabled: { opacity: 0.5 },
    markButton: {
      backgroundColor: colors.report,
      borderRadius: RADIUS.control,
      flex: 1,
      height: REPORT_BUTTON_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm
    },
    markLabel: { flexShrink: 1 },
    mutedButton: { backgroundColor: colors.warningTint },
    panel: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      boxShadow: FLOATING_SHADOW,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm
    },
    row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
    speed: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.xs, minWidth: '30%' }
  })
