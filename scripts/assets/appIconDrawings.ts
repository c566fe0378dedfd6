import type { SvgPath } from '@/types/artwork'
import { LOGO_PATHS, LOGO_VIEW_BOX_SIZE } from '@constants/logo'
import { DARK_THEME } from '@constants/theme'
import { drawPaths, type Drawing } from './svg'

const ICON_SIZE_PX = 1024

// Only a central circle of 66/108 of an adaptive icon is visible under every launcher mask.
const ADAPTIVE_LOGO_SCALE = 0.44

const BACKGROUND = `<linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${DARK_THEME.colors.primaryTint}" />
    <stop offset="1" stop-color="${DARK_THEME.colors.canvas}" />
  </linearGradient>
  <rect fill="url(#background)" height="100%" width="100%" />`

export function listAppIconDrawings(): Drawing[] {
  const monochromePaths = LOGO_PATHS.map(path => ({ ...path, stroke: '#FFFFFF' }))
  const contentByName = {
    'android-icon-background': BACKGROUND,
    'android-icon-foreground': drawLogo(LOGO_PATHS, ADAPTIVE_LOGO_SCALE),
    'android-icon-monochrome': drawLogo(monochromePaths, ADAPTIVE_LOGO_SCALE),
    icon: BACKGROUND + drawLogo(LOGO_PATHS, 0.68),
    'splash-icon': drawLogo(LOGO_PATHS, 1)
  }

  return Object.entries(contentByName).map(([name, content]) => ({ content, name, size: ICON_SIZE_PX }))
}

function drawLogo(paths: SvgPath[], scale: number): string {
  return drawPaths(paths, {
    artworkSize: ICON_SIZE_PX * scale,
    canvasSize: ICON_SIZE_PX,
    viewBoxSize: LOGO_VIEW_BOX_SIZE
  })
}
