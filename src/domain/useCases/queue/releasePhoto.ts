import { getActionPhotoPath } from '@domain/entities/PendingAction'
import type { Photo } from '@domain/entities/Photo'
import type { QueueWriteDependencies } from './enqueueActions'

/** Deletes the file of a photo that a form no longer uses, unless a pending action still has to upload it. */
export function releasePhoto(
  { pendingActionRepository, photoStorage }: QueueWriteDependencies,
  userId: string | undefined,
  photo: Photo | null
): void {
  const queuedPaths = userId ? pendingActionRepository.listActions(userId).map(getActionPhotoPath) : []
  if (photo?.kind === 'local' && !queuedPaths.includes(photo.path)) {
    photoStorage.deletePhoto(photo.path)
  }
}
