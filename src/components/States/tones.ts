import type { ColorName } from '@constants/theme'
import type { UploadState } from '@domain/entities/LocalRecord'

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger'

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  danger: { background: 'dangerTint', foreground: 'danger' },
  info: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'border', foreground: 'text' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' }
}

export const UPLOAD_STATE_COLORS: Record<UploadState, ColorName> = { failed: 'danger', pending: 'primary' }
