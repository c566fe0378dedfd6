import type { MapViewport } from '@/types/map'
import union from 'lodash/union'
import type { LocalHazard } from './Hazard'
import { getHazardsAt, NEARBY_RADIUS_METERS, type HazardIndex } from './HazardIndex'
import { getDegreesPerPoint } from './MapCamera'
import { expandBounds, getBoundsCenter, type Position } from './Position'
import { findIndexesInBounds, findNearestIndexes } from './SpatialIndex'

/** The map mounts at most 150 markers; the remainder is for markers other than hazards. */
export const MAX_CLUSTER_COUNT = 130

// Close in, only pins that overlap are grouped. Further out, a wider radius leaves the lake visible between clusters.
const MIN_COVE_ZOOM = 14
const COVE_RADIUS_POINTS = 22
const LAKE_RADIUS_POINTS = 52
// Within this radius, one pin would hide another completely.
const COINCIDENT_RADIUS_POINTS = 4
const RADIUS_GROWTH_FACTOR = 1.4
const VIEWPORT_MARGIN_RATIO = 0.3
const UNGROUPED_NEAREST_COUNT = 8
const UNGROUPED_PENDING_COUNT = 20

/** Drawn at `seed`, which is one of `hazards`: a mean position could lie on land or on open water. */
export type HazardCluster = { hazards: LocalHazard[]; seed: LocalHazard }

/**
 * Groups the hazards whose pins would overlap. Every hazard in the viewport is in exactly one cluster. The latest pending
 * reports are never grouped, so their pins keep their true position. Close in, neither are the hazards nearest to
 * `userPosition`, unless their pins coincide with another.
 */
export function clusterHazards(
  hazardIndex: HazardIndex,
  { bounds, zoom }: MapViewport,
  userPosition: Position | null = null
): HazardCluster[] {
  // A fixed seed order and half-level zoom steps keep the clusters stable while the map pans.
  const seedIndexes = new Uint32Array(
    findIndexesInBounds(hazardIndex, expandBounds(bounds, VIEWPORT_MARGIN_RATIO))
  ).sort()
  const degreesPerPoint = getDegreesPerPoint(Math.round(zoom * 2) / 2, Math.trunc(getBoundsCenter(bounds).lat))

  const isCoveScale = zoom >= MIN_COVE_ZOOM
  const initialRadiusPoints = isCoveScale ? COVE_RADIUS_POINTS : LAKE_RADIUS_POINTS
  const ungroupedIndexes = union(
    hazardIndex.pendingIndexes.slice(-UNGROUPED_PENDING_COUNT),
    userPosition && isCoveScale ? findUngroupedNearestIndexes(hazardIndex, userPosition, degreesPerPoint) : []
  )

  for (let radiusPoints = initialRadiusPoints; ; radiusPoints *= RADIUS_GROWTH_FACTOR) {
    const radiusDegrees = { lat: degreesPerPoint.lat * radiusPoints, lng: degreesPerPoint.lng * radiusPoints }
    const clusters = groupAroundSeeds(hazardIndex, seedIndexes, ungroupedIndexes, radiusDegrees)
    if (clusters) {
      return clusters
    }
  }
}

function findUngroupedNearestIndexes(
  hazardIndex: HazardIndex,
  userPosition: Position,
  degreesPerPoint: Position
): number[] {
  const search = { limit: UNGROUPED_NEAREST_COUNT, maxRadiusMeters: NEARBY_RADIUS_METERS }

  return findNearestIndexes(hazardIndex, userPosition, search).filter(
    index => !hasCoincidentPin(hazardIndex, index, degreesPerPoint)
  )
}

function hasCoincidentPin(hazardIndex: HazardIndex, index: number, degreesPerPoint: Position): boolean {
  const hazard = hazardIndex.hazards[index]
  const radiusDegrees = {
    lat: degreesPerPoint.lat * COINCIDENT_RADIUS_POINTS,
    lng: degreesPerPoint.lng * COINCIDENT_RADIUS_POINTS
  }

  return hazard !== undefined && findIndexesAround(hazardIndex, hazard, radiusDegrees).length > 1
}

function findIndexesAround(hazardIndex: HazardIndex, { lat, lng }: Position, radiusDegrees: Position): number[] {
  return findIndexesInBounds(hazardIndex, {
    east: lng + radiusDegrees.lng,
    north: lat + radiusDegrees.lat,
    south: lat - radiusDegrees.lat,
    west: lng - radiusDegrees.lng
  })
}

/** Returns null as soon as `radiusDegrees` gives more than `MAX_CLUSTER_COUNT` clusters. */
function groupAroundSeeds(
  hazardIndex: HazardIndex,
  seedIndexes: Uint32Array,
  ungroupedIndexes: number[],
  radiusDegrees: Position
): HazardCluster[] | null {
  const clusters = getHazardsAt(hazardIndex, ungroupedIndexes).map(seed => ({ hazards: [seed], seed }))
  const isAssigned = new Uint8Array(hazardIndex.hazards.length)
  for (const index of ungroupedIndexes) {
    isAssigned[index] = 1
  }

  for (const seedIndex of seedIndexes) {
    const seed = hazardIndex.hazards[seedIndex]
    if (!seed || isAssigned[seedIndex]) {
      continue
    }
    if (clusters.length === MAX_CLUSTER_COUNT) {
      return null
    }

    const memberIndexes = findIndexesAround(hazardIndex, seed, radiusDegrees).filter(index => !isAssigned[index])
    for (const index of memberIndexes) {
      isAssigned[index] = 1
    }
    clusters.push({ hazards: getHazardsAt(hazardIndex, memberIndexes), seed })
  }

  return clusters
}
