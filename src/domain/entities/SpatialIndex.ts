import range from 'lodash/range'
import {
  convertToRadians,
  getBoundsAround,
  getDistanceMeters,
  METERS_PER_DEGREE,
  type Bounds,
  type Position
} from './Position'

// A cell is about 550 m from south to north.
const CELLS_PER_DEGREE = 200
const INITIAL_SEARCH_RADIUS_METERS = 100
// Within 5 km, and up to 85 degrees of latitude, a planar distance differs from the great-circle one by less than this.
const PLANAR_ERROR_RATIO = 0.005

/**
 * A uniform grid of positions, each identified by its index. It is built in one pass, because every changed hazard
 * rebuilds it and Hermes has no JIT to make a tree's sorting cheap.
 */
export type SpatialIndex = { cellsByRow: Map<number, Map<number, number[]>>; lats: Float64Array; lngs: Float64Array }

export function createSpatialIndex(positions: Position[]): SpatialIndex {
  const cellsByRow: SpatialIndex['cellsByRow'] = new Map()
  const lats = new Float64Array(positions.length)
  const lngs = new Float64Array(positions.length)

  positions.forEach(({ lat, lng }, index) => {
    lats[index] = lat
    lngs[index] = lng
    const row = getCellCoordinate(lat)
    const column = getCellCoordinate(lng)
    const cellsByColumn = cellsByRow.get(row) ?? new Map<number, number[]>()
    const cell = cellsByColumn.get(column)
    if (cell) {
      cell.push(index)
    } else {
      cellsByRow.set(row, cellsByColumn.set(column, [index]))
    }
  })

  return { cellsByRow, lats, lngs }
}

/** In no order. */
export function findIndexesInBounds(
  { cellsByRow, lats, lngs }: SpatialIndex,
  { east, north, south, west }: Bounds
): number[] {
  const indexes: number[] = []

  for (const cell of listValuesInRange(cellsByRow, south, north).flatMap(row => listValuesInRange(row, west, east))) {
    for (const index of cell) {
      const lat = lats[index] ?? NaN
      const lng = lngs[index] ?? NaN
      if (lat >= south && lat <= north && lng >= west && lng <= east) {
        indexes.push(index)
      }
    }
  }

  return indexes
}

/** In no order. Computes the great-circle distance only where the planar one is too close to `radiusMeters` to decide. */
export function findIndexesInRadius(spatialIndex: SpatialIndex, center: Position, radiusMeters: number): number[] {
  const { lats, lngs } = spatialIndex
  const lngScale = Math.cos(convertToRadians(center.lat))
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE
  const squaredInnerRadius = (radiusDegrees * (1 - PLANAR_ERROR_RATIO)) ** 2
  const squaredOuterRadius = (radiusDegrees * (1 + PLANAR_ERROR_RATIO)) ** 2

  return findIndexesInBounds(spatialIndex, getBoundsAround(center, radiusMeters)).filter(index => {
    const lat = lats[index] ?? NaN
    const lng = lngs[index] ?? NaN
    const northDegrees = lat - center.lat
    const eastDegrees = (lng - center.lng) * lngScale
    const squaredDistance = northDegrees * northDegrees + eastDegrees * eastDegrees

    return (
      squaredDistance <= squaredInnerRadius ||
      (squaredDistance <= squaredOuterRadius && getDistanceMeters(center, { lat, lng }) <= radiusMeters)
    )
  })
}

/** Returns at most `limit` indexes within `maxRadiusMeters`, nearest first. */
export function findNearestIndexes(
  spatialIndex: SpatialIndex,
  center: Position,
  { limit, maxRadiusMeters }: { limit: number; maxRadiusMeters: number }
): number[] {
  const { lats, lngs } = spatialIndex
  let radiusMeters = Math.min(INITIAL_SEARCH_RADIUS_METERS, maxRadiusMeters)
  let indexes = findIndexesInRadius(spatialIndex, center, radiusMeters)
  while (indexes.length < limit && radiusMeters < maxRadiusMeters) {
    radiusMeters = Math.min(2 * radiusMeters, maxRadiusMeters)
    indexes = findIndexesInRadius(spatialIndex, center, radiusMeters)
  }

  return indexes
    .map(index => ({
      distanceMeters: getDistanceMeters(center, { lat: lats[index] ?? NaN, lng: lngs[index] ?? NaN }),
      index
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, limit)
    .map(({ index }) => index)
}

function getCellCoordinate(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE)
}

/** Looks up each coordinate of a narrow range, and filters the occupied ones for a wide range. */
function listValuesInRange<Value>(
  valuesByCoordinate: Map<number, Value>,
  minDegrees: number,
  maxDegrees: number
): Value[] {
  const min = getCellCoordinate(minDegrees)
  const max = getCellCoordinate(maxDegrees)
  const coordinates =
    max - min < valuesByCoordinate.size
      ? range(min, max + 1, 1)
      : [...valuesByCoordinate.keys()].filter(coordinate => coordinate >= min && coordinate <= max)

  return coordinates.map(coordinate => valuesByCoordinate.get(coordinate)).filter(value => value !== undefined)
}
