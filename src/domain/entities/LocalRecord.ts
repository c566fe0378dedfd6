import type { Photo } from './Photo'

export type UploadState = 'pending' | 'failed'

export type PhotoSize = 'full' | 'thumbnail'

/** What a hazard and a catch have in common once the user's pending actions are applied. */
export type LocalRecord = {
  id: string
  pendingPhotoPath?: string
  photoUrl: string | null
  thumbnailUrl: string | null
  uploadState?: UploadState
}

export function getRecordPhoto(record: LocalRecord, size: PhotoSize, isPrivate: boolean): Photo | null {
  if (record.pendingPhotoPath) {
    return { kind: 'local', path: record.pendingPhotoPath }
  }

  const url = size === 'full' ? record.photoUrl : record.thumbnailUrl

  return url ? { isPrivate, kind: 'uploaded', url } : null
}
