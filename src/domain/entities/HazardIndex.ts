import type { HazardFields, LocalHazard } from './Hazard'
import { getBoundsAround, type Position } from './Position'
import {
  createSpatialIndex,
  findIndexesInBounds,
  findIndexesInRadius,
  findNearestIndexes,
  type SpatialIndex
} from './SpatialIndex'

export const NEARBY_RADIUS_METERS = 5000

const DUPLICATE_RADIUS_METERS = 25

/** Every index in it is that of an element of `hazards`. */
export type HazardIndex = SpatialIndex & { hazards: LocalHazard[]; pendingIndexes: number[] }

export function createHazardIndex(hazards: LocalHazard[]): HazardIndex {
  const pendingIndexes: number[] = []
  hazards.forEach(({ uploadState }, index) => {
    if (uploadState) {
      pendingIndexes.push(index)
    }
  })

  return { ...createSpatialIndex(hazards), hazards, pendingIndexes }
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
  return getHazardsAt(
    hazardIndex,
    findNearestIndexes(hazardIndex, origin, { limit, maxRadiusMeters: NEARBY_RADIUS_METERS })
  )
}

export function countNearbyHazards(hazardIndex: HazardIndex, origin: Position): number {
  return findIndexesInRadius(hazardIndex, origin, NEARBY_RADIUS_METERS).length
}

/** Returns the nearest active hazard of the same type within 25 m. */
export function findDuplicateHazard(hazardIndex: HazardIndex, fields: HazardFields): LocalHazard | undefined {
  const indexes = findNearestIndexes(hazardIndex, fields, { limit: Infinity, maxRadiusMeters: DUPLICATE_RADIUS_METERS })

  return getHazardsAt(hazardIndex, indexes).find(hazard => hazard.status === 'active' && hazard.type === fields.type)
}
