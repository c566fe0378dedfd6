import type { ComponentProps, ReactNode } from 'react'
import { AppText } from '../AppText'

/** Text inside a chart grows less than other text, because the plot around it keeps its size. */
export const MAX_CHART_FONT_SCALE = 1.3

export function ChartLabel(textProps: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      color="textMuted"
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      numberOfLines={1}
      variant="footnote"
      {...textProps}
    />
  )
}
