// The marina pin in assets/markers is rendered from this file: run `npm run generate:assets` after a change.
import type { SvgPath } from '@/types/artwork'
import { PIN_RIM_COLOR } from './hazardGlyphs'
import { LIGHT_THEME } from './theme'

export const MARINA_VIEW_BOX_SIZE = 36

export const MARINA_PIN_PATHS: SvgPath[] = [
  {
    d: 'M18 3a15 15 0 1 0 0 30 15 15 0 0 0 0-30z',
    fill: LIGHT_THEME.colors.primary,
    stroke: PIN_RIM_COLOR,
    strokeWidth: 2
  },
  {
    d: 'M18 9.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4zM18 13.5V26M15.3 16.8h5.4M12.4 19.6l-1.9-1.1a7.5 7.5 0 0 0 15 0l-1.9 1.1',
    stroke: PIN_RIM_COLOR,
    strokeWidth: 1.8
  }
]
