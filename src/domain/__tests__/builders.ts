import type { Hazard, HazardFields } from '@domain/entities/Hazard'
import type { Lake, LakeBoundary } from '@domain/entities/Lake'
import type { ActionRequest, PendingAction } from '@domain/entities/PendingAction'
import type { Position } from '@domain/entities/Position'
import type { User } from '@domain/entities/User'

export const NOW = new Date('2027-06-01T12:00:00Z')

export const ORIGIN = { lat: 45.1, lng: -68.9 }

export const USER_ID = 'user-1'

const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180

export function offsetPosition({ eastMeters = 0, northMeters = 0 }, origin = ORIGIN): Position {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180))
  }
}

export function buildHazardFields(overrides: Partial<HazardFields> = {}): HazardFields {
  return { ...ORIGIN, depthFt: null, note: null, type: 'rock', ...overrides }
}

export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  return {
    ...buildHazardFields(),
    authorId: null,
    clientId: 'a1',
    confirmCount: 0,
    createdAt: NOW.toISOString(),
    flagCount: 0,
    goneCount: 0,
    id: 'a1',
    lakeId: 'lake-1',
    lastConfirmedAt: null,
    levelFtAtDepth: null,
    levelFtAtReport: null,
    observedAt: NOW.toISOString(),
    photoUrl: null,
    revision: 1,
    source: null,
    status: 'active',
    thumbnailUrl: null,
    updatedAt: NOW.toISOString(),
    ...overrides
  }
}

export function buildCreateRequest(recordId = 'a1'): ActionRequest {
  return { kind: 'createHazard', payload: { fields: buildHazardFields(), observedAt: NOW.toISOString() }, recordId }
}

export function buildPendingAction(
  request = buildCreateRequest(),
  overrides: Partial<Omit<PendingAction, keyof ActionRequest>> = {}
): PendingAction {
  return {
    ...request,
    attempts: 0,
    createdAt: NOW.toISOString(),
    error: null,
    id: `${request.kind}-${request.recordId}`,
    nextAttemptAtMs: 0,
    userId: USER_ID,
    wasSent: false,
    ...overrides
  }
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    acceptedSafetyAt: NOW.toISOString(),
    createdAt: NOW.toISOString(),
    displayName: 'Test boater',
    email: 'boater@example.com',
    id: USER_ID,
    role: 'user',
    ...overrides
  }
}

/** A 2 km square around `centroid`. */
export function buildLake({ centroid = ORIGIN, ...overrides }: Partial<Lake> = {}): Lake {
  const southWest = offsetPosition({ eastMeters: -1000, northMeters: -1000 }, centroid)
  const northEast = offsetPosition({ eastMeters: 1000, northMeters: 1000 }, centroid)

  return {
    areaAcres: 988,
    bathymetryTileUrl: null,
    boundaryVersion: 1,
    bounds: { east: northEast.lng, north: northEast.lat, south: southWest.lat, west: southWest.lng },
    centroid,
    id: 'lake-1',
    name: 'Square Lake',
    normalPoolFt: null,
    region: 'Maine',
    source: null,
    supported: false,
    timeZone: 'America/New_York',
    ...overrides
  }
}

export function buildSquareRing(center: Position, halfSideMeters: number): number[][] {
  const { lat: south, lng: west } = offsetPosition(
    { eastMeters: -halfSideMeters, northMeters: -halfSideMeters },
    center
  )
  const { lat: north, lng: east } = offsetPosition({ eastMeters: halfSideMeters, northMeters: halfSideMeters }, center)

  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south]
  ]
}

export function buildBoundary({ rings = [buildSquareRing(ORIGIN, 1000)], toleranceMeters = 0 } = {}): LakeBoundary {
  return { geometry: { coordinates: [rings], type: 'MultiPolygon' }, toleranceMeters, version: 1 }
}
