import * as ImagePicker from 'expo-image-picker'
import { createExpoPhotoPicker } from '../createExpoPhotoPicker'

jest.mock('expo-image-picker')
jest.mock('../reencodePhoto', () => ({ reencodePhoto: async (uri: string) => uri.replace('.heic', '.jpg') }))

const PICKER_RESULT: ImagePicker.ImagePickerResult = {
  assets: [{ height: 3024, uri: 'file:///cache/photo.heic', width: 4032 }],
  canceled: false
}

const { pickPhoto, recoverPhoto } = createExpoPhotoPicker()

function setCameraPermission(status: ImagePicker.PermissionStatus) {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ canAskAgain: false, expires: 'never', granted: status === 'granted', status })
}

beforeEach(() => {
  setCameraPermission(ImagePicker.PermissionStatus.GRANTED)
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKER_RESULT)
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT)
})

it('returns the re-encoded camera photo', async () => {
  await expect(pickPhoto('camera')).resolves.toEqual({ status: 'picked', uri: 'file:///cache/photo.jpg' })
})

it('returns the re-encoded gallery photo without the camera permission', async () => {
  setCameraPermission(ImagePicker.PermissionStatus.DENIED)

  await expect(pickPhoto('gallery')).resolves.toEqual({ status: 'picked', uri: 'file:///cache/photo.jpg' })
})

it('returns canceled when the picker is closed', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets: null, canceled: true })

  await expect(pickPhoto('gallery')).resolves.toEqual({ status: 'canceled' })
})

it('returns denied when the camera permission is denied', async () => {
  setCameraPermission(ImagePicker.PermissionStatus.DENIED)

  await expect(pickPhoto('camera')).resolves.toEqual({ status: 'denied' })
})

it('returns denied when the camera launch is refused a permission', async () => {
  const error = Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' })
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error)

  await expect(pickPhoto('camera')).resolves.toEqual({ status: 'denied' })
})

it.each([
  [PICKER_RESULT, { status: 'picked', uri: 'file:///cache/photo.jpg' }],
  [{ code: 'ERR_FAILED', message: 'Failed' }, { status: 'canceled' }],
  [null, { status: 'canceled' }]
])('recovers the pending result %j as %j', async (pendingResult, expected) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult)

  await expect(recoverPhoto()).resolves.toEqual(expected)
})

it('rejects with any other camera error', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(new Error('Camera not available'))

  await expect(pickPhoto('camera')).rejects.toThrow('Camera not available')
})
