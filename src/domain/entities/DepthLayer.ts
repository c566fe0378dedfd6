import type { ApiSchemas } from '@/types/api'
import type { DepthChart } from './ChartedDepth'
import type { OfflineLake, PackTiles } from './OfflineLake'
import { doBoundsIntersect, expandBounds, getEnclosingBounds, type Bounds, type Position } from './Position'

export type DepthContour = ApiSchemas['DepthContour']

export type ContourLine = { bounds: Bounds; depthFt: number; id: string; positions: Position[] }

/** What the map draws of one lake's depth chart. */
export type DepthLayer =
  | { kind: 'none' | 'unavailable' }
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

/** A pack's tiles are preferred while they show the current chart, because on a weak signal tiles fail unreported. */
export function chooseDepthLayer({ chart, isServerReachable, offlineLake, zoom }: DepthLayerInputs): DepthLayer {
  if (chart === null) {
    return { kind: 'none' }
  }

  const tiles = offlineLake?.tiles && zoom <= offlineLake.tiles.maxZoom ? offlineLake.tiles : null
  if (chart && isServerReachable && chart.tileUrlTemplate !== tiles?.tileUrlTemplate) {
    return { kind: 'serverTiles', tileUrlTemplate: chart.tileUrlTemplate }
  }
  if (offlineLake?.tiles) {
    return tiles ? { kind: 'packTiles', tiles } : { kind: 'packContours', offlineLake }
  }

  return { kind: isServerReachable ? 'none' : 'unavailable' }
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
