import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useStyles, useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

// What the map's other buttons leave of one row on a 320 pt screen.
const NARROW_BUTTON_WIDTH = 64

export function UnderwayButton(): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const isNarrow = useIsNarrowWindow()

  return (
    <Touchable onPress={() => router.navigate('/underway')} style={[styles.button, isNarrow && styles.narrowButton]}>
      <Navigation color={colors.text} size={isNarrow ? 18 : 20} />
      <AppText maxFontSizeMultiplier={isNarrow ? 1 : 1.2} variant={isNarrow ? 'footnote' : 'bodyStrong'}>
        Underway
      </AppText>
    </Touchable>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: RADIUS.control,
      boxShadow: FLOATING_SHADOW,
      flexDirection: 'row',
      gap: SPACING.sm,
      height: TOUCH_TARGET_SIZE,
      paddingHorizontal: SPACING.md
    },
    narrowButton: {
      flexDirection: 'column',
      gap: 0,
      justifyContent: 'center',
      paddingHorizontal: 0,
      width: NARROW_BUTTON_WIDTH
    }
  })
