import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET_SIZE, type ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Touchable } from './Touchable'

type IconButtonProps = {
  color?: ColorName
  icon: LucideIcon
  /** An opaque square with a shadow, for use over a map or a photo. */
  isFloating?: boolean
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  color = 'text',
  icon: Icon,
  isFloating,
  label,
  onPress,
  style
}: IconButtonProps): ReactNode {
  const { colors } = useTheme()

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isFloating && { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW }, style]}
    >
      <Icon color={colors[color]} size={24} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE
  }
})
