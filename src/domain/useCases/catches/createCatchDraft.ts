import type { CatchDraft, CatchFormValues } from '@domain/entities/CatchDraft'
import { getFishIdPhoto, type FishId } from '@domain/entities/FishId'
import type { Lake } from '@domain/entities/Lake'
import { isFixStale, type LocationFix } from '@domain/entities/LocationFix'
import type { Photo } from '@domain/entities/Photo'
import { findLakeAtPosition, type FindLakeAtPositionDependencies } from '../lakes/findLakeAtPosition'

// After this long, the boat may have left the position where the fish was identified.
const MAX_CURRENT_FISH_ID_AGE_MS = 600_000

type CreateCatchDraftDependencies = FindLakeAtPositionDependencies & {
  createUuid: () => string
  now: () => Date
}

export type CatchContext = { chosenLake: Lake | undefined; fix: LocationFix | null; userId: string }

export function createCatchDraft(
  dependencies: CreateCatchDraftDependencies,
  context: CatchContext,
  photo: Photo | null = null
): CatchDraft {
  return {
    fishId: null,
    id: dependencies.createUuid(),
    savedValues: null,
    userId: context.userId,
    values: {
      ...getDefaultLocation(dependencies, context),
      caughtAt: dependencies.now().toISOString(),
      isPickingPhoto: false,
      lengthText: '',
      note: '',
      photo,
      speciesName: '',
      weightText: ''
    }
  }
}

/** The draft has the time and the photo of `fishId`. */
export function createDraftFromFishId(
  dependencies: CreateCatchDraftDependencies,
  { fix, userId }: Omit<CatchContext, 'chosenLake'>,
  fishId: FishId,
  speciesName: string
): CatchDraft {
  const nowMs = dependencies.now().getTime()
  // The server's clock can be ahead of the phone's, and the form refuses a future time.
  const identifiedAtMs = Math.min(Date.parse(fishId.createdAt), nowMs)
  const draft = createCatchDraft(dependencies, {
    chosenLake: dependencies.lakeRepository.listLakes().find(lake => lake.id === fishId.lakeId),
    fix: nowMs - identifiedAtMs <= MAX_CURRENT_FISH_ID_AGE_MS ? fix : null,
    userId
  })
  const caughtAt = new Date(identifiedAtMs).toISOString()

  return {
    ...draft,
    fishId: { id: fishId.id, photoUrl: fishId.photoUrl, thumbnailUrl: fishId.thumbnailUrl },
    values: { ...draft.values, caughtAt, photo: getFishIdPhoto(fishId), speciesName }
  }
}

/** A position on land is left out: the angler is logging the catch later, from somewhere else. */
function getDefaultLocation(
  dependencies: CreateCatchDraftDependencies,
  { chosenLake, fix }: CatchContext
): Pick<CatchFormValues, 'lake' | 'position'> {
  const position = fix && !isFixStale(fix, dependencies.now()) ? fix.position : null
  const placement = position && findLakeAtPosition(dependencies, position)
  const lake = placement?.status === 'water' ? placement.lake : chosenLake

  return {
    lake: lake ? { id: lake.id, name: lake.name } : null,
    position: placement?.status === 'land' ? null : position
  }
}
