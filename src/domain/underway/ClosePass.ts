import type { HazardIndex } from '@domain/entities/HazardIndex'
import { isFixPrecise, type LocationFix } from '@domain/entities/LocationFix'
import keyBy from 'lodash/keyBy'
import sortBy from 'lodash/sortBy'
import type { Target } from './WarningZone'

const MAX_PASS_DISTANCE_METERS = 40
const MAX_REVIEWED_PASS_COUNT = 5

/** The fix at which the boat was closest to a hazard. */
export type ClosePass = { distanceMeters: number; hazardId: string; timestampMs: number }

export type PassesByHazardId = Record<string, ClosePass>

export function recordClosePasses(passes: PassesByHazardId, targets: Target[], fix: LocationFix): PassesByHazardId {
  const closerPasses = targets
    .filter(({ distanceMeters }) => distanceMeters <= MAX_PASS_DISTANCE_METERS)
    .filter(({ distanceMeters, hazard }) => distanceMeters < (passes[hazard.id]?.distanceMeters ?? Infinity))
    .map(({ distanceMeters, hazard }) => ({ distanceMeters, hazardId: hazard.id, timestampMs: fix.timestampMs }))

  return closerPasses.length > 0 && isFixPrecise(fix) ? { ...passes, ...keyBy(closerPasses, 'hazardId') } : passes
}

/** The closest passes of hazards that the user can vote on. `userId` is undefined for a guest. */
export function listPassesToReview(
  passes: PassesByHazardId,
  { hazards }: HazardIndex,
  userId: string | undefined
): ClosePass[] {
  const votablePasses = hazards
    .filter(hazard => hazard.status === 'active' && hazard.authorId !== userId)
    .flatMap(hazard => passes[hazard.id] ?? [])

  return sortBy(votablePasses, 'distanceMeters').slice(0, MAX_REVIEWED_PASS_COUNT)
}
