import { ApiError } from '@domain/entities/RequestError'
import type { PhotoStorage } from './PhotoStorage'

type FormFields = Record<string, string | null | undefined>

type PhotoUpload = { body: { file: string }; bodySerializer: (body: FormFields) => FormData }

/** Returns the openapi-fetch options that send the stored photo as the multipart field `file`, with any other fields. */
export async function createPhotoUpload(photoStorage: PhotoStorage, photoPath: string): Promise<PhotoUpload> {
  const photo = await photoStorage.readPhoto(photoPath)
  if (!photo) {
    // No retry can succeed, so the queue treats this like a refusal by the server.
    throw new ApiError(422, { code: 'photo_missing', message: 'The photo is no longer on this phone.' })
  }

  // The generated types describe a file as a string; the serializer supplies the real content.
  return { body: { file: photoPath }, bodySerializer: body => buildFormData(photo, body) }
}

function buildFormData(photo: Blob, { file, ...fields }: FormFields): FormData {
  const formData = new FormData()
  formData.append('file', photo, 'photo.jpg')
  for (const [name, value] of Object.entries(fields)) {
    if (value) {
      formData.append(name, value)
    }
  }

  return formData
}
