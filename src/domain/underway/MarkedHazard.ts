import type { LocalHazard } from '@domain/entities/Hazard'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import { buildTargets, getHalfWidthMeters, type Target, type WarningZone } from './WarningZone'

/** A draft from "Mark hazard here", in the form that the warning rule takes. */
export type MarkedHazard = LocalHazard & { isMarked: true }

export function buildMarkedHazard({ id, observedAt, userId, values }: HazardDraft): MarkedHazard {
  return {
    ...values.position,
    authorId: userId,
    confirmCount: 0,
    depthFt: null,
    goneCount: 0,
    id,
    isMarked: true,
    lastConfirmedAt: null,
    note: null,
    observedAt,
    photoUrl: null,
    source: null,
    status: 'active',
    thumbnailUrl: null,
    type: values.type ?? 'other'
  }
}

/**
 * Lists the marks that can warn. A new mark is under the boat, so it is enabled only once the boat has left it.
 * `enabledMarkIds` is undefined on the first fix, when every mark is from an earlier trip.
 */
export function listMarkTargets(
  marks: MarkedHazard[],
  zone: WarningZone,
  enabledMarkIds: Set<string> | undefined
): Target[] {
  const minDistanceMeters = zone.courseDegrees === null ? zone.rangeMeters : getHalfWidthMeters(zone, 0)

  return buildTargets(zone, marks).filter(
    ({ distanceMeters, hazard }) =>
      !enabledMarkIds || enabledMarkIds.has(hazard.id) || distanceMeters > minDistanceMeters
  )
}
