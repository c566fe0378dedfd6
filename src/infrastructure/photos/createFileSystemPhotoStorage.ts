import type { PhotoStorage } from '@domain/services/PhotoStorage'
import { Directory, File, Paths } from 'expo-file-system'

const PHOTO_DIRECTORY = 'photos'

export function createFileSystemPhotoStorage(createUuid: () => string): PhotoStorage {
  return {
    deletePhoto: photoPath => {
      const file = getFile(photoPath)
      if (file.exists) {
        file.delete()
      }
    },

    getPhotoUri: photoPath => getFile(photoPath).uri,

    listPhotoPaths: () => {
      const directory = new Directory(Paths.document, PHOTO_DIRECTORY)

      return directory.exists ? directory.list().map(({ name }) => `${PHOTO_DIRECTORY}/${name}`) : []
    },

    // expo/fetch builds the multipart part from the File's `name`, `type` and `bytes()`.
    readPhoto: async photoPath => {
      const file = getFile(photoPath)

      return file.exists ? file : null
    },

    savePhoto: async uri => {
      const photoPath = `${PHOTO_DIRECTORY}/${createUuid()}.jpg`
      new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true })
      await new File(uri).copy(getFile(photoPath))

      return photoPath
    }
  }
}

function getFile(photoPath: string): File {
  return new File(Paths.document, photoPath)
}
