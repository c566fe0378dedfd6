import type { ApiSchemas } from '@/types/api'
import type { PhotoSize } from './LocalRecord'
import type { Photo } from './Photo'

export type FishId = ApiSchemas['FishId']

export type FishIdQuota = ApiSchemas['FishIdQuota']

export type SpeciesCandidate = ApiSchemas['SpeciesCandidate']

/** What a catch needs of the fish ID whose photo it reuses. */
export type FishIdReference = Pick<FishId, 'id' | 'photoUrl' | 'thumbnailUrl'>

const MIN_RELIABLE_CONFIDENCE = 0.6

export function isMatchReliable({ confidence }: SpeciesCandidate): boolean {
  return confidence >= MIN_RELIABLE_CONFIDENCE
}

/** False for a cached quota of an earlier month. */
export function isQuotaCurrent(quota: FishIdQuota, now: Date): boolean {
  return now < new Date(quota.resetsAt)
}

export function getFishIdPhoto(fishId: FishIdReference, size: PhotoSize = 'full'): Photo {
  return { isPrivate: true, kind: 'uploaded', url: size === 'full' ? fishId.photoUrl : fishId.thumbnailUrl }
}
