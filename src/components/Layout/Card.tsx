import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

export function Card({ children, style }: CardProps): ReactNode {
  const styles = useStyles(buildStyles)

  return <View style={[styles.card, style]}>{children}</View>
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: RADIUS.card,
      gap: SPACING.md,
      overflow: 'hidden',
      padding: SPACING.lg
    }
  })
