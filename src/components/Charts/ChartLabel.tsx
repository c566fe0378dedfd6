import type { ComponentProps, ReactNode } from 'react'
import { AppText } from '../AppText'

export function ChartLabel(textProps: ComponentProps<typeof AppText>): ReactNode {
  return <AppText color="textMuted" isCompact numberOfLines={1} variant="footnote" {...textProps} />
}
