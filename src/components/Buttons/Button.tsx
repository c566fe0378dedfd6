import { RADIUS, SPACING, type ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from './Touchable'

export type ButtonVariant = 'primary' | 'secondary' | 'selected' | 'report' | 'danger' | 'plain'

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; border?: ColorName; label: ColorName }> = {
  danger: { background: 'danger', label: 'onDanger' },
  plain: { label: 'primary' },
  primary: { background: 'primary', label: 'onPrimary' },
  report: { background: 'report', label: 'onReport' },
  secondary: { background: 'surface', border: 'controlBorder', label: 'text' },
  selected: { background: 'primaryTint', label: 'primary' }
}

type ButtonProps = {
  icon?: LucideIcon
  isDisabled?: boolean
  isLoading?: boolean
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
  variant?: ButtonVariant
}

export function Button({
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  label,
  onPress,
  style,
  variant = 'primary'
}: ButtonProps): ReactNode {
  const { colors } = useTheme()
  const { background, border, label: labelColor } = VARIANT_COLORS[variant]

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        isDisabled && variant !== 'selected' && styles.disabled,
        style
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {Icon && !isLoading && <Icon color={colors[labelColor]} size={20} />}
      <AppText color={labelColor} isCentered style={styles.label} variant="button">
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: 52,
    padding: SPACING.md
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 }
})
