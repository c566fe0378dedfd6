import type { ApiSchemas } from '@/types/api'
import CheapRuler from 'cheap-ruler'
import { z } from 'zod'

export type Position = ApiSchemas['Position']

export type Bounds = ApiSchemas['Bounds']

export const positionSchema = z.object({ lat: z.number(), lng: z.number() })

const EARTH_RADIUS_METERS = 6_371_000

/** Of latitude, on the sphere that `getDistanceMeters` uses. */
export const METERS_PER_DEGREE = 111_195

// The ruler is ellipsoidal and distances are spherical; they differ by less than this factor.
const ELLIPSOID_MARGIN_FACTOR = 1.01

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2
  const haversine = latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lngTerm

  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine))
}

/** Clockwise from true north, from 0 to 360. */
export function getBearingDegrees(from: Position, to: Position): number {
  return (new CheapRuler(from.lat).bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360
}

export function getDestination(from: Position, distanceMeters: number, bearingDegrees: number): Position {
  const [lng, lat] = new CheapRuler(from.lat, 'meters').destination(
    [from.lng, from.lat],
    distanceMeters,
    bearingDegrees
  )

  return { lat, lng }
}

/** Returns bounds that contain every position within `radiusMeters` of `center`. */
export function getBoundsAround(center: Position, radiusMeters: number): Bounds {
  const ruler = new CheapRuler(center.lat, 'meters')
  const [west, south, east, north] = ruler.bufferPoint([center.lng, center.lat], radiusMeters * ELLIPSOID_MARGIN_FACTOR)

  return { east, north, south, west }
}

export function getEnclosingBounds(positions: Position[]): Bounds {
  const bounds = { east: -Infinity, north: -Infinity, south: Infinity, west: Infinity }
  for (const { lat, lng } of positions) {
    bounds.east = Math.max(bounds.east, lng)
    bounds.north = Math.max(bounds.north, lat)
    bounds.south = Math.min(bounds.south, lat)
    bounds.west = Math.min(bounds.west, lng)
  }

  return bounds
}

/** Extends each side by `ratio` times the width or height. */
export function expandBounds({ east, north, south, west }: Bounds, ratio: number): Bounds {
  const lngMargin = (east - west) * ratio
  const latMargin = (north - south) * ratio

  return { east: east + lngMargin, north: north + latMargin, south: south - latMargin, west: west - lngMargin }
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east && second.west <= first.east && first.south <= second.north && second.south <= first.north
  )
}

export function getBoundsCenter({ east, north, south, west }: Bounds): Position {
  return { lat: (north + south) / 2, lng: (east + west) / 2 }
}
