// The PNG files in assets/images are rendered from this file: run `npm run generate:assets` after a change.
import type { SvgPath } from '@/types/artwork'
import { DARK_THEME } from './theme'

export const LOGO_VIEW_BOX_SIZE = 48

export const LOGO_PATHS: SvgPath[] = [
  {
    d: 'M22 3.6a2.83 2.83 0 0 1 4 0l10.4 10.4a2.83 2.83 0 0 1 0 4L26 28.4a2.83 2.83 0 0 1-4 0L11.6 18a2.83 2.83 0 0 1 0-4z',
    stroke: '#FF7A33',
    strokeWidth: 4
  },
  { d: 'M4 35.6q4 3.6 8 0t8 0 8 0 8 0 8 0', stroke: '#FFFFFF', strokeWidth: 3 },
  { d: 'M12 43.6q4-3.6 8 0t8 0 8 0', stroke: DARK_THEME.colors.primary, strokeWidth: 3 }
]
