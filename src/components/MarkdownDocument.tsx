import { FONT_FAMILY, SPACING, TYPOGRAPHY, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { View, type TextStyle } from 'react-native'
import { useMarkdown, type MarkedStyles } from 'react-native-marked'

type MarkdownDocumentProps = { markdown: string }

export function MarkdownDocument({ markdown }: MarkdownDocumentProps): ReactNode {
  const styles = useStyles(buildStyles)
  const elements = useMarkdown(markdown, { selectable: false, styles })

  return <View>{elements}</View>
}

// Each weight is its own font family; with the library's `fontWeight`, Android falls back to the system font.
const headingReset: TextStyle = { borderBottomWidth: 0, fontWeight: 'normal', marginVertical: 0, paddingBottom: 0 }

const buildStyles = ({ colors }: Theme): MarkedStyles => ({
  h2: { ...headingReset, ...TYPOGRAPHY.heading, color: colors.text, marginTop: SPACING.lg },
  h3: { ...headingReset, ...TYPOGRAPHY.button, color: colors.text },
  li: { ...TYPOGRAPHY.body, color: colors.textMuted },
  link: { ...TYPOGRAPHY.body, color: colors.primary, fontStyle: 'normal', textDecorationLine: 'underline' },
  paragraph: { paddingVertical: SPACING.xs },
  strong: { ...TYPOGRAPHY.body, color: colors.text, fontFamily: FONT_FAMILY.semibold, fontWeight: 'normal' },
  text: { ...TYPOGRAPHY.body, color: colors.textMuted }
})
