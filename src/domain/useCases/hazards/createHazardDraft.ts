import type { HazardDraft, PositionSource } from '@domain/entities/HazardDraft'
import type { Position } from '@domain/entities/Position'

export type CreateHazardDraftDependencies = { createUuid: () => string; now: () => Date }

export function createHazardDraft(
  { createUuid, now }: CreateHazardDraftDependencies,
  userId: string | null,
  position: Position,
  positionSource: PositionSource
): HazardDraft {
  return {
    id: createUuid(),
    observedAt: now().toISOString(),
    userId,
    values: {
      depth: { isAboveWater: false, text: '' },
      isPickingPhoto: false,
      note: '',
      photo: null,
      position,
      positionSource,
      type: null
    }
  }
}
