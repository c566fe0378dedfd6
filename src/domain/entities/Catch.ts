import type { ApiSchemas } from '@/types/api'
import { getRecordPhoto, type LocalRecord, type PhotoSize } from './LocalRecord'
import type { Photo } from './Photo'
import type { Position } from './Position'

export type Catch = ApiSchemas['Catch']

/** The fields that the angler enters. `lakeName` is only displayed; the server derives its own from `lakeId`. */
export type CatchFields = Pick<
  Catch,
  'caughtAt' | 'lakeId' | 'lakeName' | 'lat' | 'lengthIn' | 'lng' | 'note' | 'speciesName' | 'weightLb'
>

/** A catch as screens show it: the server's record, if it has one, with the user's pending actions applied. */
export type LocalCatch = CatchFields & LocalRecord

export const FREE_CATCH_LIMIT = 25

/** `catchCount` includes pending catches, and can exceed the limit after Pro lapses. */
export function isCatchLimitReached(catchCount: number, isPro: boolean): boolean {
  return !isPro && catchCount >= FREE_CATCH_LIMIT
}

export function getCatchPhoto(loggedCatch: LocalCatch, size: PhotoSize = 'full'): Photo | null {
  return getRecordPhoto(loggedCatch, size, true)
}

export function getCatchPosition({ lat, lng }: CatchFields): Position | null {
  return lat === null || lng === null ? null : { lat, lng }
}
