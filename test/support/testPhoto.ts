import { readFileSync } from 'node:fs'
import path from 'node:path'

/** A drawn 960 × 720 JPEG of a stump. */
export const TEST_PHOTO_PATH = path.join(__dirname, 'photo.jpg')

export function buildPhotoForm(
  jpeg: Buffer = readFileSync(TEST_PHOTO_PATH),
  fields: Record<string, string> = {}
): FormData {
  const form = new FormData()
  form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg')
  Object.entries(fields).forEach(([name, value]) => form.append(name, value))

  return form
}
