import type { HazardDraft, PositionSource } from '@domain/entities/HazardDraft'
import { isFixReliable, type LocationFix } from '@domain/entities/LocationFix'
import type { Position } from '@domain/entities/Position'

export type CreateHazardDraftDependencies = { createUuid: () => string; now: () => Date }

export function createHazardDraft(
  { createUuid, now }: CreateHazardDraftDependencies,
  position: Position,
  positionSource: PositionSource
): HazardDraft {
  return {
    id: createUuid(),
    observedAt: now().toISOString(),
    values: { depth: { isAboveWater: false, text: '' }, note: '', photo: null, position, positionSource, type: null }
  }
}

export function createHazardDraftAtFix(dependencies: CreateHazardDraftDependencies, fix: LocationFix): HazardDraft {
  const positionSource: PositionSource =
    fix.accuracyMeters !== null && isFixReliable(fix, dependencies.now())
      ? { accuracyMeters: fix.accuracyMeters, kind: 'gps' }
      : { kind: 'unreliable' }

  return createHazardDraft(dependencies, fix.position, positionSource)
}
