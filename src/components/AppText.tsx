import { TYPOGRAPHY, type ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'

export const MAX_FONT_SCALE = 2

type AppTextProps = TextProps & {
  color?: ColorName
  isCentered?: boolean
  variant?: keyof typeof TYPOGRAPHY
}

export function AppText({
  color = 'text',
  isCentered,
  style,
  variant = 'body',
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme()

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' }
})
