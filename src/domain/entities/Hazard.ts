import type { ApiSchemas } from '@/types/api'
import type { Photo } from './Photo'

export type Hazard = ApiSchemas['Hazard']

export type HazardDelta = ApiSchemas['HazardDelta']

/** Without `lakeName`, so that the response to a write can stand in for it. */
export type HazardDetail = Omit<ApiSchemas['HazardDetail'], 'lakeName'>

export type HazardType = ApiSchemas['HazardType']

export type VoteKind = ApiSchemas['VoteKind']

/** The fields that the author enters and can edit. */
export type HazardFields = Pick<Hazard, 'depthFt' | 'lat' | 'lng' | 'note' | 'type'>

export type UploadState = 'pending' | 'failed'

/** A hazard as screens show it: the server's record, if it has one, with the user's pending actions applied. */
export type LocalHazard = HazardFields &
  Pick<
    Hazard,
    | 'authorId'
    | 'confirmCount'
    | 'goneCount'
    | 'id'
    | 'lastConfirmedAt'
    | 'observedAt'
    | 'photoUrl'
    | 'source'
    | 'status'
    | 'thumbnailUrl'
  > &
  Partial<Pick<Hazard, 'lakeId' | 'levelFtAtReport'>> & {
    pendingPhotoPath?: string
    pendingVotes?: VoteKind[]
    uploadState?: UploadState
  }

export type HazardAppearance = 'active' | 'gone' | 'pending'

export const HAZARD_TYPES = ['stump', 'rock', 'shallow', 'debris', 'other'] as const satisfies HazardType[]

export const MAX_NOTE_LENGTH = 280

export const MIN_DEPTH_FT = -30

export const MAX_DEPTH_FT = 200

export function getHazardAppearance({ status, uploadState }: LocalHazard): HazardAppearance {
  if (uploadState) {
    return 'pending'
  }

  return status === 'active' ? 'active' : 'gone'
}

export function getHazardPhoto(hazard: LocalHazard, size: 'full' | 'thumbnail' = 'full'): Photo | null {
  if (hazard.pendingPhotoPath) {
    return { kind: 'local', path: hazard.pendingPhotoPath }
  }

  const url = size === 'full' ? hazard.photoUrl : hazard.thumbnailUrl

  return url ? { isPrivate: hazard.status === 'hidden', kind: 'uploaded', url } : null
}
