import type { ApiSchemas } from '@/types/api'
import type { MapViewport } from '@/types/map'
import round from 'lodash/round'
import sortBy from 'lodash/sortBy'
import { findLakesInBounds, type Lake } from './Lake'
import { isReadingStale, type LevelReading } from './LakeLevel'

export type DepthChart = ApiSchemas['DepthChart']

export type ChartedDepth = ApiSchemas['ChartedDepth']

export type DepthRange = { maxDepthFt: number; minDepthFt: number }

const MIN_CHART_ZOOM = 9
// Each chart is an overlay that requests every tile in view.
const MAX_VISIBLE_CHART_COUNT = 6
// A greater rise is more likely a mismatch of units or datums than a flood, and would show a shoal as deep water.
const MAX_LEVEL_RISE_FT = 10

/** The lakes whose depth chart is drawn in `viewport`: the chosen one, then the largest. */
export function findChartedLakes(lakes: Lake[], viewport: MapViewport, chosenLakeId: string | null): Lake[] {
  if (viewport.zoom < MIN_CHART_ZOOM) {
    return []
  }

  const chartedLakes = findLakesInBounds(lakes, viewport.bounds).filter(hasDepthChart)

  return sortBy(chartedLakes, lake => lake.id !== chosenLakeId).slice(0, MAX_VISIBLE_CHART_COUNT)
}

export function hasDepthChart(lake: Lake): boolean {
  return lake.bathymetryTileUrl !== null
}

/**
 * How far the lake is above the chart's `referenceLevelFt`. Null if that is unknown, if `reading` is not current, or
 * if the rise exceeds `MAX_LEVEL_RISE_FT`.
 */
export function getLevelOffsetFt(
  referenceLevelFt: number | null,
  reading: LevelReading | null,
  now: Date
): number | null {
  if (referenceLevelFt === null || !reading || isReadingStale(reading, now)) {
    return null
  }

  const offsetFt = round(reading.levelFt - referenceLevelFt, 1)

  return offsetFt <= MAX_LEVEL_RISE_FT ? offsetFt : null
}

/** Rounds outward to whole feet. A negative limit is above the surface. */
export function offsetDepthRange({ maxDepthFt, minDepthFt }: DepthRange, offsetFt: number): DepthRange {
  return { maxDepthFt: Math.ceil(maxDepthFt + offsetFt), minDepthFt: Math.floor(minDepthFt + offsetFt) }
}
