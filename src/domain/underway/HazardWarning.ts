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

/** Returns the hazards of `seeds`, and those of `candidates` that a chain of gaps of at most 50 m links to them. */
export function collectGroup(hazardIndex: HazardIndex, seeds: Target[], candidates: Target[]): LocalHazard[] {
  const group = seeds.map(target => target.hazard)
  const remainingHazards = new Set(candidates.map(target => target.hazard))
  group.forEach(hazard => remainingHazards.delete(hazard))

  // The loop also visits the members that it appends.
  for (const member of group) {
    if (remainingHazards.size === 0) {
      break
    }
    for (const neighbor of findHazardsAround(hazardIndex, member, MAX_GROUP_GAP_METERS)) {
      if (remainingHazards.has(neighbor) && getDistanceMeters(member, neighbor) <= MAX_GROUP_GAP_METERS) {
        remainingHazards.delete(neighbor)
        group.push(neighbor)
      }
    }
  }

  return group
}
