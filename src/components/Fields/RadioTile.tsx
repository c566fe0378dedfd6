import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Touchable } from '../Buttons/Touchable'

type RadioTileProps = {
  children: ReactNode
  isInvalid?: boolean
  isSelected: boolean
  onSelect: () => void
  style?: StyleProp<ViewStyle>
}

export function RadioTile({ children, isInvalid, isSelected, onSelect, style }: RadioTileProps): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <Touchable
      aria-checked={isSelected}
      onPress={onSelect}
      role="radio"
      style={[styles.tile, isInvalid && styles.invalidTile, isSelected && styles.selectedTile, style]}
    >
      {children}
    </Touchable>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    invalidTile: { borderColor: colors.danger },
    selectedTile: {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`
    },
    tile: {
      alignItems: 'center',
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      flexGrow: 1,
      gap: SPACING.xs,
      paddingVertical: 10
    }
  })
