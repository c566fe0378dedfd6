import { FONT_FAMILY, SPACING, TYPOGRAPHY, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type TextStyle } from 'react-native'
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked'
import { AppText } from './AppText'

/** The library's own text has no heading role and no limit to its font scale. */
class AppTextRenderer extends Renderer {
  override heading(text: string | ReactNode[], _style?: TextStyle, depth?: number): ReactNode {
    return (
      <AppText
        key={this.getKey()}
        role="heading"
        style={depth === 2 && styles.sectionHeading}
        variant={depth === 2 ? 'heading' : 'button'}
      >
        {text}
      </AppText>
    )
  }

  override text(text: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <AppText key={this.getKey()} style={style}>
        {text}
      </AppText>
    )
  }
}

const renderer = new AppTextRenderer({ selectable: false })

type MarkdownDocumentProps = { markdown: string }

export function MarkdownDocument({ markdown }: MarkdownDocumentProps): ReactNode {
  const elements = useMarkdown(markdown, { renderer, styles: useStyles(buildMarkdownStyles) })

  return <View>{elements}</View>
}

const buildMarkdownStyles = ({ colors }: Theme): MarkedStyles => ({
  link: { ...TYPOGRAPHY.body, color: colors.primary, fontStyle: 'normal', textDecorationLine: 'underline' },
  paragraph: { paddingVertical: SPACING.xs },
  // Each weight is its own font family; with the library's `fontWeight`, Android falls back to the system font.
  strong: { ...TYPOGRAPHY.body, color: colors.text, fontFamily: FONT_FAMILY.semibold, fontWeight: 'normal' },
  text: { ...TYPOGRAPHY.body, color: colors.textMuted }
})

const styles = StyleSheet.create({
  sectionHeading: { marginTop: SPACING.lg }
})
