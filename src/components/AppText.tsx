import { MAX_FONT_SCALES, TYPOGRAPHY, type ColorName, type TextVariant } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import { Children, type ReactNode } from 'react'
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
  children,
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
    >
      {preventTimeWrapping(children)}
    </Text>
  )
}

/** Puts a no-break space before "AM" and "PM". The formatters keep an ordinary one, because users share their text. */
function preventTimeWrapping(node: ReactNode): ReactNode {
  if (typeof node === 'string') {
    return node.replaceAll(/(\d) ([AP]M)\b/g, '$1\u00A0$2')
  }

  return Array.isArray(node) ? Children.map(node, preventTimeWrapping) : node
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' }
})
