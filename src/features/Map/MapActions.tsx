import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles, useTheme } from '@hooks/useTheme'
import Plus from 'lucide-react-native/icons/plus'
import Radar from 'lucide-react-native/icons/radar'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { LocateButton } from './LocateButton'

const REPORT_BUTTON_SIZE = 64
// With less map than this above the sheet, a column of buttons would reach the banners.
const MIN_COLUMN_MAP_HEIGHT = 420

type MapActionsProps = {
  isRadarOn: boolean
  /** The buttons ride on the sheet up to this height; above it the sheet covers them. */
  maxOffset: number
  onReport: () => void
  onToggleRadar: () => void
  screenHeight: number
  sheetTop: SharedValue<number>
}

export function MapActions({
  isRadarOn,
  maxOffset,
  onReport,
  onToggleRadar,
  screenHeight,
  sheetTop
}: MapActionsProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(screenHeight - sheetTop.get(), maxOffset) }]
  }))

  return (
    <Animated.View
      style={[styles.container, screenHeight - maxOffset < MIN_COLUMN_MAP_HEIGHT && styles.row, offsetStyle]}
    >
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
    </Animated.View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    activeButton: { backgroundColor: colors.primary },
    container: {
      alignItems: 'flex-end',
      bottom: SPACING.lg,
      gap: SPACING.md,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: SPACING.lg
    },
    reportButton: {
      alignItems: 'center',
      backgroundColor: colors.report,
      borderRadius: RADIUS.control,
      boxShadow: FLOATING_SHADOW,
      height: REPORT_BUTTON_SIZE,
      justifyContent: 'center',
      width: REPORT_BUTTON_SIZE
    },
    row: { flexDirection: 'row' }
  })
