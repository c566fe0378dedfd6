import { ApiError } from '@domain/entities/RequestError'
import type { PhotoStorage } from '@domain/services/PhotoStorage'

type PhotoUpload = { body: { file: string }; bodySerializer: () => FormData }

/** Returns the openapi-fetch options that send the stored photo as the multipart field `file`. */
export async function createPhotoUpload(photoStorage: PhotoStorage, photoPath: string): Promise<PhotoUpload> {
  const photo = await photoStorage.readPhoto(photoPath)
  if (!photo) {
    // No retry can succeed, so the queue treats this like a refusal by the server.
    throw new ApiError(422, { code: 'photo_missing', message: 'The photo is no longer on this phone.' })
  }

  const formData = new FormData()
  formData.append('file', photo, 'photo.jpg')

  // The generated types describe a file as a string; the serializer supplies the real content.
  return { body: { file: photoPath }, bodySerializer: () => formData }
}
