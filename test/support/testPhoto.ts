import path from 'node:path'

/** A drawn 960 × 720 JPEG of a stump. */
export const TEST_PHOTO_PATH = path.join(__dirname, 'photo.jpg')
