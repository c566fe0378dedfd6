import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { PhotoStorage } from '@domain/services/PhotoStorage'
import without from 'lodash/without'

export const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,'

const PHOTO_PATHS_KEY = 'dev.photoPaths'

/** Keeps each photo in `storage`, under its path. `savePhoto` takes a JPEG data URI. */
export function createDataUriPhotoStorage(storage: KeyValueStorage, createUuid: () => string): PhotoStorage {
  function listPhotoPaths(): string[] {
    return JSON.parse(storage.getString(PHOTO_PATHS_KEY) ?? '[]')
  }

  return {
    deletePhoto(photoPath) {
      storage.remove(photoPath)
      storage.set(PHOTO_PATHS_KEY, JSON.stringify(without(listPhotoPaths(), photoPath)))
    },

    getPhotoUri: photoPath => storage.getString(photoPath) ?? JPEG_DATA_URI_PREFIX,
    listPhotoPaths,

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
      storage.set(PHOTO_PATHS_KEY, JSON.stringify([...listPhotoPaths(), photoPath]))

      return photoPath
    }
  }
}
