import { MAX_FONT_SCALES, TYPOGRAPHY, type ColorName, type TextVariant } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'

export const MAX_COMPACT_FONT_SCALE = 1.3

type AppTextProps = TextProps & {
  color?: ColorName
  isCentered?: boolean
  /** Limits the font scale where the layout cannot grow: in a badge, in a table cell or over a map. */
  isCompact?: boolean
  variant?: TextVariant
}

export function AppText({
  color = 'text',
  isCentered,
  isCompact,
  style,
  variant = 'body',
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme()
  const maxFontScale = MAX_FONT_SCALES[variant]

  return (
    <Text
      maxFontSizeMultiplier={isCompact ? Math.min(maxFontScale, MAX_COMPACT_FONT_SCALE) : maxFontScale}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' }
})
