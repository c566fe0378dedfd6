import type { ApiSchemas } from '@/types/api'
import { getRecordPhoto, type LocalRecord, type PhotoSize } from './LocalRecord'
import type { Photo } from './Photo'

export type Hazard = ApiSchemas['Hazard']

export type HazardDelta = ApiSchemas['HazardDelta']

/** Without `lakeName`, so that the response to a write can stand in for it. */
export type HazardDetail = Omit<ApiSchemas['HazardDetail'], 'lakeName'>

export type HazardType = ApiSchemas['HazardType']

export type VoteKind = ApiSchemas['VoteKind']

/** The fields that the author enters and can edit. */
export type HazardFields = Pick<Hazard, 'depthFt' | 'lat' | 'lng' | 'note' | 'type'>

/** A hazard as screens show it: the server's record, if it has one, with the user's pending actions applied. */
export type LocalHazard = HazardFields &
  LocalRecord &
  Pick<Hazard, 'authorId' | 'confirmCount' | 'goneCount' | 'lastConfirmedAt' | 'observedAt' | 'source' | 'status'> &
  Partial<Pick<Hazard, 'lakeId' | 'levelFtAtDepth' | 'levelFtAtReport'>> & { pendingVotes?: VoteKind[] }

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

export function getHazardPhoto(hazard: LocalHazard, size: PhotoSize = 'full'): Photo | null {
  return getRecordPhoto(hazard, size, hazard.status === 'hidden')
}
