import { getHazardPinPaths, HAZARD_VIEW_BOX_SIZE, PIN_RIM_COLOR } from '@constants/hazardGlyphs'
import { MARINA_PIN_PATHS, MARINA_VIEW_BOX_SIZE } from '@constants/marinaGlyph'
import { MARKER_SIZE } from '@constants/markerSizes'
import { DARK_THEME, LIGHT_THEME } from '@constants/theme'
import { HAZARD_TYPES, type HazardAppearance, type HazardType } from '@domain/entities/Hazard'
import { drawPaths, type Drawing } from './svg'

const HAZARD_APPEARANCES: HazardAppearance[] = ['active', 'gone', 'pending']
const CLUSTER_LABELS = ['2', '3', '4', '5', '6', '7', '8', '9', '10+', '20+', '50+', '100+', '500+', '1k+']
const SHADOW_MARGIN = 5

export function listMarkerDrawings(): Drawing[] {
  const hazardDrawings = HAZARD_TYPES.flatMap(type =>
    HAZARD_APPEARANCES.flatMap(appearance => [
      drawHazardPin(`${type}-${appearance}`, MARKER_SIZE.hazard, type, appearance),
      drawHazardPin(`${type}-${appearance}-selected`, MARKER_SIZE.selectedHazard, type, appearance)
    ])
  )

  return [
    ...hazardDrawings,
    drawHazardPin('untyped-selected', MARKER_SIZE.selectedHazard, null, 'active'),
    ...CLUSTER_LABELS.map(drawCluster),
    drawMarinaPin(),
    drawDepthPoint(),
    drawUserDot('user', LIGHT_THEME.colors.boat),
    drawUserDot('user-stale', '#7D8B99'),
    drawVertexHandle('vertex', LIGHT_THEME.colors.mapZone, 8),
    drawVertexHandle('vertex-selected', LIGHT_THEME.colors.primary, 12)
  ]
}

function drawHazardPin(name: string, size: number, type: HazardType | null, appearance: HazardAppearance): Drawing {
  const pin = drawPaths(getHazardPinPaths(type, appearance), {
    artworkSize: size - 2 * SHADOW_MARGIN,
    canvasSize: size,
    viewBoxSize: HAZARD_VIEW_BOX_SIZE
  })

  return { content: addShadow(pin), name, size }
}

function drawMarinaPin(): Drawing {
  const size = MARKER_SIZE.marina
  const layout = { artworkSize: MARINA_VIEW_BOX_SIZE, canvasSize: size, viewBoxSize: MARINA_VIEW_BOX_SIZE }

  return { content: addShadow(drawPaths(MARINA_PIN_PATHS, layout)), name: 'marina', size }
}

function drawCluster(label: string): Drawing {
  const size = MARKER_SIZE.cluster
  const radius = 13.5 + 1.25 * label.length
  const fontSize = 18 - 1.25 * label.length
  // Barlow's digits are 0.7 em high, so this baseline centers them.
  const baseline = size / 2 + 0.35 * fontSize
  const text = `<text fill="${PIN_RIM_COLOR}" font-family="Barlow" font-size="${fontSize}" font-weight="700"
    text-anchor="middle" x="50%" y="${baseline}">${label}</text>`

  return {
    content: drawDisc(radius, LIGHT_THEME.colors.text, 2) + text,
    name: `cluster-${label.replace('+', '')}`,
    size
  }
}

function drawDepthPoint(): Drawing {
  const crosshair = '<circle cx="18" cy="18" r="9" /><path d="M18 5v7M18 24v7M5 18h7M24 18h7" />'
  const drawStroke = (color: string, width: number): string =>
    `<g fill="none" stroke="${color}" stroke-linecap="round" stroke-width="${width}">${crosshair}</g>`
  const content = addShadow(drawStroke(PIN_RIM_COLOR, 5.5) + drawStroke(LIGHT_THEME.colors.text, 2.25))

  return { content, name: 'depth-point', size: MARKER_SIZE.depthPoint }
}

function drawUserDot(name: string, color: string): Drawing {
  return { content: drawDisc(9.5, color, 3), name, size: MARKER_SIZE.user }
}

/** A square, so that it is not mistaken for the user's dot, inside a halo that shows the touch target. */
function drawVertexHandle(name: string, color: string, halfSide: number): Drawing {
  const size = MARKER_SIZE.vertex
  const offset = size / 2 - halfSide
  const halo = `<circle cx="50%" cy="50%" fill="${color}" fill-opacity="0.22" r="${halfSide + 11}" />`
  const handle = `<rect fill="${color}" height="${2 * halfSide}" rx="4" stroke="${PIN_RIM_COLOR}" stroke-width="3"
    width="${2 * halfSide}" x="${offset}" y="${offset}" />`

  return { content: halo + addShadow(handle), name, size }
}

function drawDisc(radius: number, color: string, rimWidth: number): string {
  return addShadow(
    `<circle cx="50%" cy="50%" fill="${color}" r="${radius}" stroke="${PIN_RIM_COLOR}" stroke-width="${rimWidth}" />`
  )
}

function addShadow(content: string): string {
  return `<filter color-interpolation-filters="sRGB" filterUnits="userSpaceOnUse" id="shadow">
    <feDropShadow dx="0" dy="1" flood-color="${DARK_THEME.colors.canvas}" flood-opacity="0.4" stdDeviation="1.4" />
  </filter>
  <g filter="url(#shadow)">${content}</g>`
}
