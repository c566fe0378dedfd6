import isEqual from 'lodash/isEqual'
import { z } from 'zod'

/** `path` is a `PhotoStorage` path; `url` is relative to the API's origin. */
export const photoSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('local'), path: z.string() }),
  z.object({ isPrivate: z.boolean(), kind: z.literal('uploaded'), url: z.string() })
])

export type Photo = z.infer<typeof photoSchema>

export type LocalPhoto = Extract<Photo, { kind: 'local' }>

/**
 * The photo that a record has once its form is saved. An unchanged `formPhoto` follows the record, because a pending
 * photo can finish uploading during the edit, which deletes its local file.
 */
export function resolveFormPhoto(
  formPhoto: Photo | null,
  { currentPhoto, savedPhoto }: { currentPhoto: Photo | null; savedPhoto: Photo | null | undefined }
): Photo | null {
  return isEqual(formPhoto, savedPhoto) ? currentPhoto : formPhoto
}
