import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { FLOATING_SHADOW, RADIUS, REPORT_BUTTON_SIZE, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { HelpButton } from '@features/Help/HelpButton'
import { UnderwayButton } from '@features/Underway/UnderwayButton'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useStyles, useTheme } from '@hooks/useTheme'
import Plus from 'lucide-react-native/icons/plus'
import Radar from 'lucide-react-native/icons/radar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { LocateButton } from './LocateButton'

// Raises buttons above Google's logo on the left and the contour legend in the middle.
const BOTTOM_CLEARANCE = 20

export const ACTION_ROW_HEIGHT = SPACING.lg + BOTTOM_CLEARANCE + TOUCH_TARGET_SIZE

type MapActionsProps = {
  isRadarOn: boolean
  /** Lays the buttons out in one row instead of two columns. */
  isRow: boolean
  marginHorizontal: number
  /** The buttons ride on the sheet up to this height; above it the sheet covers them. */
  maxOffset: number
  onReport: () => void
  onToggleRadar: () => void
  screenHeight: number
  sheetTop: SharedValue<number>
}

export function MapActions({
  isRadarOn,
  isRow,
  marginHorizontal,
  maxOffset,
  onReport,
  onToggleRadar,
  screenHeight,
  sheetTop
}: MapActionsProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const isNarrow = useIsNarrowWindow()
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(screenHeight - sheetTop.get(), maxOffset) }]
  }))

  return (
    <Animated.View style={[styles.container, { marginHorizontal }, offsetStyle]}>
      <View style={[styles.group, styles.leftGroup, isNarrow && styles.row]}>
        <HelpButton size={TOUCH_TARGET_SIZE} style={styles.helpButton} />
        <UnderwayButton />
      </View>
      <View style={[styles.group, isRow && styles.row]}>
        <IconButton
          color={isRadarOn ? 'onPrimary' : 'text'}
          icon={Radar}
          isFloating
          label={isRadarOn ? 'Hide radar' : 'Show radar'}
          onPress={onToggleRadar}
          style={isRadarOn && styles.activeButton}
        />
        <LocateButton />
        <Touchable aria-label="Report a hazard" onPress={onReport} style={styles.reportButton}>
          <Plus color={colors.onReport} size={34} />
        </Touchable>
      </View>
    </Animated.View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    activeButton: { backgroundColor: colors.primary },
    container: {
      alignItems: 'flex-end',
      bottom: SPACING.lg,
      flexDirection: 'row',
      justifyContent: 'space-between',
      left: 0,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: 0
    },
    group: { alignItems: 'flex-end', gap: SPACING.md, pointerEvents: 'box-none' },
    helpButton: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    leftGroup: { alignItems: 'flex-start', marginBottom: BOTTOM_CLEARANCE },
    reportButton: {
      alignItems: 'center',
      backgroundColor: colors.report,
      borderRadius: RADIUS.control,
      boxShadow: FLOATING_SHADOW,
      height: REPORT_BUTTON_SIZE,
      justifyContent: 'center',
      width: REPORT_BUTTON_SIZE
    },
    row: { flexDirection: 'row', gap: SPACING.sm, marginBottom: BOTTOM_CLEARANCE }
  })
