import type { ApiSchemas } from '@/types/api'
import type { DepthChart } from './ChartedDepth'
import type { OfflineLake, PackTiles } from './OfflineLake'
import { doBoundsIntersect, expandBounds, getEnclosingBounds, type Bounds, type Position } from './Position'

export type DepthContour = ApiSchemas['DepthContour']

export type ContourLine = { bounds: Bounds; depthFt: number; id: string; positions: Position[] }

/** A part of what the map draws of one lake's depth chart. */
export type DepthLayer =
  | { kind: 'unavailable' }
  | { kind: 'packContours'; offlineLake: OfflineLake }
  | { kind: 'packTiles'; tiles: PackTiles }
  | { kind: 'serverTiles'; tileUrlTemplate: string }

type DepthLayerInputs = {
  /** Undefined until it has loaded, and null when it has been withdrawn. */
  chart: Pick<DepthChart, 'tileUrlTemplate'> | null | undefined
  isServerReachable: boolean
  offlineLake: OfflineLake | undefined
  zoom: number
}

const MAX_VISIBLE_CONTOUR_COUNT = 300
const VIEWPORT_MARGIN_RATIO = 1

/**
 * On a weak signal the server's tiles fail unreported. So a pack's tiles are preferred while they show the current
 * chart, and past their highest zoom its contour lines are drawn even with the server's tiles.
 */
export function listDepthLayers({ chart, isServerReachable, offlineLake, zoom }: DepthLayerInputs): DepthLayer[] {
  if (chart === null) {
    return []
  }

  const serverLayers: DepthLayer[] =
    chart && isServerReachable ? [{ kind: 'serverTiles', tileUrlTemplate: chart.tileUrlTemplate }] : []
  if (!offlineLake?.tiles) {
    return isServerReachable ? serverLayers : [{ kind: 'unavailable' }]
  }

  const { tiles } = offlineLake
  if (zoom > tiles.maxZoom) {
    return [...serverLayers, { kind: 'packContours', offlineLake }]
  }

  const hasNewerTiles = serverLayers.length > 0 && chart?.tileUrlTemplate !== tiles.tileUrlTemplate

  return hasNewerTiles ? serverLayers : [{ kind: 'packTiles', tiles }]
}

export function buildContourLine({ coordinates, depthFt }: DepthContour, id: string): ContourLine {
  const positions = coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng }))

  return { bounds: getEnclosingBounds(positions), depthFt, id, positions }
}

/** `lines` are shallowest first, so the limit omits the deepest. */
export function findContoursInView(lines: ContourLine[], viewportBounds: Bounds): ContourLine[] {
  const bounds = expandBounds(viewportBounds, VIEWPORT_MARGIN_RATIO)

  return lines.filter(line => doBoundsIntersect(line.bounds, bounds)).slice(0, MAX_VISIBLE_CONTOUR_COUNT)
}
