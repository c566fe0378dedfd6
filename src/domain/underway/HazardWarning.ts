import type { LocalHazard } from '@domain/entities/Hazard'
import { findHazardsAround, type HazardIndex } from '@domain/entities/HazardIndex'
import { getBearingDegrees, getDistanceMeters, type Position } from '@domain/entities/Position'
import type { Course } from './Course'
import type { Target } from './WarningZone'

const MAX_GROUP_GAP_METERS = 50

/** The bearing, distance and time are those of `nearestHazard`, which is one of `hazards`. */
export type HazardWarning = {
  bearingDegrees: number
  distanceMeters: number
  hazards: LocalHazard[]
  nearestHazard: LocalHazard
  /** Null without a course: the hazards are then nearby, and not known to be ahead. */
  secondsAhead: number | null
}

export function buildWarning(
  origin: Position,
  course: Course | null,
  { distanceMeters, hazard }: Target,
  hazards: LocalHazard[]
): HazardWarning {
  return {
    bearingDegrees: getBearingDegrees(origin, hazard),
    distanceMeters,
    hazards,
    nearestHazard: hazard,
    secondsAhead: course && distanceMeters / course.speedMps
  }
}

/** Returns the hazards of `seeds`, and each candidate that a chain of gaps of at most 50 m links to them. */
export function collectGroup(
  hazardIndex: HazardIndex,
  seeds: Target[],
  isCandidate: (hazard: LocalHazard) => boolean
): LocalHazard[] {
  const group = new Set(seeds.map(target => target.hazard))

  // The loop also visits the members that it adds.
  for (const member of group) {
    for (const neighbor of findHazardsAround(hazardIndex, member, MAX_GROUP_GAP_METERS)) {
      if (
        !group.has(neighbor) &&
        getDistanceMeters(member, neighbor) <= MAX_GROUP_GAP_METERS &&
        isCandidate(neighbor)
      ) {
        group.add(neighbor)
      }
    }
  }

  return [...group]
}
