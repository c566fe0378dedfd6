import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { useStyles, useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from './Touchable'

type ChipButtonProps = {
  icon?: LucideIcon
  isActive?: boolean
  label: string
  onPress: () => void
  trailingIcon?: LucideIcon
}

export function ChipButton({
  icon: Icon,
  isActive,
  label,
  onPress,
  trailingIcon: TrailingIcon
}: ChipButtonProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const color = isActive ? 'primary' : 'text'

  return (
    <Touchable onPress={() => onPress()} style={styles.touchTarget}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        {Icon && <Icon color={colors.primary} size={16} />}
        <AppText color={color} variant="captionStrong">
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon color={colors[color]} size={16} />}
      </View>
    </Touchable>
  )
}

type ChipRowProps = { children: ReactNode }

/** Scrolls sideways, past the screen's side padding. */
export function ChipRow({ children }: ChipRowProps): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <ScrollView
      contentContainerStyle={styles.rowContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    activeChip: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm
    },
    row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
    rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    touchTarget: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs }
  })
