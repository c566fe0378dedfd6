import type { PhotoPicker, PhotoPickResult } from '@domain/services/PhotoPicker'
import * as ImagePicker from 'expo-image-picker'
import { reencodePhoto } from './reencodePhoto'

// A `quality` of 1 skips the picker's own compression, so the photo is compressed once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 }

export function createExpoPhotoPicker(): PhotoPicker {
  return { pickPhoto: source => (source === 'camera' ? pickFromCamera() : pickFromGallery()), recoverPhoto }
}

async function pickFromCamera(): Promise<PhotoPickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync()
  if (!permission.granted) {
    return { status: 'denied' }
  }

  try {
    return await convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))
  } catch (error) {
    // Android 9 and earlier also ask for the storage permission when the camera opens.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'denied' }
    }
    throw error
  }
}

/** The system picker runs in another process and needs no permission. */
async function pickFromGallery(): Promise<PhotoPickResult> {
  return convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS))
}

async function recoverPhoto(): Promise<PhotoPickResult> {
  const result = await ImagePicker.getPendingResultAsync()

  return result && 'assets' in result ? convertResult(result) : { status: 'canceled' }
}

async function convertResult({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = assets?.[0]

  return asset ? { status: 'picked', uri: await reencodePhoto(asset.uri) } : { status: 'canceled' }
}
