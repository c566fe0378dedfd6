import { around as findNearestIndexes } from 'geokdbush'
import KDBush from 'kdbush'
import type { HazardFields, LocalHazard } from './Hazard'
import { getBoundsAround, getDistanceMeters, type Bounds, type Position } from './Position'

export const NEARBY_RADIUS_METERS = 5000

const DUPLICATE_RADIUS_METERS = 25

/** `lats`, `lngs` and `tree` hold the position of each element of `hazards`, under the same index. */
export type HazardIndex = {
  hazards: LocalHazard[]
  lats: Float64Array
  lngs: Float64Array
  pendingIndexes: number[]
  tree: KDBush
}

export function createHazardIndex(hazards: LocalHazard[]): HazardIndex {
  const tree = new KDBush(hazards.length)
  const lats = new Float64Array(hazards.length)
  const lngs = new Float64Array(hazards.length)
  const pendingIndexes: number[] = []
  hazards.forEach(({ lat, lng, uploadState }, index) => {
    lats[index] = lat
    lngs[index] = lng
    tree.add(lng, lat)
    if (uploadState) {
      pendingIndexes.push(index)
    }
  })

  return { hazards, lats, lngs, pendingIndexes, tree: tree.finish() }
}

export function findIndexesInBounds({ tree }: HazardIndex, { east, north, south, west }: Bounds): number[] {
  return tree.range(west, south, east, north)
}

export function getHazardsAt({ hazards }: HazardIndex, indexes: number[]): LocalHazard[] {
  return indexes.map(index => hazards[index]).filter(hazard => hazard !== undefined)
}

/** Returns the hazards in the square that encloses a circle of `radiusMeters`, in no order. */
export function findHazardsAround(hazardIndex: HazardIndex, center: Position, radiusMeters: number): LocalHazard[] {
  return getHazardsAt(hazardIndex, findIndexesInBounds(hazardIndex, getBoundsAround(center, radiusMeters)))
}

/** Returns at most `limit` hazards within 5 km, nearest first. */
export function findNearbyHazards(hazardIndex: HazardIndex, origin: Position, limit: number): LocalHazard[] {
  return findHazardsWithin(hazardIndex, origin, NEARBY_RADIUS_METERS, limit)
}

export function countNearbyHazards(hazardIndex: HazardIndex, origin: Position): number {
  const { lats, lngs } = hazardIndex

  // Reading the typed arrays is faster than reading thousands of hazard objects.
  return findIndexesInBounds(hazardIndex, getBoundsAround(origin, NEARBY_RADIUS_METERS)).filter(
    index => getDistanceMeters(origin, { lat: lats[index] ?? NaN, lng: lngs[index] ?? NaN }) <= NEARBY_RADIUS_METERS
  ).length
}

/** Returns the nearest active hazard of the same type within 25 m. */
export function findDuplicateHazard(hazardIndex: HazardIndex, fields: HazardFields): LocalHazard | undefined {
  return findHazardsWithin(hazardIndex, fields, DUPLICATE_RADIUS_METERS, Infinity).find(
    hazard => hazard.status === 'active' && hazard.type === fields.type
  )
}

function findHazardsWithin(
  hazardIndex: HazardIndex,
  { lat, lng }: Position,
  radiusMeters: number,
  limit: number
): LocalHazard[] {
  return getHazardsAt(hazardIndex, findNearestIndexes(hazardIndex.tree, lng, lat, limit, radiusMeters / 1000))
}
