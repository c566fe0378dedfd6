import { File, Paths } from 'expo-file-system'
import uniqueId from 'lodash/uniqueId'
import { createFileSystemPhotoStorage } from '../createFileSystemPhotoStorage'

const photoStorage = createFileSystemPhotoStorage(uniqueId)

function createTemporaryFile(content: string): File {
  const file = new File(Paths.cache, `${uniqueId()}.jpg`)
  file.write(content)

  return file
}

it('lists no photo before the first is saved', () => {
  expect(photoStorage.listPhotoPaths()).toEqual([])
})

it('lists a photo under the path that savePhoto returned', async () => {
  const photoPath = await photoStorage.savePhoto(createTemporaryFile('jpeg').uri)

  expect(photoStorage.listPhotoPaths()).toContain(photoPath)
})

it('returns a path relative to the documents directory', async () => {
  await expect(photoStorage.savePhoto(createTemporaryFile('jpeg').uri)).resolves.toMatch(/^photos\/\d+\.jpg$/)
})

it('resolves a path against the current documents directory', () => {
  expect(photoStorage.getPhotoUri('photos/1.jpg')).toBe(`${Paths.document.uri}photos/1.jpg`)
})

it('keeps the photo after the temporary file is deleted', async () => {
  const temporaryFile = createTemporaryFile('jpeg')
  const photoPath = await photoStorage.savePhoto(temporaryFile.uri)
  temporaryFile.delete()

  const photo = await photoStorage.readPhoto(photoPath)

  await expect(photo?.text()).resolves.toBe('jpeg')
})

it('reads a deleted photo as null', async () => {
  const photoPath = await photoStorage.savePhoto(createTemporaryFile('jpeg').uri)

  photoStorage.deletePhoto(photoPath)

  await expect(photoStorage.readPhoto(photoPath)).resolves.toBeNull()
})

it('does not throw when the photo to delete is absent', () => {
  expect(() => photoStorage.deletePhoto('photos/absent.jpg')).not.toThrow()
})
