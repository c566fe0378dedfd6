import { SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type AccessoryPanelProps = { children: ReactNode }

/** A section of the map's sheet, above the nearby hazards. */
export function AccessoryPanel({ children }: AccessoryPanelProps): ReactNode {
  const styles = useStyles(buildStyles)

  return <View style={styles.panel}>{children}</View>
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
      gap: SPACING.sm,
      marginBottom: SPACING.xs,
      marginHorizontal: SPACING.lg,
      paddingBottom: SPACING.md,
      paddingTop: SPACING.xs
    }
  })
