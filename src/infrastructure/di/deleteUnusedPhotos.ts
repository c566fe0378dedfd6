import type { AppServices } from '@/types/services'
import { listInputTexts } from '@stores/inputBackups'

/**
 * Deletes each photo file that no stored draft or pending action refers to, so no screen may hold a photo at the time.
 * It searches the stored text, because an unreadable entry can also refer to a file.
 */
export function deleteUnusedPhotos({
  errorReporter,
  photoStorage,
  storage
}: Pick<AppServices, 'errorReporter' | 'photoStorage' | 'storage'>): void {
  try {
    const inputTexts = listInputTexts(storage)
    for (const photoPath of photoStorage.listPhotoPaths()) {
      if (!inputTexts.some(text => text.includes(photoPath))) {
        photoStorage.deletePhoto(photoPath)
      }
    }
  } catch (error) {
    // A file that cannot be deleted must not keep the app from starting.
    errorReporter.captureError(error)
  }
}
