import { Touchable } from '@components/Buttons/Touchable'
import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles, useTheme } from '@hooks/useTheme'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { LocateButton } from './LocateButton'

const REPORT_BUTTON_SIZE = 64

type MapActionsProps = {
  /** The buttons ride on the sheet up to this height; above it the sheet covers them. */
  maxOffset: number
  onReport: () => void
  screenHeight: number
  sheetTop: SharedValue<number>
}

export function MapActions({ maxOffset, onReport, screenHeight, sheetTop }: MapActionsProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(screenHeight - sheetTop.get(), maxOffset) }]
  }))

  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <LocateButton />
      <Touchable aria-label="Report a hazard" onPress={onReport} style={styles.reportButton}>
        <Plus color={colors.onReport} size={34} />
      </Touchable>
    </Animated.View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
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
    }
  })
