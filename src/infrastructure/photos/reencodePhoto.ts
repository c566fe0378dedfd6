import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

// The upload must finish within the 15 s request timeout, which is 480 KB at 256 kbit/s.
const MAX_SIDE_PX = 1600
const JPEG_QUALITY = 0.6

/** Writes the image at `uri` to the cache as an upright JPEG without metadata, and resolves to the new URI. */
export async function reencodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)

  try {
    // The picker's own dimensions can be 0; the decoded image's include the EXIF rotation.
    const original = await context.renderAsync()
    const { height, width } = original
    original.release()

    if (Math.max(height, width) > MAX_SIDE_PX) {
      context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX })
    }

    const image = await context.renderAsync()
    const result = await image
      .saveAsync({ compress: JPEG_QUALITY, format: SaveFormat.JPEG })
      .finally(() => image.release())

    return result.uri
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory.
    context.release()
  }
}
