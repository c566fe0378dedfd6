import { getFixPositionSource, type HazardDraft, type PositionSource } from '@domain/entities/HazardDraft'
import type { LocationFix } from '@domain/entities/LocationFix'
import type { DraftRepository } from '@domain/repositories/DraftRepository'
import { createHazardDraft, type CreateHazardDraftDependencies } from './createHazardDraft'

const DOUBLE_TAP_INTERVAL_MS = 1000

export type MarkHazardDependencies = CreateHazardDraftDependencies & {
  hazardDraftRepository: DraftRepository<HazardDraft>
}

/** Stores the position of `fix` and the time as a draft. The second tap of a double tap returns the first one's draft. */
export function markHazard(
  dependencies: MarkHazardDependencies,
  userId: string | null,
  { fix, hasSignal }: { fix: LocationFix; hasSignal: boolean }
): HazardDraft {
  const now = dependencies.now()
  const recentDraft = dependencies.hazardDraftRepository
    .listDrafts()
    .find(draft => draft.isMarked && Math.abs(now.getTime() - Date.parse(draft.observedAt)) < DOUBLE_TAP_INTERVAL_MS)
  if (recentDraft) {
    return recentDraft
  }

  const positionSource: PositionSource = hasSignal ? getFixPositionSource(fix, now) : { kind: 'unreliable' }
  const draft = { ...createHazardDraft(dependencies, userId, fix.position, positionSource), isMarked: true }
  dependencies.hazardDraftRepository.saveDraft(draft)

  return draft
}
