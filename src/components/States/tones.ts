import type { ColorName } from '@constants/theme'

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger'

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  danger: { background: 'dangerTint', foreground: 'danger' },
  info: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'border', foreground: 'text' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' }
}
