import type { LocalHazard } from '@domain/entities/Hazard'
import { findHazardsAround, type HazardIndex } from '@domain/entities/HazardIndex'
import { MAX_PRECISE_FIX_ERROR_METERS, type LocationFix } from '@domain/entities/LocationFix'
import { convertToRadians, getDestination, METERS_PER_DEGREE, type Position } from '@domain/entities/Position'
import type { Course } from './Course'

const LOOK_AHEAD_SECONDS = 20
const MIN_RANGE_METERS = 100
const BASE_HALF_WIDTH_METERS = 20
const SPREAD_RATIO = Math.tan(convertToRadians(2))
const HYSTERESIS_METERS = 15
const HYSTERESIS_SPREAD_RATIO = Math.tan(convertToRadians(3))
// Covers the corners of the corridor, and close passes astern.
const SCAN_MARGIN_METERS = 50

/** A corridor of `rangeMeters` along the course, or a circle of that radius when `courseDegrees` is null. */
export type WarningZone = { courseDegrees: number | null; errorMeters: number; origin: Position; rangeMeters: number }

/** A hazard relative to the boat. Without a course, every hazard counts as straight ahead. */
export type Target = { acrossMeters: number; aheadMeters: number; distanceMeters: number; hazard: LocalHazard }

export function getWarningZone(fix: LocationFix, course: Course | null, speedMps: number): WarningZone {
  // A larger error would put most of a cove in the zone. The screen reports weak GPS instead.
  const errorMeters = Math.min(fix.accuracyMeters ?? Infinity, MAX_PRECISE_FIX_ERROR_METERS)

  return {
    courseDegrees: course?.degrees ?? null,
    errorMeters,
    origin: fix.position,
    rangeMeters: Math.max(speedMps * LOOK_AHEAD_SECONDS, MIN_RANGE_METERS) + errorMeters
  }
}

export function getHalfWidthMeters({ errorMeters }: WarningZone, aheadMeters: number): number {
  return BASE_HALF_WIDTH_METERS + errorMeters + aheadMeters * SPREAD_RATIO
}

/** Lists the hazards that can warn in a square around the zone: every active one, at any depth, uploaded or not. */
export function listTargets(hazardIndex: HazardIndex, zone: WarningZone): Target[] {
  const { courseDegrees, origin, rangeMeters } = zone
  const radiusMeters = courseDegrees === null ? rangeMeters : rangeMeters / 2
  const center = courseDegrees === null ? origin : getDestination(origin, radiusMeters, courseDegrees)
  const activeHazards = findHazardsAround(hazardIndex, center, radiusMeters + SCAN_MARGIN_METERS).filter(
    hazard => hazard.status === 'active'
  )

  return buildTargets(zone, activeHazards)
}

/** The zone is larger for a target that `wasInZone`, so that GPS noise does not move it in and out. */
export function isTargetInZone(zone: WarningZone, { acrossMeters, aheadMeters }: Target, wasInZone: boolean): boolean {
  const endMarginMeters = wasInZone ? HYSTERESIS_METERS : 0
  const sideMarginMeters = wasInZone ? HYSTERESIS_METERS + aheadMeters * HYSTERESIS_SPREAD_RATIO : 0

  return (
    aheadMeters >= -endMarginMeters &&
    aheadMeters <= zone.rangeMeters + endMarginMeters &&
    Math.abs(acrossMeters) <= getHalfWidthMeters(zone, aheadMeters) + sideMarginMeters
  )
}

/** Projects onto a plane, which is accurate to centimeters at this range and needs no trigonometry per hazard. */
export function buildTargets({ courseDegrees, origin }: WarningZone, hazards: LocalHazard[]): Target[] {
  const latScale = METERS_PER_DEGREE
  const lngScale = METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat))
  const courseSine = Math.sin(convertToRadians(courseDegrees ?? 0))
  const courseCosine = Math.cos(convertToRadians(courseDegrees ?? 0))

  return hazards.map(hazard => {
    const eastMeters = (hazard.lng - origin.lng) * lngScale
    const northMeters = (hazard.lat - origin.lat) * latScale
    const distanceMeters = Math.sqrt(eastMeters ** 2 + northMeters ** 2)

    return {
      acrossMeters: courseDegrees === null ? 0 : eastMeters * courseCosine - northMeters * courseSine,
      aheadMeters: courseDegrees === null ? distanceMeters : eastMeters * courseSine + northMeters * courseCosine,
      distanceMeters,
      hazard
    }
  })
}
