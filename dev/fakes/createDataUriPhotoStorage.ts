import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { PhotoStorage } from '@domain/services/PhotoStorage'

export const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,'

/** Keeps each photo in `storage`, under its path. `savePhoto` takes a JPEG data URI. */
export function createDataUriPhotoStorage(storage: KeyValueStorage, createUuid: () => string): PhotoStorage {
  return {
    deletePhoto: photoPath => storage.remove(photoPath),
    getPhotoUri: photoPath => storage.getString(photoPath) ?? JPEG_DATA_URI_PREFIX,

    async readPhoto(photoPath) {
      const uri = storage.getString(photoPath)
      if (uri === undefined) {
        return null
      }

      const bytes = Uint8Array.from(atob(uri.slice(JPEG_DATA_URI_PREFIX.length)), character => character.charCodeAt(0))

      return new File([bytes], 'photo.jpg', { type: 'image/jpeg' })
    },

    async savePhoto(uri) {
      const photoPath = `photos/${createUuid()}.jpg`
      storage.set(photoPath, uri)

      return photoPath
    }
  }
}
