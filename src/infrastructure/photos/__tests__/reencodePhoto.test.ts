import { reencodePhoto } from '../reencodePhoto'

const mockContext = { release: jest.fn(), renderAsync: jest.fn(), resize: jest.fn() }

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' }
}))

const SOURCE_URI = 'file:///cache/photo.heic'

function setDecodedSize(width: number, height: number) {
  mockContext.renderAsync.mockResolvedValue({
    height,
    release: jest.fn(),
    saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///cache/output.${format}` }),
    width
  })
}

beforeEach(() => jest.resetAllMocks())

it.each([
  { expectedSize: { width: 1600 }, height: 3024, width: 4032 },
  { expectedSize: { height: 1600 }, height: 4032, width: 3024 }
])('limits the longer side of a $width × $height photo to 1,600 px', async ({ expectedSize, height, width }) => {
  setDecodedSize(width, height)

  await reencodePhoto(SOURCE_URI)

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize)
})

it('does not enlarge a small photo', async () => {
  setDecodedSize(800, 600)

  await reencodePhoto(SOURCE_URI)

  expect(mockContext.resize).not.toHaveBeenCalled()
})

it('writes a new JPEG even when the photo is not resized', async () => {
  setDecodedSize(800, 600)

  await expect(reencodePhoto(SOURCE_URI)).resolves.toBe('file:///cache/output.jpeg')
})

it('releases the native context when decoding fails', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'))

  await expect(reencodePhoto(SOURCE_URI)).rejects.toThrow('Could not load the image')
  expect(mockContext.release).toHaveBeenCalledTimes(1)
})
