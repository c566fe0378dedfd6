import type { PhotoPicker } from '@domain/services/PhotoPicker'

// Photos are kept in localStorage, whose quota is about 5 MB.
const MAX_PHOTO_SIDE_PIXELS = 1024
const JPEG_QUALITY = 0.7

/** Opens the browser's file dialog for both sources, and resolves to a data URI. */
export function createFileInputPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await chooseImageFile()

      return file ? { status: 'picked', uri: await encodeJpegDataUri(file) } : { status: 'canceled' }
    },
    recoverPhoto: async () => ({ status: 'canceled' })
  }
}

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input')
    input.accept = 'image/*'
    input.type = 'file'
    input.addEventListener('cancel', () => resolve(undefined))
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.click()
  })
}

async function encodeJpegDataUri(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height))
  const canvas = document.createElement('canvas')
  canvas.height = Math.round(bitmap.height * scale)
  canvas.width = Math.round(bitmap.width * scale)
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height)

  return canvas.toDataURL('image/jpeg', JPEG_QUALITY)
}
