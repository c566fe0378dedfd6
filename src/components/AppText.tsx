import { MAX_FONT_SCALES, TYPOGRAPHY, type ColorName, type TextVariant } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import { Children, type ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'

export const MAX_COMPACT_FONT_SCALE = 1.3

const NON_BREAKING_PATTERNS = [
  /\b(?:(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) )?[\d:]+ [AP]M\b/,
  /\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d/,
  /\d (?=(?:minute|hour|day|week|month|year)s? ago)/
]
const NON_BREAKING_PATTERN = new RegExp(NON_BREAKING_PATTERNS.map(pattern => pattern.source).join('|'), 'g')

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

/**
 * Puts no-break spaces in "Mon 4 PM", "Jan 12" and the "1 week" of an age. The formatters keep ordinary spaces, because
 * users share their text.
 */
function preventTimeWrapping(node: ReactNode): ReactNode {
  if (typeof node === 'string') {
    return node.replaceAll(NON_BREAKING_PATTERN, match => match.replaceAll(' ', '\u00A0'))
  }

  return Array.isArray(node) ? Children.map(node, preventTimeWrapping) : node
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' }
})
